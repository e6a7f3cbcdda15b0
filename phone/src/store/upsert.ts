import { getTableColumns, type SQL, sql } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { Database } from './store';

/** Each statement crosses to native code, and may bind at most 32,766 values. */
const ROWS_PER_STATEMENT = 500;

export function inPages<Row>(rows: readonly Row[], size = ROWS_PER_STATEMENT): Row[][] {
  const pages: Row[][] = [];
  for (let start = 0; start < rows.length; start += size) {
    pages.push(rows.slice(start, start + size));
  }
  return pages;
}

/** Inserts rows. Where an id exists already, overwrites every column that is not in `keep`. */
export async function upsert(
  db: Database,
  table: SQLiteTable & { id: SQLiteColumn },
  rows: readonly { id: string }[],
  { keep }: { keep: string[] } = { keep: [] },
): Promise<void> {
  const set: Record<string, SQL> = {};
  for (const column of Object.keys(getTableColumns(table))) {
    if (!keep.includes(column)) set[column] = sql`excluded.${sql.identifier(column)}`;
  }
  for (const page of inPages(rows)) {
    await db.insert(table).values(page).onConflictDoUpdate({ target: table.id, set });
  }
}

/** For thousands of rows of plain values. They travel as one parameter, which is much quicker. */
export async function insertAll<Table extends SQLiteTable>(
  db: Database,
  table: Table,
  rows: readonly Table['$inferSelect'][],
): Promise<void> {
  const values = Object.keys(getTableColumns(table)).map((column) => sql`value ->> ${column}`);
  await db
    .insert(table)
    .select(sql`SELECT ${sql.join(values, sql`, `)} FROM json_each(${JSON.stringify(rows)})`);
}
