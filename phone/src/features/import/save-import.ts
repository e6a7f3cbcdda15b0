import { shuffleOptions } from '@clicker/core/import/shuffle-options';
import { shortened } from '@clicker/core/rows/fields';
import { MAX_QUESTIONS } from '@clicker/core/rows/quiz';
import type { Store } from '../../store/store';
import { type QuizContent, saveQuizzes } from '../library/quizzes';

/** More questions than a quiz can hold become several numbered quizzes. */
export function saveImport(
  store: Store,
  { quiz, shuffle }: { quiz: QuizContent; shuffle: boolean },
): Promise<void> {
  const questions = quiz.questions.map((question) =>
    shuffle ? shuffleOptions(question, Math.random) : question,
  );
  if (questions.length <= MAX_QUESTIONS) return saveQuizzes(store, [{ ...quiz, questions }]);

  const parts = Array.from(
    { length: Math.ceil(questions.length / MAX_QUESTIONS) },
    (_empty, part) => ({
      ...quiz,
      id: store.newId(),
      title: `${shortened(quiz.title)} ${part + 1}`,
      questions: questions.slice(part * MAX_QUESTIONS, (part + 1) * MAX_QUESTIONS),
    }),
  );
  return saveQuizzes(store, parts);
}
