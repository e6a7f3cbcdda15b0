import { groupedBy } from '@clicker/core/grouped';
import { lowestFirst } from '@clicker/core/insights/next-steps';
import type { TFunction } from 'i18next';
import { firstRow } from '../../store/first-row';
import { type Counts, countsSumOf } from '../insights/figures';
import { syncedText, teacherText } from './class-words';
import type { ClassCounts } from './dashboard';

/** Each is also the field of the filter that narrows the dashboard to one row. */
export const COMPARISONS = ['classId', 'teacherId', 'subjectKey'] as const;
export type Comparison = (typeof COMPARISONS)[number];

interface Label {
  key: string;
  name: string;
  notes: string[];
}

/** A row for each class, teacher or subject, with the lowest accuracy first. */
export function compare(
  classes: ClassCounts[],
  comparison: Comparison,
  t: TFunction,
): (Label & Counts)[] {
  const labelled = classes.map((each) => ({ ...labelOf(each, comparison, t), ...each.counts }));
  const groups = [...groupedBy(labelled, ({ key }) => key).values()];
  return lowestFirst(groups.map((group) => ({ ...firstRow(group), ...countsSumOf(group) })));
}

function labelOf(each: ClassCounts, comparison: Comparison, t: TFunction): Label {
  const state = each.archivedAt === null ? syncedText(each, t) : t('classes.archived');
  switch (comparison) {
    case 'classId':
      return {
        key: each.id,
        name: `${each.name} · ${each.subject}`,
        notes: [teacherText(each, t), state],
      };
    case 'teacherId':
      return { key: each.teacherId, name: teacherText(each, t), notes: [syncedText(each, t)] };
    case 'subjectKey':
      return { key: each.subjectKey, name: each.subject, notes: [] };
  }
}
