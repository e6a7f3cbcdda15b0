import type { Answer } from '../rows/sheet';

/** The counts behind every figure. Tallies are added up, and percentages never averaged. */
export interface Tally {
  /** Questions put to pupils who were present. */
  asked: number;
  /** Includes "I don't know". */
  answered: number;
  /** The answers to questions with a key, so not those to polls. */
  marked: number;
  correct: number;
}

export function tallyOf(asked: number, answers: readonly Pick<Answer, 'correct'>[]): Tally {
  return {
    asked,
    answered: answers.length,
    marked: answers.filter((answer) => answer.correct !== null).length,
    correct: answers.filter((answer) => answer.correct).length,
  };
}

export function sumOf(tallies: readonly Tally[]): Tally {
  const sum = { asked: 0, answered: 0, marked: 0, correct: 0 };
  for (const tally of tallies) {
    sum.asked += tally.asked;
    sum.answered += tally.answered;
    sum.marked += tally.marked;
    sum.correct += tally.correct;
  }
  return sum;
}

/** A whole percentage. Null, never 0, when there is no answer to mark. */
export function accuracyOf(tally: Pick<Tally, 'marked' | 'correct'>): number | null {
  return percentOf(tally.correct, tally.marked);
}

export function participationOf({ answered, asked }: Tally): number | null {
  return percentOf(answered, asked);
}

/** How many times pupils were at sessions, and missed them. */
export interface Attendance {
  present: number;
  absent: number;
}

export function attendanceSumOf(counts: readonly Attendance[]): Attendance {
  return {
    present: counts.reduce((sum, { present }) => sum + present, 0),
    absent: counts.reduce((sum, { absent }) => sum + absent, 0),
  };
}

export function attendanceOf({ present, absent }: Attendance): number | null {
  return percentOf(present, present + absent);
}

function percentOf(part: number, whole: number): number | null {
  return whole === 0 ? null : Math.round((100 * part) / whole);
}

/** How many chose each choice. */
export function countChoices(answers: Iterable<Pick<Answer, 'choice'>>): Map<number, number> {
  const counts = new Map<number, number>();
  for (const { choice } of answers) counts.set(choice, (counts.get(choice) ?? 0) + 1);
  return counts;
}
