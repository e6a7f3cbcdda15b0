import type { AskedQuestion } from '@clicker/core/rows/question';
import { NO_DETAILS } from '@clicker/core/rows/question-details';
import { type SimulationId, SIMULATIONS } from '@clicker/core/simulations/catalogue';
import type { TFunction } from 'i18next';

export function predictionOf(id: SimulationId, t: TFunction, language: string): AskedQuestion {
  return {
    ...NO_DETAILS,
    id,
    language,
    stem: t(`labs.${id}.question`),
    options: [t(`labs.${id}.a`), t(`labs.${id}.b`), t(`labs.${id}.c`)],
    correctIndex: SIMULATIONS[id].correctIndex,
  };
}
