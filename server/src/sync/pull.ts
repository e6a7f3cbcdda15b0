import { TABLE_NAMES } from '@clicker/core/rows/tables';
import {
  countRows,
  type PerTable,
  type PullReply,
  type PullRequest,
  type SyncedRow,
} from '@clicker/core/sync/protocol';
import type { PgTransactionConfig } from 'drizzle-orm/pg-core';
import { loadActor } from '../auth/actor';
import type { Services } from '../services';
import { encodeCursor, resumeCursor, startingCursor } from './cursor';
import { readEpoch } from './epoch';
import { readScopePage } from './scope-page';
import { scopesReadBy } from './scopes';

/** Access, counters and rows must all be of one moment, or the cursor could pass over a row. */
const ONE_SNAPSHOT: PgTransactionConfig = {
  isolationLevel: 'repeatable read',
  accessMode: 'read only',
};

/** The next page of what the user may read and the cursor has not covered. */
export function pull(
  { db }: Services,
  userId: string,
  protocolVersion: number,
  { since, limit, writerId }: PullRequest,
): Promise<PullReply> {
  return db.transaction(async (snapshot) => {
    const actor = await loadActor(snapshot, userId);
    const epoch = await readEpoch(snapshot);
    const basis = { epoch, accessVersion: actor.accessVersion, protocolVersion };
    const resumed = since ? resumeCursor(since, basis) : null;
    const cursor = resumed ?? startingCursor(basis);

    // The phone removes whatever a full pull leaves out, so that has to include its own writes.
    const reader = { actor, skippedWriterId: cursor.isFullPull ? undefined : writerId };

    const rows: PerTable<SyncedRow> = {};
    const positions: Record<string, number> = {};
    let hasMore = false;
    for (const scope of await scopesReadBy(snapshot, actor)) {
      const position = cursor.positions[scope.id] ?? 0;
      const page = await readScopePage(snapshot, reader, scope, position, limit - countRows(rows));
      append(rows, page.rows);
      positions[scope.id] = page.position;
      hasMore ||= page.position < scope.version;
    }

    const next = encodeCursor({ ...basis, isFullPull: cursor.isFullPull && hasMore, positions });
    return { rows, cursor: next, hasMore, restarted: resumed === null, epoch };
  }, ONE_SNAPSHOT);
}

function append(rows: PerTable<SyncedRow>, more: PerTable<SyncedRow>): void {
  for (const tableName of TABLE_NAMES) {
    if (more[tableName]) (rows[tableName] ??= []).push(...more[tableName]);
  }
}
