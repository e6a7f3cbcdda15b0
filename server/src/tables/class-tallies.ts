import { ACTIVITY_KINDS, type ClassTally } from '@clicker/core/rows/class-tally';
import { eq } from 'drizzle-orm';
import { index, json, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { epochMilliseconds } from '../database/columns';
import { homeScopeOf } from '../sync/scopes';
import { syncedColumns } from '../sync/synced-table';
import type { TableRules } from '../sync/table-rules';
import { classes } from './classes';

/** Each has the id of its activity. */
export const classTallies = pgTable(
  'class_tallies',
  {
    ...syncedColumns,
    classId: uuid()
      .notNull()
      .references(() => classes.id),
    kind: text({ enum: ACTIVITY_KINDS }).notNull(),
    heldAt: epochMilliseconds().notNull(),
    topics: json().$type<ClassTally['topics']>().notNull(),
  },
  (table) => [index().on(table.scopeId, table.version)],
);

/** The principal reads the school's tallies. Only the server writes them. */
export const classTallyRules: TableRules<ClassTally> = {
  table: classTallies,
  readBy: { principal: (principal) => eq(classTallies.scopeId, homeScopeOf(principal)) },
  writeCheck: () => () => 'forbidden',
};

/** The sessions and assignments whose tallies are out of date. Never synced. */
export const changedActivities = pgTable(
  'changed_activities',
  { schoolId: uuid().notNull(), activityId: uuid().notNull() },
  (table) => [primaryKey({ columns: [table.schoolId, table.activityId] })],
);
