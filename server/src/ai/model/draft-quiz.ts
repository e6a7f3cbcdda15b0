import {
  areDifferentQuestions,
  type Draft,
  type QuizDrafts,
  quizDraftsSchema,
  type QuizOrder,
} from '@clicker/core/ai/quiz-drafts';
import { LETTERS } from '@clicker/core/clickers/press';
import { shuffleOptions } from '@clicker/core/import/shuffle-options';
import { quizDraftsPrompt } from '../prompts/quiz-drafts';
import { answersShape, solveQuestionsPrompt } from '../prompts/solve-questions';
import type { Work } from '../provider';
import type { Ask } from './ask';

/** Models lose count in a longer list, and one slip spoils the whole reply. */
const QUESTIONS_PER_CALL = 10;

export async function draftQuiz(
  ask: Ask,
  order: QuizOrder,
  { signal, onProgress }: Work,
): Promise<QuizDrafts> {
  const questions: Draft[] = [];
  while (questions.length < order.count) {
    const count = Math.min(QUESTIONS_PER_CALL, order.count - questions.length);
    const written = await write(ask, { ...order, count }, questions, signal);
    onProgress((questions.length + count / 2) / order.count);
    questions.push(...(await solveAgain(ask, order, written, signal)));
    onProgress(questions.length / order.count);
  }
  return { questions };
}

async function write(
  ask: Ask,
  order: QuizOrder,
  earlier: Draft[],
  signal: AbortSignal,
): Promise<Draft[]> {
  const schema = quizDraftsSchema(order).refine(({ questions }) =>
    areDifferentQuestions([...earlier, ...questions]),
  );
  const { questions } = await ask(quizDraftsPrompt(order, earlier), schema, signal);
  // Models favour one place for the key, and pupils soon notice.
  return questions.map((question) => shuffleOptions(question, Math.random));
}

async function solveAgain(
  ask: Ask,
  order: QuizOrder,
  drafts: Draft[],
  signal: AbortSignal,
): Promise<Draft[]> {
  const schema = answersShape.refine(({ answers }) => answers.length === drafts.length);
  const { answers } = await ask(solveQuestionsPrompt(order, drafts), schema, signal);

  return drafts.map((draft, index) => {
    const chosen = draft.options.findIndex(
      (_text, option) => LETTERS[option] === answers[index]?.answer,
    );
    return { ...draft, secondAnswer: chosen === -1 ? null : chosen };
  });
}
