import type { AiRequest } from '@clicker/core/ai/tasks';
import type { JobState } from '@clicker/core/api/ai';
import { isNull } from 'drizzle-orm';
import { index, integer, jsonb, pgTable, real, uuid } from 'drizzle-orm/pg-core';
import { epochMilliseconds } from '../database/columns';
import type { Counter } from '../limits/counters';
import { accounts } from './accounts';

export type Outcome = Extract<JobState, { state: 'done' | 'failed' }>;

/** Never synced. Apart from the general queue, which holds a killed process's jobs for hours. */
export const aiJobs = pgTable(
  'ai_jobs',
  {
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => accounts.userId, { onDelete: 'cascade' }),
    /** Erased, photo and all, once there is an outcome. */
    request: jsonb().$type<AiRequest>(),
    outcome: jsonb().$type<Outcome>(),
    /** From 0 to 1. */
    progress: real().notNull().default(0),
    /** How many times a process has taken it up. Only the latest of them may write to it. */
    run: integer().notNull().default(0),
    /** The process that runs it keeps moving this on. Once it has passed, any may take it up. */
    heldUntil: epochMilliseconds().notNull().default(0),
    /** The daily limits that it was counted against. */
    counters: jsonb().$type<Counter[]>().notNull(),
    createdAt: epochMilliseconds().notNull(),
    expiresAt: epochMilliseconds().notNull(),
  },
  (table) => [index().on(table.createdAt).where(isNull(table.outcome)), index().on(table.userId)],
);
