import type { Question } from '@clicker/core/rows/question';
import { DIFFICULTIES } from '@clicker/core/rows/question-details';
import { eq } from 'drizzle-orm';
import { index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { syncedColumns } from '../sync/synced-table';
import { checkOwningTeacher, type TableRules } from '../sync/table-rules';
import { users } from './users';

export const questions = pgTable(
  'questions',
  {
    ...syncedColumns,
    ownerId: uuid()
      .notNull()
      .references(() => users.id),
    stem: text().notNull(),
    options: jsonb().$type<string[]>().notNull(),
    correctIndex: integer().notNull(),
    topicId: text(),
    bankId: text(),
    language: text(),
    difficulty: text({ enum: DIFFICULTIES }),
    figure: jsonb().$type<Question['figure']>(),
    solution: jsonb().$type<Question['solution']>().notNull().default([]),
    mistakes: jsonb().$type<Question['mistakes']>().notNull().default([]),
    flashcard: jsonb().$type<Question['flashcard']>(),
    chapterName: text(),
    topicName: text(),
    /** No foreign key, since a picture uploads after its row. Naming one gives no access to it. */
    pictureId: uuid(),
    youtubeId: text(),
  },
  (table) => [index().on(table.scopeId, table.version), index().on(table.pictureId)],
);

/** Teachers read and write their own questions. */
export const questionRules: TableRules<Question> = {
  table: questions,
  readBy: { teacher: ({ id }) => eq(questions.ownerId, id) },
  writeCheck: checkOwningTeacher,
};
