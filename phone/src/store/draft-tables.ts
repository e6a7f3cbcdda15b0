import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** What is in the quiz editor and not yet saved. It never syncs. The id is the quiz's. */
export const quizDrafts = sqliteTable('quizDrafts', {
  id: text().primaryKey(),
  title: text().notNull(),
  editedAt: integer().notNull(),
  /** These must stay on the phone although no saved question has them yet. */
  pictureIds: text({ mode: 'json' }).$type<string[]>().notNull(),
  form: text({ mode: 'json' }).notNull(),
});

/** What is typed in a long form, until its screen is left. It never syncs. */
export const formDrafts = sqliteTable('formDrafts', {
  /** That of the class, plan, AI job, conversation or sheet that the form is about. */
  id: text().primaryKey(),
  kind: text({ enum: ['roster', 'import', 'quizReview', 'plan', 'tutor', 'paper'] }).notNull(),
  editedAt: integer().notNull(),
  form: text({ mode: 'json' }).notNull(),
});
