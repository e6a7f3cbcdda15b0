import {
  DIFFICULTIES,
  type Difficulty,
  questionCardSchema,
  type QuestionDetails,
  questionDetailsSchema,
} from '../rows/question-details';
import { visibleText } from '../text/visible-text';
import { checked, skipRow } from './row-problem';
import { URDU } from './urdu-words';

const DIFFICULTY_NAMES: Record<Difficulty, RegExp> = {
  easy: new RegExp(`^(easy|${URDU.easy})$`),
  medium: new RegExp(`^(medium|${URDU.medium})$`),
  hard: new RegExp(`^(hard|${URDU.hard})$`),
};

const LANGUAGE_TAG = /^([a-z]{2,3})((?:-[a-z\d]{2,8}){0,3})$/i;
const LANGUAGE_NAMES = new Map([
  ['english', 'en'],
  ['hindi', 'hi'],
  ['kannada', 'kn'],
  ['urdu', 'ur'],
  ['اردو', 'ur'],
  ['اُردو', 'ur'],
]);

const STEP_NUMBER = /^(?:step\s*(\d+)[.):]|(\d+)[.)])\s+/i;

export function difficultyOf(text: string): Difficulty {
  const difficulty = DIFFICULTIES.find((known) => DIFFICULTY_NAMES[known].test(wordIn(text)));
  return difficulty ?? skipRow({ code: 'unknownDifficulty', value: text });
}

export function languageOf(text: string): string {
  const tag = LANGUAGE_NAMES.get(wordIn(text)) ?? text.replaceAll('_', '-');
  const [, language, subtags = ''] = LANGUAGE_TAG.exec(tag) ?? [];
  if (language === undefined) skipRow({ code: 'unknownLanguage', value: text });
  return language.toLowerCase() + subtags;
}

function wordIn(cell: string): string {
  return visibleText(cell).toLowerCase();
}

/**
 * A step a line, where a line that starts with a tab carries on the step above it. The app numbers
 * the steps, so the writer's own 1, 2, 3 is taken off.
 */
export function solutionOf(text: string): string[] {
  const lines = text
    .split(/\n(?!\t)/)
    .map((line) => line.replaceAll('\n\t', '\n').trim())
    .filter((line) => line !== '');
  const areNumbered = lines.every((line, index) => {
    const [, afterWord, bare] = STEP_NUMBER.exec(line) ?? [];
    return Number(afterWord ?? bare) === index + 1;
  });
  const steps = areNumbered ? lines.map((line) => line.replace(STEP_NUMBER, '')) : lines;
  return checked('Solution', questionDetailsSchema.shape.solution, steps);
}

/** The text that `solutionOf` reads as these steps. */
export function solutionText(steps: readonly string[]): string {
  return steps.map((step, index) => `${index + 1}. ${step.replaceAll('\n', '\n\t')}`).join('\n');
}

export function flashcardOf(
  front: string | undefined,
  back: string | undefined,
): QuestionDetails['flashcard'] {
  if (front === undefined && back === undefined) return null;
  return {
    front: checked('Flashcard front', questionCardSchema.shape.front, front),
    back: checked('Flashcard back', questionCardSchema.shape.back, back),
  };
}
