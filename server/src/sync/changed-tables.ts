import { TABLE_NAMES, type TableName } from '@clicker/core/rows/tables';
import { getTableName, sql } from 'drizzle-orm';
import type { Transaction } from '../database/connect';
import { rulesByTable } from './rules-by-table';

export interface VersionRange {
  scopeId: string;
  after: number;
  upTo: number;
}

/** Written out once, since building it for every pull would cost more than running it. */
const FIRST_CHANGE_IN_EACH_TABLE = sql.raw(
  TABLE_NAMES.map(
    (name) => `
      SELECT '${name}' AS name, min(version) AS version
      FROM "${getTableName(rulesByTable[name].table)}"
      WHERE scope_id = searched.scope AND version > searched.after`,
  ).join(' UNION ALL '),
);

/** The tables with anybody's rows in a range. Most pulls need the access rules of only a few. */
export async function findChangedTables(
  snapshot: Transaction,
  { scopeId, after, upTo }: VersionRange,
): Promise<TableName[]> {
  const { rows } = await snapshot.execute<{ name: TableName }>(sql`
    SELECT changes.name
    FROM (SELECT ${scopeId}::uuid AS scope, ${after}::bigint AS after) AS searched,
      LATERAL (${FIRST_CHANGE_IN_EACH_TABLE}) AS changes
    WHERE changes.version <= ${upTo}
  `);
  return rows.map(({ name }) => name);
}
