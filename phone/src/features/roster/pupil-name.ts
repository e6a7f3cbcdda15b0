import type { RosterEntry } from '@clicker/core/rows/enrollment';
import type { TFunction } from 'i18next';

/** The name with the roll number, which is what tells namesakes apart. */
export function pupilName({ rosterName, rollNumber }: RosterEntry, t: TFunction): string {
  return rollNumber === null ? rosterName : t('pupil.nameAndRoll', { rosterName, rollNumber });
}
