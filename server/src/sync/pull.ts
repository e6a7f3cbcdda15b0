import { TABLE_NAMES } from '@clicker/core/rows/tables';
import { MAX_BATCH_ROWS } from '@clicker/core/sync/limits';
import {
  countRows,
  type PerTable,
  type PullReply,
  type PullRequest,
  type SyncedRow,
} from '@clicker/core/sync/protocol';
import type { PgTransactionConfig } from 'drizzle-orm/pg-core';
import { loadActor } from '../auth/actor';
import type { Database } from '../database/connect';
import { recountPage } from '../results/recount';
import type { Services } from '../services';
import { encodeCursor, resumeCursor, startingCursor } from './cursor';
import { readEpoch } from './epoch';
import { accessDigestOf, loadReader, scopeIdsReadBy } from './reader';
import { readScopePage } from './scope-page';
import { readScopes } from './scopes';
import { noteSync, publishSyncTimes } from './sync-times';

/** Access, counters and rows must all be of one moment, or the cursor could pass over a row. */
const ONE_SNAPSHOT: PgTransactionConfig = {
  isolationLevel: 'repeatable read',
  accessMode: 'read only',
};

/** The next page of what the user may read and the cursor has not covered. */
export async function pull(
  services: Services,
  userId: string,
  protocolVersion: number,
  request: PullRequest,
): Promise<PullReply> {
  const { role, schoolId } = await loadActor(services.db, userId);
  if (role === 'teacher') await noteSync(services, userId);
  if (role !== 'principal' || !schoolId) {
    const limit = Math.min(request.limit, MAX_BATCH_ROWS);
    return readPage(services.db, userId, protocolVersion, { ...request, limit });
  }

  // A job keeps the tallies nearly current. The rest is counted now, so that they are exact.
  const isStillCounting = await recountPage(services, schoolId);
  await publishSyncTimes(services.db, schoolId);
  const page = await readPage(services.db, userId, protocolVersion, request);
  return { ...page, hasMore: page.hasMore || isStillCounting };
}

function readPage(
  db: Database,
  userId: string,
  protocolVersion: number,
  { since, limit, writerId }: PullRequest,
): Promise<PullReply> {
  return db.transaction(async (snapshot) => {
    const reader = await loadReader(snapshot, userId);
    const epoch = await readEpoch(snapshot);
    const basis = { epoch, access: accessDigestOf(reader), protocolVersion };
    const resumed = since ? resumeCursor(since, basis) : null;
    const cursor = resumed ?? startingCursor(basis);

    // The phone removes whatever a full pull leaves out, so that has to include its own writes.
    const puller = { ...reader, skippedWriterId: cursor.isFullPull ? undefined : writerId };

    const rows: PerTable<SyncedRow> = {};
    const positions: Record<string, number> = {};
    let hasMore = false;
    for (const scope of await readScopes(snapshot, scopeIdsReadBy(reader))) {
      const position = cursor.positions[scope.id] ?? 0;
      const page = await readScopePage(snapshot, puller, scope, position, limit - countRows(rows));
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
