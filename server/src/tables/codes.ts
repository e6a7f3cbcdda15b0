import type { CodeKind } from '@clicker/core/accounts/codes';
import { STAFF_ROLES } from '@clicker/core/rows/user';
import { sql } from 'drizzle-orm';
import { index, pgTable, primaryKey, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { epochMilliseconds } from '../database/columns';

/** The code of a class or a note serves many, and is kept on its row. */
export type SingleUseKind = Exclude<CodeKind, 'class' | 'note'>;

/** Codes that have been issued and not yet used. Never synced. */
export const codes = pgTable(
  'codes',
  {
    kind: text().$type<SingleUseKind>().notNull(),
    hash: text().notNull(),
    /** An invitation's school, a slip's enrollment, and otherwise a user. */
    subjectId: uuid().notNull(),
    /** The role that an invitation gives. */
    role: text({ enum: STAFF_ROLES }),
    expiresAt: epochMilliseconds().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.kind, table.hash] }),
    index().on(table.subjectId),
    uniqueIndex()
      .on(table.kind, table.subjectId)
      .where(sql`${table.kind} <> 'invitation'`),
  ],
);
