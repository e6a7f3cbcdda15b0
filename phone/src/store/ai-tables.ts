import type { AiInputs, AiResults, AiTask } from '@clicker/core/ai/tasks';
import type { AiFailure } from '@clicker/core/api/ai';
import type { PlanBody } from '@clicker/core/rows/lesson-plan';
import type { Complaint } from '@clicker/core/rows/question-report';
import { TURN_KINDS } from '@clicker/core/rows/tutor-turn';
import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { ApiProblem } from '../api/api-error';
import { syncedColumns } from './synced-columns';

export const lessonPlans = sqliteTable('lessonPlans', {
  ...syncedColumns,
  ownerId: text().notNull(),
  topic: text().notNull(),
  grade: integer().notNull(),
  language: text().notNull(),
  body: text({ mode: 'json' }).$type<PlanBody>().notNull(),
});

export const tutorTurns = sqliteTable('tutorTurns', {
  ...syncedColumns,
  studentId: text().notNull(),
  conversationId: text().notNull(),
  createdAt: integer().notNull(),
  language: text().notNull(),
  audio: integer({ mode: 'boolean' }).notNull(),
  kind: text({ enum: TURN_KINDS }).notNull(),
  question: text(),
  material: text(),
  steps: text({ mode: 'json' }).$type<string[]>().notNull(),
  complaint: text({ mode: 'json' }).$type<Complaint>(),
});

/** This phone's requests to the AI, until their results are used or thrown away. It never syncs. */
export const aiJobs = sqliteTable('aiJobs', {
  id: text().primaryKey(),
  /** The place in the app that waits for it, such as one conversation. Each has one job at most. */
  slot: text().notNull(),
  task: text().$type<AiTask>().notNull(),
  createdAt: integer().notNull(),
  isOnServer: integer({ mode: 'boolean' }).notNull(),
  problem: text().$type<AiFailure | ApiProblem>(),
  /** What the input's placeholders stand for. */
  names: text({ mode: 'json' }).$type<string[]>().notNull(),
  result: text({ mode: 'json' }).$type<AiResults[AiTask]>(),
  input: text({ mode: 'json' }).$type<AiInputs[AiTask]>().notNull(),
});
