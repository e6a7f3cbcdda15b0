import { z } from 'zod';
import { allDifferent, id, syncedRow, text } from './fields';
import { type QuestionDetails, questionDetailsSchema } from './question-details';
import { MAX_QUESTIONS } from './quiz';

export const MIN_OPTIONS = 2;
export const MAX_OPTIONS = 4;

const stem = text(1000);
const options = z.array(text(300)).min(MIN_OPTIONS).max(MAX_OPTIONS);
const correctIndex = z.int().min(0);
const details = questionDetailsSchema.shape;

const keyIsAnOption = z.refine<{ options: string[]; correctIndex: number | null }>(
  (question) => question.correctIndex === null || question.correctIndex < question.options.length,
  { path: ['correctIndex'], params: { problem: 'keyIsNoOption' } },
);

/** What a teacher fills in. */
export const questionContentSchema = z.object({ stem, options, correctIndex }).check(keyIsAnOption);

export const questionSchema = syncedRow
  .extend({ ownerId: id, stem, options, correctIndex, ...details })
  .check(keyIsAnOption);

export type Question = z.infer<typeof questionSchema>;

/** What a teacher decides about a question. */
export type OwnQuestion = Omit<Question, 'ownerId' | 'updatedAt' | 'deletedAt'>;

/** A question as it stood when it was asked. A poll's has no key. */
export const askedQuestionSchema = z
  .object({ id, stem, options, correctIndex: correctIndex.nullable(), ...details })
  .check(keyIsAnOption);

export type AskedQuestion = z.infer<typeof askedQuestionSchema>;

export const askedQuestionsSchema = z
  .array(askedQuestionSchema)
  .max(MAX_QUESTIONS)
  .refine((questions) => allDifferent(questions.map((question) => question.id)));

/** What it takes to show a question, whether it is from a quiz, a session or the bank. */
export type ShownQuestion = Pick<AskedQuestion, 'stem' | 'options' | 'correctIndex'> &
  Partial<QuestionDetails>;
