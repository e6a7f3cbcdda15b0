import type { Complaint } from '@clicker/core/rows/question-report';
import { TURN_KINDS, type TutorTurn } from '@clicker/core/rows/tutor-turn';
import { eq } from 'drizzle-orm';
import { boolean, index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { epochMilliseconds } from '../database/columns';
import { syncedColumns } from '../sync/synced-table';
import type { TableRules } from '../sync/table-rules';
import { loadOwnRowCheck, studentColumns } from './students-own';

const MAX_TURNS_PER_STUDENT = 20_000;

export const tutorTurns = pgTable(
  'tutor_turns',
  {
    ...syncedColumns,
    ...studentColumns,
    conversationId: uuid().notNull(),
    createdAt: epochMilliseconds().notNull(),
    language: text().notNull(),
    question: text(),
    material: text(),
    audio: boolean().notNull(),
    kind: text({ enum: TURN_KINDS }).notNull(),
    steps: jsonb().$type<string[]>().notNull(),
    complaint: jsonb().$type<Complaint>(),
  },
  (table) => [index().on(table.scopeId, table.version), index().on(table.studentId)],
);

/** Students read and write their own conversations. No parent or teacher sees them. */
export const tutorTurnRules: TableRules<TutorTurn> = {
  table: tutorTurns,
  readBy: { family: (_reach, { id }) => eq(tutorTurns.studentId, id) },
  writeCheck: (actor, batch, db) =>
    loadOwnRowCheck(actor, batch, db, { table: tutorTurns, maxRows: MAX_TURNS_PER_STUDENT }),
};
