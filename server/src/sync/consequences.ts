import type { Rows, TableName } from '@clicker/core/rows/tables';
import { restartPulls } from '../auth/restart-pulls';
import { notifyParents } from '../inbox/notifications';
import { noteActivities } from '../results/changed-activities';
import { remarkSheets } from '../results/remark';
import type { PushContext } from './decide';

/** `stored` is the row that was there before. */
type Consequence<Row> = (
  context: PushContext & { scopeId: string },
  written: { row: Row; stored: Row | undefined }[],
) => Promise<void>;

/** What else happens, in the same transaction, when a push writes rows of a table to a scope. */
export const consequences: { [Table in TableName]?: Consequence<Rows[Table]> } = {
  async classes({ transaction, actor }, written) {
    // While a class was archived, its teacher's pulls passed over its pupils' practice.
    const isRestored = written.some(({ row, stored }) => stored?.archivedAt && !row.archivedAt);
    if (isRestored) await restartPulls(transaction, [actor.id]);
  },

  async sessions({ transaction, scopeId }, written) {
    const ids = written.map(({ row }) => row.id);
    await noteActivities(transaction, scopeId, ids);
  },

  async assignments({ transaction, now }, written) {
    const ids = written.map(({ row }) => row.id);
    await notifyParents(transaction, now, ids);
  },

  async corrections({ transaction, scopeId }, written) {
    const ids = written.map(({ row }) => row.activityId);
    for (const id of new Set(ids)) await remarkSheets(transaction, scopeId, id);
    await noteActivities(transaction, scopeId, ids);
  },

  async sheets({ transaction, scopeId }, written) {
    const ids = written.map(({ row }) => row.activityId);
    await noteActivities(transaction, scopeId, ids);
  },
};
