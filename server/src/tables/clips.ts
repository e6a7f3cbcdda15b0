import { pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';

/** A topic or a question has at most one video clip. Never synced. */
export const clips = pgTable(
  'clips',
  {
    /** The id of its file. */
    id: uuid().primaryKey(),
    topicId: text().notNull(),
    /** Null for a clip on the whole topic. */
    bankId: text(),
  },
  (table) => [unique('clips_target_unique').on(table.topicId, table.bankId).nullsNotDistinct()],
);
