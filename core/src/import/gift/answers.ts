import { TRUE_FALSE } from '../outcome';
import type { ImportedQuestion, SkipReason } from '../quiz-reading';
import { cutAt, maskEscapes, plainTextOf } from './text';

const FULL_CREDIT = 100;
const WEIGHT = /^\s*%(-?\d+(?:\.\d+)?)%/;

interface Answer {
  isMarkedRight: boolean;
  /** A percentage of the question's marks. */
  credit: number;
  source: string;
}

/** Reads what is between a question's braces, or says which other kind of question it is. */
export function readAnswers(
  source: string,
  format: string | undefined,
): Pick<ImportedQuestion, 'options' | 'correctIndex'> | SkipReason {
  if (source === '') return 'essay';
  if (source.startsWith('#')) return 'numerical';

  const verdict = cutAt(source, '#')[0].trim();
  if (/^(t|true)$/i.test(verdict)) return { options: [...TRUE_FALSE], correctIndex: 0 };
  if (/^(f|false)$/i.test(verdict)) return { options: [...TRUE_FALSE], correctIndex: 1 };

  const starts = startsOfAnswers(maskEscapes(source));
  if (starts.length === 0) return 'typedAnswer';
  if (starts[0] !== 0) return 'unreadable';

  const answers = starts.map((start, index) => answerOf(source.slice(start, starts[index + 1])));
  if (answers.every(({ isMarkedRight }) => isMarkedRight)) {
    return answers.every((answer) => answer.source.includes('->')) ? 'matching' : 'typedAnswer';
  }
  if (hasSeveralCorrect(answers)) return 'severalCorrect';

  const key = answers.findIndex(({ credit }) => credit === FULL_CREDIT);
  return {
    options: answers.map((answer) => plainTextOf(answer.source, format)),
    correctIndex: key === -1 ? null : key,
  };
}

/** Where each answer has its own line, an = within one is part of a sum, though it is not escaped. */
function startsOfAnswers(masked: string): number[] {
  const isOneALine = /\n[=~]/.test(masked) && !/.~/.test(masked);
  return Array.from(masked.matchAll(isOneALine ? /^[=~]/gm : /[=~]/g), ({ index }) => index);
}

function answerOf(marked: string): Answer {
  const isMarkedRight = marked.startsWith('=');
  const [withoutFeedback] = cutAt(marked.slice(1), '#');
  const weight = WEIGHT.exec(withoutFeedback)?.[1] ?? (isMarkedRight ? FULL_CREDIT : 0);
  return { isMarkedRight, credit: Number(weight), source: withoutFeedback.replace(WEIGHT, '') };
}

/** Beside one answer that earns full marks, those that earn a part count as wrong. */
function hasSeveralCorrect(answers: Answer[]): boolean {
  const full = answers.filter(({ credit }) => credit === FULL_CREDIT);
  return (full.length > 0 ? full : answers.filter(({ credit }) => credit > 0)).length > 1;
}
