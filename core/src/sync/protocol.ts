import { z } from 'zod';
import { id, timestamp } from '../rows/fields';
import { type Rows, rowSchemas, TABLE_NAMES, type TableName } from '../rows/tables';
import { MAX_BATCH_ROWS, MAX_PRINCIPALS_ROWS } from './limits';

/** Raise it with each new table or field, so that an updated app pulls what it used to ignore. */
export const PROTOCOL_VERSION = 2;

/** The request header in which an app names its version. */
export const PROTOCOL_HEADER = 'sync-protocol';

export type SyncedRow = Rows[TableName];

export type PerTable<Item> = Partial<Record<TableName, Item[]>>;

/** Drops tables that it does not know, so an older app can read a newer server's replies. */
function perTable<Item>(
  itemSchemaOf: (rowSchema: z.ZodType<SyncedRow>) => z.ZodType<Item>,
): z.ZodType<PerTable<Item>> {
  const lists = TABLE_NAMES.map(
    (table) => [table, z.array(itemSchemaOf(rowSchemas[table])).optional()] as const,
  );
  return z.object(Object.fromEntries(lists));
}

export function countRows(rows: PerTable<unknown>): number {
  return TABLE_NAMES.reduce((count, table) => count + (rows[table]?.length ?? 0), 0);
}

export const healthSchema = z.object({
  now: timestamp,
  /** Changes when the server is restored from a backup. */
  epoch: id,
});

export type Health = z.infer<typeof healthSchema>;

export const pushRequestSchema = z.object({
  /** A random id. A pull that names it is spared the rows that were stored just as it sent them. */
  writerId: id,
  /** Rows are checked later, one by one, so that a bad one does not hold up the rest. */
  rows: z.partialRecord(z.enum(TABLE_NAMES), z.array(z.unknown())),
});

export type PushRequest = z.infer<typeof pushRequestSchema>;

export const REFUSAL_REASONS = ['invalid', 'forbidden', 'parentMissing', 'tooLarge'] as const;
export type RefusalReason = (typeof REFUSAL_REASONS)[number];

/** `serverRow` is the server's copy, or null when it has none that the user may read. */
export type PushResult<Row = SyncedRow> =
  | { outcome: 'saved' }
  | { outcome: 'stale'; serverRow: Row }
  | { outcome: 'refused'; reason: RefusalReason; serverRow: Row | null };

export const pushReplySchema = z.object({
  now: timestamp,
  /** One result for each pushed row, in the same order. */
  results: perTable<PushResult>((rowSchema) =>
    z.discriminatedUnion('outcome', [
      z.object({ outcome: z.literal('saved') }),
      z.object({ outcome: z.literal('stale'), serverRow: rowSchema }),
      z.object({
        outcome: z.literal('refused'),
        reason: z.enum(REFUSAL_REASONS),
        serverRow: rowSchema.nullable(),
      }),
    ]),
  ),
});

export type PushReply = z.infer<typeof pushReplySchema>;

export const pullRequestSchema = z.object({
  /** The cursor of the last page applied. Without one, the pull starts from the beginning. */
  since: z.string().optional(),
  limit: z.coerce.number().int().min(1).max(MAX_PRINCIPALS_ROWS).default(MAX_BATCH_ROWS),
  writerId: id.optional(),
});

export type PullRequest = z.infer<typeof pullRequestSchema>;

export const pullReplySchema = z.object({
  rows: perTable((rowSchema) => rowSchema),
  cursor: z.string(),
  hasMore: z.boolean(),
  /** This is the first page of everything that the user may read. */
  restarted: z.boolean(),
  epoch: id,
});

export type PullReply = z.infer<typeof pullReplySchema>;
