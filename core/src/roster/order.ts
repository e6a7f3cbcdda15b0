import { MAX_ROLL_NUMBER, type RosterEntry } from '../rows/enrollment';

const AFTER_EVERY_ROLL = MAX_ROLL_NUMBER + 1;

const names = new Intl.Collator();

/** By roll number. Pupils without one come last, by name. */
export function inRollOrder<Entry extends RosterEntry>(roster: readonly Entry[]): Entry[] {
  return [...roster].sort(
    (first, second) =>
      (first.rollNumber ?? AFTER_EVERY_ROLL) - (second.rollNumber ?? AFTER_EVERY_ROLL) ||
      names.compare(first.rosterName, second.rosterName),
  );
}
