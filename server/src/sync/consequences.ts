import type { Rows, TableName } from '@clicker/core/rows/tables';
import { restartPulls } from '../auth/restart-pulls';
import { notifyParents } from '../inbox/notifications';
import type { PushContext } from './decide';

/** `stored` is the row that was there before. */
type Consequence<Row> = (
  context: PushContext,
  written: { row: Row; stored: Row | undefined }[],
) => Promise<void>;

/** What else happens, in the same transaction, when a push writes rows of a table. */
export const consequences: { [Table in TableName]?: Consequence<Rows[Table]> } = {
  async classes({ transaction, actor }, written) {
    // While a class was archived, its teacher's pulls passed over its pupils' practice.
    const isRestored = written.some(({ row, stored }) => stored?.archivedAt && !row.archivedAt);
    if (isRestored) await restartPulls(transaction, [actor.id]);
  },

  assignments({ transaction, now }, written) {
    const ids = written.map(({ row }) => row.id);
    return notifyParents(transaction, now, ids);
  },
};
