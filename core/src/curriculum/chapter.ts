import { z } from 'zod';
import { grade, name } from '../rows/fields';
import { topicId } from '../rows/question-details';

export const MAX_TOPICS_PER_CHAPTER = 50;

/** A chapter in a board's list, before any school has changed it. */
export const chapterSchema = z.object({
  id: name,
  grade,
  subject: name,
  book: name.nullable(),
  name,
  topics: z.array(z.object({ id: topicId, name })).max(MAX_TOPICS_PER_CHAPTER),
});

export type Chapter = z.infer<typeof chapterSchema>;
