import { z } from 'zod';
import { id, language, syncedRow, text, timestamp } from './fields';
import { complaintSchema } from './question-report';

export const MAX_QUESTION_LENGTH = 1000;
export const MAX_MATERIAL_LENGTH = 4000;
export const MAX_STEPS = 10;
export const MAX_STEP_LENGTH = 1000;

/** What the tutor took a message for. */
export const TURN_KINDS = ['schoolwork', 'offTopic', 'distress'] as const;

/** One message from a pupil, and the tutor's reply. */
export const tutorTurnSchema = syncedRow.extend({
  studentId: id,
  conversationId: id,
  createdAt: timestamp,
  language,
  /** Null once the conversation is deleted. */
  question: text(MAX_QUESTION_LENGTH).nullable(),
  /** What the question is about: a solved question, or what the tutor read in a photo. */
  material: text(MAX_MATERIAL_LENGTH).nullable(),
  /** Whether the pupil spoke it. */
  audio: z.boolean(),
  kind: z.enum(TURN_KINDS),
  steps: z.array(text(MAX_STEP_LENGTH)).max(MAX_STEPS),
  complaint: complaintSchema.nullable(),
});

export type TutorTurn = z.infer<typeof tutorTurnSchema>;
