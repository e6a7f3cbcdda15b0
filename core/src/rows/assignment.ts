import { z } from 'zod';
import { id, name, syncedRow, timestamp } from './fields';
import { askedQuestionsSchema } from './question';
import { examSchema } from './quiz';

export const ASSIGNMENT_KINDS = ['homework', 'test'] as const;
export type AssignmentKind = (typeof ASSIGNMENT_KINDS)[number];

export const assignmentSchema = syncedRow.extend({
  classId: id,
  teacherId: id,
  /** The quiz or exam that it was made from. Null when it was drawn from a chapter. */
  quizId: id.nullable(),
  title: name,
  /** Null for homework, which is not timed. */
  durationMin: examSchema.shape.durationMin.nullable(),
  /** An exam's total. Null gives one mark for each question. */
  marks: examSchema.shape.marks.nullable(),
  personalised: z.boolean(),
  /** For every pupil who has no item, so that one who joins later needs nothing from the teacher. */
  questions: askedQuestionsSchema.min(1),
  assignedAt: timestamp,
  dueAt: timestamp,
  withdrawnAt: timestamp.nullable(),
});

export type Assignment = z.infer<typeof assignmentSchema>;

/** A row about one pupil's part in an assignment. It has the id of the sheet that they hand in. */
const pupilsPartSchema = syncedRow.extend({ assignmentId: id, classId: id, enrollmentId: id });

export type PupilsPart = z.infer<typeof pupilsPartSchema>;

/** One pupil's own questions in a personalised assignment. */
export const assignmentItemSchema = pupilsPartSchema.extend({
  questions: askedQuestionsSchema.min(1),
});

export type AssignmentItem = z.infer<typeof assignmentItemSchema>;

/** Says that a pupil has begun. Their answers stay on their phone until they hand them in. */
export const assignmentStartSchema = pupilsPartSchema.extend({ startedAt: timestamp });

export type AssignmentStart = z.infer<typeof assignmentStartSchema>;

export function kindOf({ durationMin }: Pick<Assignment, 'durationMin'>): AssignmentKind {
  return durationMin === null ? 'homework' : 'test';
}
