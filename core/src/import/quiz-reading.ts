import type { QuestionDetails } from '../rows/question-details';
import type { QuizHeading } from '../rows/quiz';

/** Where a question starts: a line of text or a row of a spreadsheet, counted from 1. */
export interface Place {
  unit: 'line' | 'row';
  number: number;
}

export type ImportedQuestion = {
  place: Place;
  stem: string;
  options: string[];
  /** Null where the key is missing or unclear, which leaves a draft for the teacher to finish. */
  correctIndex: number | null;
} & Partial<QuestionDetails>;

/** Whoever shows these has the words, so that the app can translate them. */
export const SKIP_REASONS = [
  'tooFewOptions',
  'tooManyOptions',
  'severalCorrect',
  // Kinds of question that a quiz for clickers cannot hold.
  'typedAnswer',
  'numerical',
  'matching',
  'essay',
  'poll',
  'otherKind',
  // Options, an answer or other text that belongs to no question.
  'noQuestion',
  'tooLong',
  // Broken GIFT, option labels out of order, or characters that cannot be stored.
  'unreadable',
  // A cell that a spreadsheet turned into a date, or whose formula has no value.
  'date',
  'formula',
  // More cells than headings, as after a comma that is not in quotes.
  'widerThanHeader',
] as const;

export type SkipReason = (typeof SKIP_REASONS)[number];

export interface Skipped {
  place: Place;
  reason: SkipReason;
  /** The start of it, for the teacher to know it by. May be empty. */
  text: string;
}

/** Both lists are in the order of their places. */
export interface QuizReading {
  questions: ImportedQuestion[];
  skipped: Skipped[];
  /** Only a file that the app exported has this. */
  heading?: QuizHeading;
}
