import { eq, getTableColumns, inArray, type SQL } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import type { Database } from '../database/connect';
import type { TableRules } from './table-rules';

/**
 * Reads rows as phones know them, without the server's own columns. They come in the order of
 * writing, which keeps a lesson's sheets together and so halves the size of a gzipped page.
 */
export async function readRows<Row>(
  db: Database,
  rules: TableRules<Row>,
  filter: SQL | undefined,
): Promise<Row[]> {
  const table: PgTable = rules.table;
  const { scopeId, version, writerId, ...columns } = getTableColumns(table);
  // drizzle cannot follow a generic table, but `TableRules` only accepts one that holds a `Row`.
  return (await db.select(columns).from(table).where(filter).orderBy(rules.table.version)) as Row[];
}

export async function readRow<Row>(
  db: Database,
  rules: TableRules<Row>,
  id: string,
): Promise<Row | undefined> {
  const [row] = await readRows(db, rules, eq(rules.table.id, id));
  return row;
}

export async function readRowsById<Row extends { id: string }>(
  db: Database,
  rules: TableRules<Row>,
  ids: string[],
): Promise<Map<string, Row>> {
  if (ids.length === 0) return new Map();
  const rows = await readRows(db, rules, inArray(rules.table.id, [...new Set(ids)]));
  return new Map(rows.map((row) => [row.id, row]));
}
