import type { Tally } from '@clicker/core/results/tally';
import { ACTIVITY_KINDS, type ClassTally } from '@clicker/core/rows/class-tally';
import { PRACTICE_KINDS } from '@clicker/core/rows/practice-sheet';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { syncedColumns } from './synced-columns';

export const classTallies = sqliteTable('classTallies', {
  ...syncedColumns,
  classId: text().notNull(),
  kind: text({ enum: ACTIVITY_KINDS }).notNull(),
  heldAt: integer().notNull(),
  topics: text({ mode: 'json' }).$type<ClassTally['topics']>().notNull(),
});

export const syncTimes = sqliteTable('syncTimes', {
  ...syncedColumns,
  syncedAt: integer().notNull(),
});

/** What the topics in `tallies` were called when they were asked. It never syncs. */
export const topicNames = sqliteTable('topicNames', {
  id: text().primaryKey(),
  name: text().notNull(),
});

/** Counts made from sheets, so that no screen has to read a year of answers. They never sync. */
export const tallies = sqliteTable('tallies', {
  /** For a session that continued another, the first one. */
  activityId: text().notNull(),
  kind: text({ enum: [...ACTIVITY_KINDS, ...PRACTICE_KINDS, 'attempt'] }).notNull(),
  heldAt: integer().notNull(),
  /** A principal's phone has no pupil's results, and there it is a class. */
  pupilId: text().notNull(),
  topicId: text(),
  localDate: text(),
  firstAt: integer(),
  lastAt: integer(),
  asked: integer().notNull(),
  answered: integer().notNull(),
  marked: integer().notNull(),
  correct: integer().notNull(),
  present: integer().notNull(),
  absent: integer().notNull(),
  marks: text().notNull(),
});

/** Triggers fill it, and each transaction empties it before it commits. */
export const changedActivities = sqliteTable('changedActivities', { id: text().primaryKey() });

/** Selects the `Tally` of a group of rows. */
export function summed(rows: Record<keyof Tally, SQLWrapper>): Record<keyof Tally, SQL<number>> {
  const { asked, answered, marked, correct } = rows;
  return {
    asked: total(asked),
    answered: total(answered),
    marked: total(marked),
    correct: total(correct),
  };
}

export const summedTally = summed(tallies);

export const summedAttendance = { present: total(tallies.present), absent: total(tallies.absent) };

function total(column: SQLWrapper): SQL<number> {
  return sql`coalesce(sum(${column}), 0)`;
}
