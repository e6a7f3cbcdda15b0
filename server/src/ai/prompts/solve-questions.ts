import type { Audience } from '@clicker/core/ai/fields';
import type { Draft } from '@clicker/core/ai/quiz-drafts';
import { LETTERS } from '@clicker/core/clickers/press';
import { z } from 'zod';
import { DATA_RULE, type Prompt, pupilsRule } from './prompt';

export const answersShape = z.object({
  answers: z.array(z.object({ working: z.string(), answer: z.enum([...LETTERS, 'unclear']) })),
});

/** The model sees neither the keys nor the solutions. */
export function solveQuestionsPrompt(audience: Audience, drafts: Draft[]): Prompt {
  const instructions = `You check multiple-choice questions before a teacher uses them, by solving each one yourself.
${pupilsRule(audience)}

Give exactly ${drafts.length} "answers", in the order of "questions". For each give:
- "working": your reasoning, in a sentence or two.
- "answer": the letter of the right option. If no option is right, or more than one is, or the question cannot be answered as it stands, give "unclear".

${DATA_RULE}`;

  const questions = drafts.map(({ stem, options }) => ({
    stem,
    options: options.map((text, index) => ({ letter: LETTERS[index], text })),
  }));
  return { instructions, shape: answersShape, data: { board: audience.board, questions } };
}
