import { markAnswers, type UnmarkedAnswer } from '../results/marking';
import type { PracticeSheet } from '../rows/practice-sheet';
import type { AskedQuestion } from '../rows/question';
import { cardOf } from './flashcards';

type Work = Pick<PracticeSheet, 'bankIds' | 'answers' | 'missed'>;

/** What a practice sheet keeps of answers to the bank's questions: their ids, not their text. */
export function practiceWorkOf(
  answers: readonly UnmarkedAnswer[],
  questions: readonly AskedQuestion[],
): Work {
  const bankIds = questions.flatMap(({ bankId }) => bankId ?? []);
  const work: Work = { bankIds, answers: [], missed: [] };
  for (const { questionId, attempt, ...answer } of markAnswers(answers, questions)) {
    const question = questions.find(({ id }) => id === questionId);
    if (!question?.bankId) throw new Error("Practice is on the bank's questions only.");

    work.answers.push({ ...answer, bankId: question.bankId });
    const card = cardOf(question);
    if (card && !answer.correct) work.missed.push(card);
  }
  return work;
}
