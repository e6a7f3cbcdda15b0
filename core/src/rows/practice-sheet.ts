import { z } from 'zod';
import { courseSchema } from './course';
import { allDifferent, id, name, syncedRow, timestamp } from './fields';
import { cardSidesSchema } from './flashcard';
import { bankId } from './question-details';
import { MAX_QUESTIONS } from './quiz';
import { answerSchema } from './sheet';

export const PRACTICE_KINDS = ['round', 'mockTest'] as const;

const practiceAnswerSchema = answerSchema
  .omit({ questionId: true, attempt: true })
  .extend({ bankId });

export type PracticeAnswer = z.infer<typeof practiceAnswerSchema>;

/** A student's own work on questions from the bank. It counts in no class's figures. */
export const practiceSheetSchema = syncedRow.extend({
  ...courseSchema.shape,
  studentId: id,
  kind: z.enum(PRACTICE_KINDS),
  title: name,
  /** The questions that were asked, in order. */
  bankIds: z.array(bankId).min(1).max(MAX_QUESTIONS),
  answers: z
    .array(practiceAnswerSchema)
    .max(MAX_QUESTIONS)
    .refine((answers) => allDifferent(answers.map((answer) => answer.bankId))),
  /** The flashcards of the questions that were answered wrongly. */
  missed: z.array(cardSidesSchema).max(MAX_QUESTIONS),
  submittedAt: timestamp,
});

export type PracticeSheet = z.infer<typeof practiceSheetSchema>;
