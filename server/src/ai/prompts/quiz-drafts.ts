import type { Draft, QuizOrder } from '@clicker/core/ai/quiz-drafts';
import { z } from 'zod';
import { DATA_RULE, FORMAT_RULE, languageRule, type Prompt, pupilsRule } from './prompt';

const shape = z.object({
  questions: z.array(
    z.object({
      stem: z.string(),
      // Ahead of the options, so that the model has worked the answer out before it lists them.
      solution: z.array(z.string()),
      options: z.array(z.string()),
      correctIndex: z.number(),
      flashcard: z.object({ front: z.string(), back: z.string() }),
    }),
  ),
});

export function quizDraftsPrompt(order: QuizOrder, earlier: Draft[]): Prompt {
  const { topic, board, count, language } = order;
  const instructions = `You write multiple-choice questions that a teacher will put to a class.
Write exactly ${count} "questions" on "topic", from easier to harder. Repeat none of "alreadyWritten".
${pupilsRule(order)}
${languageRule(language)}

For each question give:
- "stem": short enough to read aloud, and complete without a picture.
- "solution": one to four steps that reach the answer. Never refer to an option by its letter or place.
- "options": four different ones, of similar length, with no letter in front. Exactly one is right. Each wrong one is what a pupil gets by a common mistake. Do not use "all of these" or "none of these".
- "correctIndex": the place of the right option, counted from 0.
- "flashcard": the idea behind the question, with a short question on the "front" and its answer on the "back".

${FORMAT_RULE}
${DATA_RULE}`;

  return {
    instructions,
    shape,
    data: { topic, board, alreadyWritten: earlier.map(({ stem }) => stem) },
  };
}
