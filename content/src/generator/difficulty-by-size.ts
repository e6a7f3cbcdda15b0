import type { Difficulty } from '@clicker/core/rows/question-details';

/** For an exercise that gets harder as one number grows. */
export function difficultyBySize(size: number, from: { medium: number; hard: number }): Difficulty {
  if (size < from.medium) return 'easy';
  return size < from.hard ? 'medium' : 'hard';
}
