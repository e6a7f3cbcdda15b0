import type { ImportedQuestion, Place, SkipReason } from '@clicker/core/import/quiz-reading';
import { MAX_IMPORT_BYTES, readQuizFile } from '@clicker/core/import/read-quiz';
import { MAX_OPTIONS, MIN_OPTIONS } from '@clicker/core/rows/question';
import type { FileBytes } from '@clicker/core/spreadsheets/file-bytes';
import { ContentError } from './content-error';
import { formatCount, print } from './terminal';

const REASONS: Record<SkipReason | 'noKey', string> = {
  noKey: 'no key',
  tooFewOptions: `under ${MIN_OPTIONS} options`,
  tooManyOptions: `more than ${MAX_OPTIONS} options`,
  severalCorrect: 'several correct answers',
  typedAnswer: 'short answer, to be typed',
  numerical: 'numerical answer',
  matching: 'matching question',
  essay: 'essay question',
  poll: 'poll',
  otherKind: 'not a multiple-choice question',
  noQuestion: 'stray text that belongs to no question',
  tooLong: 'question or option too long',
  unreadable: 'broken braces, labels or characters',
  date: 'a cell was turned into a date',
  formula: 'a spreadsheet formula with no result',
  widerThanHeader: 'more cells than headings',
};

/** Prints what the app would read in a teacher's file. A draft with no key counts as skipped. */
export function checkFile(file: FileBytes, asJson: boolean): void {
  if (file.length > MAX_IMPORT_BYTES) {
    throw new ContentError(
      `The file is too large. The app reads up to ${MAX_IMPORT_BYTES / 1e6} MB.`,
    );
  }
  const reading = readQuizFile(file.slice(0, file.length));
  const complete = reading.questions.filter(({ correctIndex }) => correctIndex !== null);
  const drafts = reading.questions
    .filter(({ correctIndex }) => correctIndex === null)
    .map(({ place }) => ({ place, reason: 'noKey' as const }));
  const skipped = [...reading.skipped, ...drafts]
    .sort((a, b) => a.place.number - b.place.number)
    .map(({ place, reason }) => ({ place: describePlace(place), reason: REASONS[reason] }));

  if (asJson) {
    const questions = complete.map(({ stem, options, correctIndex }) => ({
      stem,
      options,
      correctIndex,
    }));
    print(JSON.stringify({ questions, skipped }));
    return;
  }
  complete.forEach(printQuestion);
  for (const { place, reason } of skipped) print(`Skipped ${place}: ${reason}`);
  const found = complete.length === 0 ? 'No questions' : `${formatCount(complete.length)} complete`;
  print(`${found}, ${formatCount(skipped.length)} skipped.`);
}

function printQuestion({ place, stem, options, correctIndex }: ImportedQuestion): void {
  const marked = options.map((text, index) => `  ${index === correctIndex ? '✓' : '-'} ${text}`);
  for (const text of [`${describePlace(place)}: ${stem}`, ...marked])
    print(text.replaceAll('\n', ' '));
}

function describePlace({ unit, number }: Place): string {
  return `${unit} ${number}`;
}
