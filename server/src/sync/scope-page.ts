import type { Rows, TableName } from '@clicker/core/rows/tables';
import { BULKY_TABLES, MAX_BULKY_ROWS } from '@clicker/core/sync/limits';
import type { PerTable, SyncedRow } from '@clicker/core/sync/protocol';
import { and, eq, gt, lte, type SQL, sql } from 'drizzle-orm';
import type { Transaction } from '../database/connect';
import { findChangedTables, type VersionRange } from './changed-tables';
import { NO_ROWS, type Reader, readFilter, readVisibleRows } from './reader';
import { rulesByTable } from './rules-by-table';
import type { Scope } from './scopes';

/**
 * How far past the cursor one page looks. Most of a school's rows are someone else's, and without
 * a bound every page would search all that remain of them. A principal reads nearly the whole of
 * each table that they read at all, and needs none.
 */
const MAX_VERSIONS_PER_PAGE = 20_000;

interface Puller extends Reader {
  skippedWriterId: string | undefined;
}

interface ScopePage {
  rows: PerTable<SyncedRow>;
  position: number;
}

/** The first `limit` rows after `position` in one scope, across all tables. */
export async function readScopePage(
  snapshot: Transaction,
  puller: Puller,
  scope: Scope,
  position: number,
  limit: number,
): Promise<ScopePage> {
  if (limit === 0 || position === scope.version) return { rows: {}, position };

  const reach = puller.actor.role === 'principal' ? Infinity : MAX_VERSIONS_PER_PAGE;
  const searched: VersionRange = {
    scopeId: scope.id,
    after: position,
    upTo: Math.min(position + reach, scope.version),
  };
  const found = await findVersions(snapshot, puller, searched, limit + 1);
  const bulky = found.filter(({ tableName }) => BULKY_TABLES.includes(tableName));
  const firstOfNextPage = bulky[MAX_BULKY_ROWS] ?? found[limit];
  const upTo = firstOfNextPage ? firstOfNextPage.version - 1 : searched.upTo;

  const rows: PerTable<SyncedRow> = {};
  const onPage = found.filter(({ version }) => version <= upTo);
  for (const tableName of new Set(onPage.map((row) => row.tableName))) {
    rows[tableName] = await readRange(snapshot, tableName, puller, { ...searched, upTo });
  }
  return { rows, position: upTo };
}

/** Finds where a page ends without fetching the content of rows that will not be on it. */
async function findVersions(
  snapshot: Transaction,
  puller: Puller,
  range: VersionRange,
  limit: number,
): Promise<{ tableName: TableName; version: number }[]> {
  const changedTables = await findChangedTables(snapshot, range);
  const selects = changedTables.flatMap((tableName) => {
    const { table, readBy } = rulesByTable[tableName];
    const isVisible = readFilter(readBy, puller);
    if (isVisible === NO_ROWS) return [];
    return sql`(
      SELECT ${tableName} AS name, version FROM ${table}
      WHERE ${and(wanted(tableName, puller, range), isVisible)}
      ORDER BY version LIMIT ${limit}
    )`;
  });
  if (selects.length === 0) return [];

  const { rows } = await snapshot.execute<{ name: TableName; version: string }>(
    sql`SELECT * FROM (${sql.join(selects, sql` UNION ALL `)}) AS found ORDER BY version LIMIT ${limit}`,
  );
  return rows.map(({ name, version }) => ({ tableName: name, version: Number(version) }));
}

function readRange<Table extends TableName>(
  snapshot: Transaction,
  tableName: Table,
  puller: Puller,
  range: VersionRange,
): Promise<Rows[Table][]> {
  const filter = wanted(tableName, puller, range);
  return readVisibleRows<Rows[Table]>(snapshot, rulesByTable[tableName], puller, filter);
}

function wanted(tableName: TableName, puller: Puller, range: VersionRange): SQL | undefined {
  const { table } = rulesByTable[tableName];
  const { skippedWriterId } = puller;
  return and(
    eq(table.scopeId, range.scopeId),
    gt(table.version, range.after),
    lte(table.version, range.upTo),
    sql`${table.writerId} IS DISTINCT FROM ${skippedWriterId}`.if(skippedWriterId),
  );
}
