import type { PupilsPart } from '@clicker/core/rows/assignment';
import { classSheetId } from '@clicker/core/rows/sheet';
import type { RefusalReason } from '@clicker/core/sync/protocol';
import { inArray } from 'drizzle-orm';
import { type PgColumn, uuid } from 'drizzle-orm/pg-core';
import type { Actor } from '../auth/actor';
import type { Database } from '../database/connect';
import { readRowsById } from '../sync/read-rows';
import type { Change, TableRules } from '../sync/table-rules';
import { classes, inClassTaughtBy, loadClassRefusals } from './classes';
import { enrollmentRules, enrollments } from './enrollments';

// What sheets, assignment items and starts share: each is one pupil's part in one activity.

type Part = Pick<PupilsPart, 'id' | 'updatedAt' | 'classId' | 'enrollmentId'>;

export const partColumns = {
  classId: uuid()
    .notNull()
    .references(() => classes.id),
  enrollmentId: uuid()
    .notNull()
    .references(() => enrollments.id),
};

export function readByTeacherAndPupil(
  table: Record<keyof typeof partColumns, PgColumn>,
): TableRules<Part>['readBy'] {
  return {
    teacher: (teacher) => inClassTaughtBy(teacher, table.classId),
    family: ({ enrollmentIds }) => inArray(table.enrollmentId, enrollmentIds),
  };
}

/**
 * Looks up a batch's roster entries. The result gives null if the actor is the part's pupil or
 * teaches its class. A removed pupil still is, since their phone may not have heard of the removal.
 */
export async function loadPartRefusals(
  actor: Actor,
  batch: Change<Part>[],
  db: Database,
): Promise<(change: Change<Part>, activityId: string, begunAt?: number) => RefusalReason | null> {
  const enrollmentIds = batch.map(({ pushed }) => pushed.enrollmentId);
  const refusalIn = await loadClassRefusals(actor, batch, db);
  const entriesById = await readRowsById(db, enrollmentRules, enrollmentIds);

  return (change, activityId, begunAt) => {
    const { id, classId, enrollmentId } = change.pushed;
    const entry = entriesById.get(enrollmentId);
    const refusal = entry?.studentId === actor.id ? null : refusalIn(change, begunAt);
    if (refusal) return refusal;
    if (!entry) return 'parentMissing';
    if (entry.classId !== classId) return 'forbidden';
    return id === classSheetId(activityId, enrollmentId) ? null : 'invalid';
  };
}
