import type { RosterEntry } from '@clicker/core/rows/enrollment';
import type { TFunction } from 'i18next';

/** The name with the roll number, which is what tells namesakes apart. */
export function pupilName({ rosterName, rollNumber }: RosterEntry, t: TFunction): string {
  return rollNumber === null ? rosterName : t('pupil.nameAndRoll', { rosterName, rollNumber });
}

/** Many names in little room, such as "Asha (1), Bala (2)". */
export function nameList(pupils: readonly RosterEntry[]): string {
  return pupils
    .map(({ rosterName, rollNumber }) =>
      rollNumber === null ? rosterName : `${rosterName} (${rollNumber})`,
    )
    .join(', ');
}
