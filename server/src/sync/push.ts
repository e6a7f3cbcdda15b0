import { groupedBy } from '@clicker/core/grouped';
import { type Rows, TABLE_NAMES, type TableName } from '@clicker/core/rows/tables';
import { MAX_BATCH_ROWS, maxPushedRowsOf } from '@clicker/core/sync/limits';
import {
  countRows,
  type PerTable,
  type PushReply,
  type PushRequest,
  type PushResult,
  type SyncedRow,
} from '@clicker/core/sync/protocol';
import { inArray } from 'drizzle-orm';
import { HttpError } from '../http/errors';
import type { Services } from '../services';
import { consequences } from './consequences';
import { decideAll, type Decision, type PushContext } from './decide';
import { lockAccounts, lockScopes } from './locks';
import { loadReader, readVisibleRows } from './reader';
import { rulesByTable } from './rules-by-table';
import type { TableRules } from './table-rules';
import { writePushedRows } from './write-rows';
import { loadWrittenScopes } from './written-scopes';

const FORBIDDEN: PushResult<never> = { outcome: 'refused', reason: 'forbidden', serverRow: null };

/** Stores what it may of a batch, in one transaction, and answers for each row. */
export async function push(
  { db, clock }: Services,
  userId: string,
  { writerId, rows }: PushRequest,
): Promise<PushReply> {
  requireWithinLimits(rows);

  const results: PerTable<PushResult> = {};
  await db.transaction(async (transaction) => {
    await lockAccounts(transaction, [userId]);
    const reader = await loadReader(transaction, userId);
    const { ids, scopeOf } = await loadWrittenScopes(transaction, reader.actor);
    await lockScopes(transaction, ids);

    const context = { ...reader, transaction, scopeOf, now: clock() };
    for (const tableName of TABLE_NAMES) {
      const values = rows[tableName];
      if (values) results[tableName] = await pushTable(context, tableName, values, writerId);
    }
  });
  return { results, now: clock() };
}

function requireWithinLimits(rows: PushRequest['rows']): void {
  if (countRows(rows) > MAX_BATCH_ROWS) {
    throw new HttpError('tooLarge', `A push may hold at most ${MAX_BATCH_ROWS} rows`);
  }
  for (const tableName of TABLE_NAMES) {
    const limit = maxPushedRowsOf(tableName);
    if ((rows[tableName]?.length ?? 0) > limit) {
      throw new HttpError('tooLarge', `A push may hold at most ${limit} ${tableName}`);
    }
  }
}

async function pushTable<Table extends TableName>(
  context: PushContext,
  tableName: Table,
  values: unknown[],
  writerId: string,
): Promise<PushResult<Rows[Table]>[]> {
  const { transaction, scopeOf } = context;
  const rules: TableRules<Rows[Table]> = rulesByTable[tableName];
  const decisions = await decideAll(context, tableName, values);

  const writes = decisions
    .filter((decision) => decision.kind === 'write')
    .map((write) => ({ ...write, writerId: write.isAsSent ? writerId : null }));
  const writtenIds = new Set<string>();
  for (const [scopeId, inScope] of groupedBy(writes, ({ row }) => scopeOf(row))) {
    const ids = await writePushedRows(transaction, rules.table, scopeId, inScope);
    for (const id of ids) writtenIds.add(id);
    const written = inScope.filter(({ row }) => ids.has(row.id));
    if (written.length > 0) await consequences[tableName]?.({ ...context, scopeId }, written);
  }

  const serverRows = await readUnsavedRows(context, rules, decisions);
  return decisions.map((decision) => resultOf(decision, writtenIds, serverRows));
}

/** The server's copies of the rows that it did not take, as far as the sender may read them. */
async function readUnsavedRows<Row extends SyncedRow>(
  context: PushContext,
  rules: TableRules<Row>,
  decisions: Decision<Row>[],
): Promise<Map<string, Row>> {
  const ids = decisions
    .filter((decision) => decision.kind === 'stale' || decision.kind === 'refuse')
    .flatMap(({ id }) => id ?? []);
  if (ids.length === 0) return new Map();

  const isUnsaved = inArray(rules.table.id, ids);
  const rows = await readVisibleRows(context.transaction, rules, context, isUnsaved);
  return new Map(rows.map((row) => [row.id, row]));
}

function resultOf<Row extends SyncedRow>(
  decision: Decision<Row>,
  writtenIds: Set<string>,
  serverRows: Map<string, Row>,
): PushResult<Row> {
  switch (decision.kind) {
    case 'write':
      return writtenIds.has(decision.row.id) ? { outcome: 'saved' } : FORBIDDEN;
    case 'alreadyStored':
      return { outcome: 'saved' };
    case 'stale': {
      const serverRow = serverRows.get(decision.id);
      return serverRow ? { outcome: 'stale', serverRow } : FORBIDDEN;
    }
    case 'refuse': {
      const serverRow = decision.id === null ? null : serverRows.get(decision.id);
      return { outcome: 'refused', reason: decision.reason, serverRow: serverRow ?? null };
    }
  }
}
