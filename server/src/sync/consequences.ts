import type { Rows, TableName } from '@clicker/core/rows/tables';
import { notifyParents } from '../inbox/notifications';
import type { PushContext } from './decide';

type Consequence<Row> = (context: PushContext, written: Row[]) => Promise<void>;

/** What else happens, in the same transaction, when a push writes rows of a table. */
export const consequences: { [Table in TableName]?: Consequence<Rows[Table]> } = {
  assignments({ transaction, now }, written) {
    const ids = written.map(({ id }) => id);
    return notifyParents(transaction, now, ids);
  },
};
