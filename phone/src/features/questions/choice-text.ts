import type { ShownQuestion } from '@clicker/core/rows/question';
import type { TFunction } from 'i18next';

/** The option's text, or "I don't know". */
export function choiceText(
  question: Pick<ShownQuestion, 'options'>,
  choice: number,
  t: TFunction,
): string {
  return question.options[choice] ?? t('common.idk');
}
