import { detailsInAppData, headingInAppData } from '../export/app-data';
import { textOfExportedCell } from '../export/exported-cell';
import { name } from '../rows/fields';
import type { QuestionDetails } from '../rows/question-details';
import type { Header } from '../spreadsheets/header';
import type { Table, TableRow } from '../spreadsheets/read-table';
import { isSeveralLabels } from './alphabets';
import { keyOf, optionsWithText } from './answer-key';
import { difficultyOf, flashcardOf, languageOf, solutionOf } from './detail-cells';
import { type Outcome, outcomeOf, quizReadingOf, skipped } from './outcome';
import { OPTION_COLUMNS } from './question-columns';
import { type Layout, layoutOf, type QuizCells, type QuizColumn } from './quiz-columns';
import type { Place, QuizReading, SkipReason } from './quiz-reading';
import { checked, unlessBad } from './row-problem';
import { youtubeIdOf } from './youtube';

/** Quizizz's template explains its columns in the row under the header. */
const INSTRUCTION = /^text\sof\sthe\squestion\b/i;

/** Blooket marks a typed answer with this, in a column that has no heading. */
const TYPING = /^typing$/i;

const OTHER_TYPES: [RegExp, SkipReason][] = [
  [/^(fill|short|typ(e|ing))/i, 'typedAnswer'],
  [/^(open|essay|long)/i, 'essay'],
  [/^(poll|survey)/i, 'poll'],
  [/^match/i, 'matching'],
  [/^(draw|reorder|slide|word.?cloud)/i, 'otherKind'],
];

export function readQuizTable({ header, rows }: Table<QuizColumn>): QuizReading {
  const layout = layoutOf(header);
  const meant = [...rows].filter(
    (row) => isMeantAsQuestion(row, layout) && !repeatsHeader(row.cells, header),
  );
  return {
    ...quizReadingOf(meant.map((row) => readRow(row, layout))),
    heading: headingInAppData(meant[0]?.cells['App data'] ?? ''),
  };
}

/** A template comes with rows that have only a number, a type or a time limit. */
function isMeantAsQuestion({ cells, spoiltCells }: TableRow<QuizColumn>, layout: Layout): boolean {
  if (cells.Question !== undefined) return layout.isOurExport || !INSTRUCTION.test(cells.Question);
  return spoiltCells.length > 0 || OPTION_COLUMNS.some((column) => column in cells);
}

function repeatsHeader(cells: QuizCells, { found }: Header<QuizColumn>): boolean {
  return found.every(
    ({ title, heading }) =>
      cells[title]?.toLowerCase().replace(/[^\p{L}\p{M}\p{N}]/gu, '') === heading,
  );
}

function readRow(row: TableRow<QuizColumn>, layout: Layout): Outcome {
  const place: Place = { unit: 'row', number: row.number };
  const cells = layout.isOurExport ? asBeforeExport(row.cells) : row.cells;
  const { Question: stem = '', Answer: answer = '' } = cells;
  const slots = OPTION_COLUMNS.map((column) => cells[column] ?? '');

  const reason = otherTypeOf(row) ?? damageTo(row);
  if (reason) return skipped(place, reason, stem);
  if (namesSeveral(answer, slots, layout)) return skipped(place, 'severalCorrect', stem);

  const content = {
    stem,
    options: filled(slots),
    correctIndex: correctIndexOf(answer, slots, layout),
  };
  return outcomeOf({
    place,
    ...content,
    ...detailsOf(cells),
    ...detailsInAppData(cells['App data'], content),
  });
}

function asBeforeExport(cells: QuizCells): QuizCells {
  return Object.fromEntries(
    Object.entries(cells).map(([column, cell]) => [column, textOfExportedCell(cell)]),
  );
}

function otherTypeOf({ cells, cellsPastHeader }: TableRow<QuizColumn>): SkipReason | undefined {
  if (cellsPastHeader.some((cell) => typeof cell === 'string' && TYPING.test(cell)))
    return 'typedAnswer';
  return OTHER_TYPES.find(([type]) => type.test(cells['Question type'] ?? ''))?.[1];
}

function damageTo({ spoiltCells, cellsPastHeader }: TableRow<QuizColumn>): SkipReason | undefined {
  if (cellsPastHeader.length > 0) return 'widerThanHeader';
  return spoiltCells.find(({ column }) => column !== 'Time limit')?.spoilt;
}

function namesSeveral(answer: string, slots: string[], { isKeyAPosition }: Layout): boolean {
  return isSeveralLabels(answer) && (isKeyAPosition || optionsWithText(answer, slots).length === 0);
}

/** The answer names a column. Empty columns before it close up, and the key moves with its option. */
function correctIndexOf(answer: string, slots: string[], layout: Layout): number | null {
  if (answer === '') return null;
  const slot =
    layout.isKeyAPosition && /^\d(\.0+)?$/.test(answer)
      ? Number(answer) - 1
      : unlessBad(() => keyOf(answer, slots.slice(0, slots.findLastIndex(Boolean) + 1), layout));
  return slot !== null && slots[slot] ? filled(slots.slice(0, slot)).length : null;
}

function filled(slots: string[]): string[] {
  return slots.filter((text) => text !== '');
}

/** A detail that cannot be read is left empty, since the question is of use without it. */
function detailsOf(cells: QuizCells): Partial<QuestionDetails> {
  function detail<Value>(column: QuizColumn, read: (text: string) => Value): Value | null {
    const text = cells[column];
    return text === undefined ? null : unlessBad(() => read(text));
  }

  return {
    chapterName: detail('Chapter', (text) => checked('Chapter', name, text)),
    topicName: detail('Topic', (text) => checked('Topic', name, text)),
    difficulty: detail('Difficulty', difficultyOf),
    language: detail('Language', languageOf),
    solution: detail('Solution', solutionOf) ?? [],
    flashcard: detail('Flashcard front', (front) => flashcardOf(front, cells['Flashcard back'])),
    youtubeId: detail('Video link', youtubeIdOf),
  };
}
