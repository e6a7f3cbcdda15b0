import type { QuizReading } from '@clicker/core/import/quiz-reading';
import type { ShownQuestion } from '@clicker/core/rows/question';
import { type QuestionForm, questionFormOf } from '../editor/question-form';
import { examFormOf, type QuizForm } from '../editor/quiz-form';

/** Questions under review. Drafts are stored in this shape, so only ever add to it. */
export interface Reviewed {
  form: QuizForm;
  /** As they were before the teacher changed any. */
  original: Pick<QuestionForm, 'id' | 'correctIndex' | 'solution'>[];
  skipped: QuizReading['skipped'];
}

/** The title and language are for a reading that has none of its own. */
export function beginReview(
  reading: Omit<QuizReading, 'questions'> & { questions: ShownQuestion[] },
  { title, language, folderId }: Pick<QuizForm, 'title' | 'language' | 'folderId'>,
  newId: () => string,
): Reviewed {
  const questions = reading.questions.map((question) => questionFormOf(newId(), question));
  return {
    form: {
      id: newId(),
      folderId,
      begunFrom: null,
      title: reading.heading?.title ?? title,
      language: reading.questions[0]?.language ?? language,
      exam: examFormOf(reading.heading?.exam ?? null),
      questions,
    },
    original: questions.map(({ id, correctIndex, solution }) => ({ id, correctIndex, solution })),
    skipped: reading.skipped,
  };
}
