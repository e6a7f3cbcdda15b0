import assert from 'node:assert';
import type { SyncedRow } from '@clicker/core/sync/protocol';
import { getTableColumns, type SQL, sql } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { Transaction } from '../database/connect';
import { takeVersions } from './scopes';
import type { SyncedTable } from './synced-table';

/**
 * Inserts or replaces rows on the server's own behalf. A plain UPDATE would reach no phone, since
 * it gives the row no new version. Leave a changed row's `updatedAt` as it was, so that an edit
 * still waiting on a phone does not turn stale.
 */
export async function writeRows<Row extends SyncedRow>(
  transaction: Transaction,
  table: SyncedTable<NoInfer<Row>>,
  scopeId: string,
  rows: Row[],
): Promise<void> {
  const writes = rows.map((row) => ({ row, writerId: null }));
  const writtenIds = await writePushedRows(transaction, table, scopeId, writes);
  assert(writtenIds.size === rows.length, 'A row belongs to another scope.');
}

/** Gives rows new versions in a scope. The caller's locks must keep the set of them from changing. */
export async function moveRows(
  transaction: Transaction,
  table: SyncedTable<unknown>,
  filter: SQL,
  scopeId: string,
): Promise<void> {
  const count = await transaction.$count(table, filter);
  if (count === 0) return;

  const firstVersion = await takeVersions(transaction, scopeId, count);
  await transaction.execute(sql`
    UPDATE ${table}
    SET scope_id = ${scopeId}, version = ${firstVersion} + moved.place - 1, writer_id = NULL
    FROM (SELECT id, row_number() OVER (ORDER BY version) AS place FROM ${table} WHERE ${filter}) moved
    WHERE ${table.id} = moved.id
  `);
}

/** Writes rows under new versions and gives their ids, less any that another scope holds. */
export async function writePushedRows<Row extends SyncedRow>(
  transaction: Transaction,
  table: SyncedTable<NoInfer<Row>>,
  scopeId: string,
  writes: { row: Row; writerId: string | null }[],
): Promise<Set<string>> {
  if (writes.length === 0) return new Set();

  const firstVersion = await takeVersions(transaction, scopeId, writes.length);
  const records = writes.map(({ row, writerId }, index) => ({
    ...row,
    scopeId,
    version: firstVersion + index,
    writerId,
  }));

  const columns = Object.entries(getTableColumns<PgTable>(table));
  const names = columns.map(([field]) => sql.identifier(toSnakeCase(field)));
  const fields = columns.map(
    ([field, column]) => sql`${sql.identifier(field)} ${sql.raw(column.getSQLType())}`,
  );

  // The batch travels as one parameter. Two scopes hold different locks, so they can race for an
  // id: the order keeps them from deadlocking, and the last condition turns the loser away.
  const written = await transaction.execute<{ id: string }>(sql`
    INSERT INTO ${table} ${names}
    SELECT * FROM json_to_recordset(${JSON.stringify(records)}) AS records ${fields}
    ORDER BY id
    ON CONFLICT (id) DO UPDATE SET ${names} = ${names.map((name) => sql`excluded.${name}`)}
    WHERE ${table.scopeId} = excluded.scope_id
    RETURNING id
  `);
  return new Set(written.rows.map(({ id }) => id));
}
