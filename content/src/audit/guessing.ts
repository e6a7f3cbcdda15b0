import { MAX_OPTIONS } from '@clicker/core/rows/question';
import { sum } from '../maths/numbers';

/** A pupil who knows nothing scores 25%. No trick may do much better. */
export const MAX_GUESSING_SCORE = 0.35;

export interface Guessable {
  options: string[];
  correctIndex: number;
  /** Each option's value, or null where it is not a quantity. */
  sizes: (number | null)[];
}

/** Gives the options that a trick would pick among, or none when it does not apply. */
type Trick = (question: Guessable) => number[];

function position(index: number): Trick {
  return () => [index];
}

function byLength(pick: (...lengths: number[]) => number): Trick {
  return ({ options }) => {
    const length = pick(...options.map((option) => option.length));
    return options.flatMap((option, index) => (option.length === length ? index : []));
  };
}

function bySize(rank: number): Trick {
  return ({ sizes }) => {
    const rising = sizes.filter((size) => size !== null).sort((a, b) => a - b);
    return rising.length < sizes.length ? [] : [sizes.findIndex((size) => size === rising[rank])];
  };
}

const TRICKS: Record<string, Trick> = {
  A: position(0),
  B: position(1),
  C: position(2),
  D: position(3),
  longest: byLength(Math.max),
  shortest: byLength(Math.min),
  smallest: bySize(0),
  lowerMiddle: bySize(1),
  upperMiddle: bySize(2),
  largest: bySize(3),
};

/** Each trick's score on the four-option questions. Where it does not apply, the pupil guesses. */
export function guessingScores(questions: readonly Guessable[]): Record<string, number> {
  const asked = questions.filter(({ options }) => options.length === MAX_OPTIONS);
  const scores = Object.entries(TRICKS).map(([name, trick]): [string, number] => [
    name,
    sum(asked.map((question) => chanceOf(trick(question), question))) / asked.length,
  ]);
  return Object.fromEntries(scores);
}

function chanceOf(picks: number[], { correctIndex }: Guessable): number {
  if (picks.length === 0) return 1 / MAX_OPTIONS;
  return picks.includes(correctIndex) ? 1 / picks.length : 0;
}
