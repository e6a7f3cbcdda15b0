import { z } from 'zod';
import { allDifferent } from '../rows/fields';
import { MAX_OPTIONS, MIN_OPTIONS } from '../rows/question';
import { MAX_QUESTIONS } from '../rows/quiz';
import { audienceSchema, modelText, topic } from './fields';

export const quizOrderSchema = audienceSchema.extend({
  topic,
  count: z.int().min(1).max(MAX_QUESTIONS),
});

export type QuizOrder = z.infer<typeof quizOrderSchema>;

const draftSchema = z
  .object({
    stem: modelText(1000),
    options: z.array(modelText(300)).min(MIN_OPTIONS).max(MAX_OPTIONS).refine(allReadDifferently),
    correctIndex: z.int().min(0),
    solution: z.array(modelText(1000)).min(1).max(12),
    flashcard: z.object({ front: modelText(300), back: modelText(500) }),
    /** What the model chose when it solved the question without its key. Null for no one option. */
    secondAnswer: z.int().min(0).nullable().default(null),
  })
  .refine((draft) => Math.max(draft.correctIndex, draft.secondAnswer ?? 0) < draft.options.length);

export type Draft = z.infer<typeof draftSchema>;

export interface QuizDrafts {
  questions: Draft[];
}

export function quizDraftsSchema({ count }: Pick<QuizOrder, 'count'>): z.ZodType<QuizDrafts> {
  return z.object({ questions: z.array(draftSchema).length(count).refine(areDifferentQuestions) });
}

/** Two may share a stem such as "Which word is a noun?". */
export function areDifferentQuestions(drafts: Draft[]): boolean {
  return allReadDifferently(drafts.map(({ stem, options }) => stem + [...options].sort().join()));
}

/** Case counts, since "Co" and "CO" are different answers. */
function allReadDifferently(texts: string[]): boolean {
  return allDifferent(
    texts.map((text) =>
      text
        .normalize()
        .replace(/\\[()]/g, '')
        .replace(/\s+/g, ' ')
        .trim(),
    ),
  );
}
