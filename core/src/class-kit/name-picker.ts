import { type Random, randomBelow } from '../random';

/**
 * Gives the round with one more pupil at its end. Nobody is picked again until everyone present has
 * had a turn, and nobody twice running.
 */
export function withNextPicked(
  pickedIds: readonly string[],
  presentIds: readonly string[],
  random: Random,
): string[] {
  const oneOf = (ids: string[]): string[] => ids.splice(randomBelow(ids.length, random), 1);
  const waiting = presentIds.filter((id) => !pickedIds.includes(id));
  if (waiting.length > 0) return [...pickedIds, ...oneOf(waiting)];
  return oneOf(presentIds.filter((id) => id !== pickedIds.at(-1) || presentIds.length === 1));
}
