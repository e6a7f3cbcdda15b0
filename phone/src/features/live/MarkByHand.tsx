import { buttonOf } from '@clicker/core/live/choice';
import { markByHand, presentPupils, unmark } from '@clicker/core/live/state';
import type { Enrollment } from '@clicker/core/rows/enrollment';
import { plainText } from '@clicker/core/text/formulas';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/Button';
import { ChoiceMark } from '../../ui/ChoiceMark';
import { Column, Beside } from '../../ui/layout';
import { RichText } from '../../ui/RichText';
import { Text } from '../../ui/Text';
import { choiceText } from '../questions/choice-text';
import { ChoicePalette } from './ChoicePalette';
import { PupilGrid, type TileLook } from './PupilGrid';
import { UnsavedBanner } from './Troubles';
import { useLive } from './useLive';

/** For a show of hands: pick an option, tap those who chose it, and give the commonest to the rest. */
export function MarkByHand(): ReactNode {
  const { t } = useTranslation();
  const { session, state, choicesShown } = useLive();
  const [choice, setChoice] = useState(0);
  const { question, answers, marked } = state;
  const pupils = presentPupils(state);
  const silentIds = pupils.map((pupil) => pupil.id).filter((id) => !answers.has(id));
  const letter = buttonOf(choice);

  function mark(enrollmentIds: string[]): void {
    session.apply((current, now) => markByHand(current, enrollmentIds, choice, now));
  }

  function toggleMark({ id }: Enrollment): void {
    if (marked.get(id)?.choice === choice) session.apply((current) => unmark(current, id));
    else mark([id]);
  }

  function lookOf(pupil: Enrollment): TileLook {
    const answer = answers.get(pupil.id);
    if (!answer) return { fill: 'plain', mark: null, state: t('results.unanswered') };
    if (!choicesShown && !marked.has(pupil.id)) {
      return { fill: 'lit', mark: null, state: t('live.hasAnswered') };
    }
    const button = buttonOf(answer.choice);
    return { fill: 'lit', mark: <ChoiceMark button={button} size={26} />, state: button };
  }

  return (
    <>
      <PupilGrid pupils={pupils} lookOf={lookOf} onPress={toggleMark}>
        <UnsavedBanner />
        <Column padded gap="none">
          <RichText variant="strong">{question.stem}</RichText>
          <Beside>
            <Text variant="caption" color="quietText">
              {t('byHand.hint', { letter, text: plainText(choiceText(question, choice, t)) })}
            </Text>
            <Button
              kind="plain"
              label={t('byHand.theRest', { letter })}
              disabled={silentIds.length === 0}
              onPress={() => mark(silentIds)}
            />
          </Beside>
        </Column>
      </PupilGrid>
      <ChoicePalette value={choice} onChange={setChoice} />
    </>
  );
}
