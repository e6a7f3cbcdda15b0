import { optionsWithText } from '../import/answer-key';
import { solutionText } from '../import/detail-cells';
import type { QuizColumn } from '../import/quiz-columns';
import { youtubeLink } from '../import/youtube';
import { buttonOf } from '../live/choice';
import type { Question } from '../rows/question';
import type { QuizHeading } from '../rows/quiz';
import { appDataOf } from './app-data';
import { csvOf } from './csv';

/** Only the first row is given the heading. */
type CellOf = (question: Question, heading: QuizHeading | null) => string | null | undefined;

const COLUMNS: [QuizColumn, CellOf][] = [
  ['Question', ({ stem }) => stem],
  ['Option A', ({ options }) => options[0]],
  ['Option B', ({ options }) => options[1]],
  ['Option C', ({ options }) => options[2]],
  ['Option D', ({ options }) => options[3]],
  ['Answer', answerOf],
  ['Chapter', ({ chapterName }) => chapterName],
  ['Topic', ({ topicName }) => topicName],
  ['Difficulty', ({ difficulty }) => difficulty],
  ['Language', ({ language }) => language],
  ['Solution', ({ solution }) => solutionText(solution)],
  ['Flashcard front', ({ flashcard }) => flashcard?.front],
  ['Flashcard back', ({ flashcard }) => flashcard?.back],
  ['Video link', ({ youtubeId }) => youtubeId && youtubeLink(youtubeId)],
  ['App data', appDataOf],
];

/** A file that imports back as the same quiz, but for its pictures, which CSV cannot hold. */
export function quizCsv({ title, exam }: QuizHeading, questions: Question[]): string {
  const header = COLUMNS.map(([title]) => title);
  const rows = questions.map((question, index) =>
    COLUMNS.map(([, textOf]) => textOf(question, index === 0 ? { title, exam } : null) ?? ''),
  );
  return csvOf([header, ...rows]);
}

/** The key's letter, written in a way that is not also the text of one of the three other options. */
function answerOf({ options, correctIndex }: Question): string | undefined {
  const letter = buttonOf(correctIndex);
  return [letter, `Option ${letter}`, `(${letter})`, `${letter})`].find((answer) =>
    optionsWithText(answer, options).every((index) => index === correctIndex),
  );
}
