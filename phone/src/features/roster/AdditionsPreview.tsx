import type { Additions } from '@clicker/core/roster/additions';
import type { RosterProblem } from '@clicker/core/roster/pasted-roster';
import { MAX_ROSTER_SIZE } from '@clicker/core/rows/enrollment';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NumberBadge } from '../../ui/Badge';
import { Banner } from '../../ui/Banner';
import { CircleAlert, Info } from '../../ui/icons';
import { List } from '../../ui/List';
import { ListRow } from '../../ui/ListRow';

/** Fixing these brings the next ones up. */
const FAULTS_SHOWN = 3;

const LONGEST_QUOTE = 60;

export function faultsOf(problems: RosterProblem[], additions: Additions, t: TFunction): string[] {
  return [
    ...problems.map(({ kind, line, text }) =>
      t(`roster.problems.${kind}`, { line, text: text.slice(0, LONGEST_QUOTE) }),
    ),
    ...additions.clashes.map(({ entry, holder }) =>
      t('roster.clash', {
        name: entry.rosterName,
        roll: entry.rollNumber,
        holder: holder.rosterName,
      }),
    ),
    ...(additions.overLimit ? [t('roster.overLimit', { limit: MAX_ROSTER_SIZE })] : []),
  ];
}

interface Props {
  additions: Additions;
  faults: string[];
  skipped: string[];
  /** Where the names come from. It scrolls with the list. */
  children: ReactNode;
}

/** Shows who would be added, and why anything is left out, before anything is saved. */
export function AdditionsPreview({ additions, faults, skipped, children }: Props): ReactNode {
  const { t } = useTranslation();
  const repeats = additions.alreadyThere.length;

  return (
    <List
      header={
        <>
          {children}
          {faults.length > 0 && (
            <Banner icon={CircleAlert} message={faults.slice(0, FAULTS_SHOWN).join('\n')} />
          )}
          {repeats > 0 && (
            <Banner icon={Info} message={t('roster.alreadyThere', { count: repeats })} />
          )}
          {skipped.length > 0 && (
            <Banner icon={Info} message={t('roster.skipped', { lines: skipped.join('\n') })} />
          )}
        </>
      }
      items={additions.added}
      keyOf={(entry) => String(entry.rollNumber)}
      renderItem={(entry) => (
        <ListRow start={<NumberBadge number={entry.rollNumber} />} title={entry.rosterName} />
      )}
    />
  );
}
