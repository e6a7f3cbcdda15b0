import { z } from 'zod';
import { language } from '../rows/fields';
import { questionContentSchema } from '../rows/question';
import { bankId, DIFFICULTIES, bankDetailsSchema, topicId } from '../rows/question-details';

/** A question in the bank: generated, written, or loaded by the content team. */
export const bankQuestionSchema = questionContentSchema.safeExtend({
  ...bankDetailsSchema.shape,
  bankId,
  topicId,
  language,
  difficulty: z.enum(DIFFICULTIES),
});

export type BankQuestion = z.infer<typeof bankQuestionSchema>;
