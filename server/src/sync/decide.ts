import { id } from '@clicker/core/rows/fields';
import { type Rows, rowSchemas, type TableName } from '@clicker/core/rows/tables';
import type { RefusalReason, SyncedRow } from '@clicker/core/sync/protocol';
import isEqual from 'fast-deep-equal';
import { z } from 'zod';
import type { Transaction } from '../database/connect';
import { readRowsById } from './read-rows';
import type { Reader } from './reader';
import { rulesByTable } from './rules-by-table';
import { type Change, isNewest, type WriteCheck } from './table-rules';
import type { WrittenScopes } from './written-scopes';

/** Room for the clocks of several server processes to differ. */
const MAX_STAMP_LEAD_MS = 60_000;

const sentRowSchema = z.looseObject({ id });

/** Sheets are nearly all that is pushed, and compiled they are checked four times as fast. */
const schemas: typeof rowSchemas = { ...rowSchemas, sheets: z.compile(rowSchemas.sheets) };

type SentRow = z.infer<typeof sentRowSchema>;

export interface PushContext extends Reader, Pick<WrittenScopes, 'scopeOf'> {
  transaction: Transaction;
  now: number;
}

/** What to do with one pushed row. */
export type Decision<Row> =
  | { kind: 'write'; row: Row; stored: Row | undefined; isAsSent: boolean }
  | { kind: 'alreadyStored' }
  | { kind: 'stale'; id: string }
  | { kind: 'refuse'; id: string | null; reason: RefusalReason };

/** Gives a decision for each row that was pushed to one table, in the same order. */
export async function decideAll<Table extends TableName>(
  { transaction, actor, now }: PushContext,
  tableName: Table,
  values: unknown[],
): Promise<Decision<Rows[Table]>[]> {
  const rules = rulesByTable[tableName];
  const sentRows = identify(values);
  const identified = sentRows.filter((sent) => sent !== null);
  const storedRows = await readRowsById<Rows[Table]>(
    transaction,
    rules,
    identified.map((sent) => sent.id),
  );

  const changes = new Map<string, Change<Rows[Table]>>();
  for (const sent of identified) {
    const stored = storedRows.get(sent.id);
    // Laid over the stored row, so that fields which an older app does not know survive its edit.
    const parsed = schemas[tableName].safeParse({ ...stored, ...sent });
    if (parsed.success) changes.set(sent.id, { pushed: parsed.data, stored });
  }

  const check = await rules.writeCheck(actor, [...changes.values()], transaction);
  return sentRows.map((sent) => {
    const change = sent && changes.get(sent.id);
    if (!change) return { kind: 'refuse', id: sent?.id ?? null, reason: 'invalid' };
    return decide(sent, change, check, now);
  });
}

/** Null in place of a value that has no id, or repeats one: a statement writes a row only once. */
function identify(values: unknown[]): (SentRow | null)[] {
  const ids = new Set<string>();
  return values.map((value) => {
    const { data: sent } = sentRowSchema.safeParse(value);
    if (!sent || ids.has(sent.id)) return null;
    ids.add(sent.id);
    return sent;
  });
}

function decide<Row extends SyncedRow>(
  sent: SentRow,
  change: Change<Row>,
  check: WriteCheck<Row>,
  now: number,
): Decision<Row> {
  const verdict = check(change);
  if (typeof verdict === 'string' && verdict !== 'storedStands') {
    return { kind: 'refuse', id: sent.id, reason: verdict };
  }

  if (verdict === 'storedStands' || !isNewest(change)) {
    return isEqual(sent, change.stored)
      ? { kind: 'alreadyStored' }
      : { kind: 'stale', id: sent.id };
  }

  // A stamp in the future would beat every edit made until then.
  const isInFuture = verdict.updatedAt > now + MAX_STAMP_LEAD_MS;
  const row = isInFuture ? { ...verdict, updatedAt: now } : verdict;
  return { kind: 'write', row, stored: change.stored, isAsSent: isEqual(sent, row) };
}
