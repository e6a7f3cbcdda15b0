import assert from 'node:assert';
import { getTableColumns, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { Transaction } from '../database/connect';
import { importedQuestions } from '../tables/imported-questions';

// A file's rows gather in a temporary table. PostgreSQL can then compare a million of them with
// each other and with the bank, while this process holds only one batch.

export type StagedQuestion = typeof importedQuestions.$inferSelect & { rowNumber: number };

export interface Merged {
  /** How many different questions there were. */
  different: number;
  added: number;
  updated: number;
}

const COLUMNS = Object.entries(getTableColumns(importedQuestions));
const NAMES = COLUMNS.map(([field]) => sql.identifier(toSnakeCase(field)));
const FIELDS = COLUMNS.map(
  ([field, column]) => sql`${sql.identifier(field)} ${sql.raw(column.getSQLType())}`,
);

export async function startStaging(transaction: Transaction): Promise<void> {
  await transaction.execute(sql`
    CREATE TEMPORARY TABLE staged (LIKE ${importedQuestions}, row_number integer) ON COMMIT DROP
  `);
}

export async function stage(transaction: Transaction, batch: StagedQuestion[]): Promise<void> {
  await transaction.execute(sql`
    INSERT INTO staged ${[...NAMES, sql`row_number`]}
    SELECT * FROM jsonb_to_recordset(${JSON.stringify(batch)})
    AS records ${[...FIELDS, sql`"rowNumber" integer`]}
  `);
}

/** Takes out each question whose rows disagree on the key, and gives the numbers of those rows. */
export async function unstageDisputed(transaction: Transaction): Promise<number[][]> {
  const { rows } = await transaction.execute<{ numbers: number[] }>(sql`
    WITH disputed AS (
      SELECT bank_id, array_agg(row_number ORDER BY row_number) AS numbers
      FROM staged GROUP BY bank_id
      HAVING min(options ->> correct_index) <> max(options ->> correct_index)
    ), removed AS (
      DELETE FROM staged USING disputed WHERE staged.bank_id = disputed.bank_id
    )
    SELECT numbers FROM disputed ORDER BY numbers
  `);
  return rows.map(({ numbers }) => numbers);
}

/** Puts the staged questions in the bank. Of rows that repeat one, the first stands. */
export async function mergeStaged(transaction: Transaction): Promise<Merged> {
  // Other imports wait, so that the counts are true. Downloads do not.
  await transaction.execute(sql`LOCK TABLE ${importedQuestions} IN SHARE ROW EXCLUSIVE MODE`);

  const stored = NAMES.map((name) => sql`stored.${name}`);
  const excluded = NAMES.map((name) => sql`excluded.${name}`);
  const { rows } = await transaction.execute<Record<keyof Merged, number>>(sql`
    WITH written AS (
      INSERT INTO ${importedQuestions} AS stored ${NAMES}
      SELECT DISTINCT ON (bank_id) ${sql.join(NAMES, sql`, `)} FROM staged
      ORDER BY bank_id, row_number
      ON CONFLICT (bank_id) DO UPDATE SET ${NAMES} = ${excluded}
      WHERE ${stored} IS DISTINCT FROM ${excluded}
      -- A row that was updated carries the lock of its update in xmax.
      RETURNING xmax = 0 AS is_new
    )
    SELECT
      (SELECT count(DISTINCT bank_id) FROM staged)::integer AS different,
      count(*) FILTER (WHERE is_new)::integer AS added,
      count(*) FILTER (WHERE NOT is_new)::integer AS updated
    FROM written
  `);
  // Until autovacuum came round, downloads would be planned for a table of the old size.
  await transaction.execute(sql`ANALYZE ${importedQuestions}`);

  assert(rows[0]);
  return rows[0];
}
