import { z } from 'zod';
import { bankQuestionSchema } from '../bank/bank-question';
import { chapterSchema, MAX_TOPICS_PER_CHAPTER } from '../curriculum/chapter';
import { id, name } from '../rows/fields';
import { bankId, topicId } from '../rows/question-details';
import { ROLES } from '../rows/user';
import type { SignedInEndpoint } from './endpoint';

/** What the content team has loaded. It is the same for everybody, so it stays out of sync. */
export const contentEndpoints = {
  chapters: {
    path: '/content/chapters',
    summary: "A board's own chapters, if the operator has imported any",
    roles: ROLES,
    body: z.object({ board: name }),
    reply: z.object({ chapters: z.array(chapterSchema) }),
  },
  questions: {
    path: '/content/questions',
    summary: "A page of the questions on a chapter's topics",
    roles: ROLES,
    body: z.object({
      topicIds: z.array(topicId).max(MAX_TOPICS_PER_CHAPTER),
      /** The `next` of the page before. */
      after: z.string().max(500).nullable(),
    }),
    reply: z.object({ questions: z.array(bankQuestionSchema), next: z.string().nullable() }),
  },
  clips: {
    path: '/content/clips',
    summary:
      "The video clips on a chapter's topics and their questions. Each is at GET /clips/{id}",
    roles: ROLES,
    body: z.object({ topicIds: z.array(topicId).max(MAX_TOPICS_PER_CHAPTER) }),
    reply: z.object({ clips: z.array(z.object({ id, topicId, bankId: bankId.nullable() })) }),
  },
} satisfies Record<string, SignedInEndpoint<unknown, unknown>>;
