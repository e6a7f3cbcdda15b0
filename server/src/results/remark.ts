import isEqual from 'fast-deep-equal';
import type { Transaction } from '../database/connect';
import { writeRows } from '../sync/write-rows';
import { sheets } from '../tables/sheets';
import { readActivityRows } from './activity-rows';
import { loadMarkingSchemes, markedBy } from './marking-schemes';

/** Brings the marks that an activity's sheets cache into line with its corrections. */
export async function remarkSheets(
  transaction: Transaction,
  schoolId: string,
  activityId: string,
): Promise<void> {
  const stored = (await readActivityRows(transaction, [activityId])).sheets;
  const schemeOf = await loadMarkingSchemes(transaction, stored);
  const changed = stored.flatMap((sheet) => {
    const scheme = schemeOf(sheet);
    const marked = scheme ? markedBy(scheme, sheet) : sheet;
    return isEqual(marked, sheet) ? [] : marked;
  });
  await writeRows(transaction, sheets, schoolId, changed);
}
