import { PRACTICE_KINDS } from '@clicker/core/rows/practice-sheet';
import { sql, type SQL } from 'drizzle-orm';
import { integer, type SQLiteColumn, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** Counts made from sheets, so that no screen has to read a year of answers. They never sync. */
export const tallies = sqliteTable('tallies', {
  /** For a session that continued another, the first one. */
  activityId: text().notNull(),
  kind: text({ enum: ['session', 'assignment', 'attempt', ...PRACTICE_KINDS] }).notNull(),
  heldAt: integer().notNull(),
  pupilId: text().notNull(),
  topicId: text(),
  localDate: text(),
  firstAt: integer(),
  lastAt: integer(),
  asked: integer().notNull(),
  answered: integer().notNull(),
  marked: integer().notNull(),
  correct: integer().notNull(),
  marks: text().notNull(),
});

/** Triggers fill it, and each transaction empties it before it commits. */
export const changedActivities = sqliteTable('changedActivities', { id: text().primaryKey() });

/** Selects the `Tally` of a group of rows. */
export const summedTally = {
  asked: total(tallies.asked),
  answered: total(tallies.answered),
  marked: total(tallies.marked),
  correct: total(tallies.correct),
};

function total(column: SQLiteColumn): SQL<number> {
  return sql`coalesce(sum(${column}), 0)`;
}
