import type { AskedQuestion } from '../rows/question';
import { type Answer, IDK } from '../rows/sheet';
import type { AnswerSettings } from '../rows/user';

export type UnmarkedAnswer = Omit<Answer, 'correct' | 'topicId'>;

/** What a pupil can answer to a question: its options' indexes, then IDK when that is on. */
export function choicesOf(
  question: Pick<AskedQuestion, 'options'>,
  settings: Pick<AnswerSettings, 'showIdk'>,
): number[] {
  const indexes = question.options.map((_option, index) => index);
  return settings.showIdk ? [...indexes, IDK] : indexes;
}

/** Null when the question has no key. */
export function isCorrect(choice: number, correctIndex: number | null): boolean | null {
  return correctIndex === null ? null : choice === correctIndex;
}

type Mark = Pick<Answer, 'correct' | 'topicId'>;

/** Fills in what an answer caches about its question. Phone and server both call it. */
export function markAnswer<Given extends Pick<Answer, 'choice'>>(
  answer: Given,
  question: Pick<AskedQuestion, 'correctIndex' | 'topicId'> | undefined,
): Given & Mark {
  return {
    ...answer,
    correct: isCorrect(answer.choice, question?.correctIndex ?? null),
    topicId: question?.topicId ?? null,
  };
}

export function markAnswers(
  answers: readonly UnmarkedAnswer[],
  questions: readonly AskedQuestion[],
): Answer[] {
  const questionsById = new Map(questions.map((question) => [question.id, question]));
  return answers.map((answer) => markAnswer(answer, questionsById.get(answer.questionId)));
}
