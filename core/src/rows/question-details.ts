import { z } from 'zod';
import { id, language, name, text } from './fields';
import { figureSchema } from './figure';

export const DIFFICULTIES = ['easy', 'medium', 'hard'] as const;
export type Difficulty = (typeof DIFFICULTIES)[number];

export const topicId = text(100);
export const bankId = text(120);

export const questionCardSchema = z.object({ front: text(300), back: text(500) });

/** What a question in the bank may have besides its stem, options and key. */
export const bankDetailsSchema = z.object({
  topicId: topicId.nullable(),
  /** Set on a copy of a question from the bank, for as long as it is unchanged. */
  bankId: bankId.nullable(),
  language: language.nullable(),
  difficulty: z.enum(DIFFICULTIES).nullable(),
  figure: figureSchema.nullable(),
  /** The steps, in order. */
  solution: z.array(text(1000)).max(12),
  /** The mistakes that lead to wrong options, where they are known. */
  mistakes: z
    .array(z.object({ option: z.int().min(0).max(3), id: text(200), text: text(300) }))
    .max(3),
  flashcard: questionCardSchema.nullable(),
});

/** A question in a quiz may have these too. */
export const questionDetailsSchema = bankDetailsSchema.extend({
  /** As the teacher's curriculum named them when the question was filed. */
  chapterName: name.nullable(),
  topicName: name.nullable(),
  pictureId: id.nullable(),
  youtubeId: z
    .string()
    .regex(/^[\w-]{11}$/)
    .nullable(),
});

export type QuestionDetails = z.infer<typeof questionDetailsSchema>;

export const NO_DETAILS: QuestionDetails = {
  topicId: null,
  bankId: null,
  language: null,
  difficulty: null,
  figure: null,
  solution: [],
  mistakes: [],
  flashcard: null,
  chapterName: null,
  topicName: null,
  pictureId: null,
  youtubeId: null,
};
