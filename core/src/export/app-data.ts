import { z } from 'zod';
import type { Question, ShownQuestion } from '../rows/question';
import { type QuestionDetails, questionDetailsSchema } from '../rows/question-details';
import { type QuizHeading, quizHeadingSchema } from '../rows/quiz';

type Content = Pick<ShownQuestion, 'stem' | 'options' | 'correctIndex'>;

const appDataSchema = questionDetailsSchema
  .pick({ topicId: true, figure: true, bankId: true, mistakes: true })
  .extend({ writtenFor: z.string(), heading: quizHeadingSchema })
  .partial();

type AppData = z.infer<typeof appDataSchema>;

/** The details that nobody would type, as JSON for one cell. Empty for a question that has none. */
export function appDataOf(question: Question, heading: QuizHeading | null): string {
  const { topicId, figure, bankId, mistakes } = question;
  const isFromBank = bankId !== null || mistakes.length > 0;
  const data: AppData = {
    ...(heading && { heading }),
    ...(topicId !== null && { topicId }),
    ...(figure !== null && { figure }),
    ...(isFromBank && { bankId, mistakes, writtenFor: summaryOf(question) }),
  };
  return Object.keys(data).length > 0 ? JSON.stringify(data) : '';
}

/** A row that was edited in a spreadsheet is no longer the bank's question, nor are its mistakes. */
export function detailsInAppData(
  cell: string | undefined,
  content: Content,
): Partial<QuestionDetails> {
  if (cell === undefined) return {};
  const { writtenFor, heading, ...details } = parse(cell);
  return writtenFor === summaryOf(content) ? details : { ...details, bankId: null, mistakes: [] };
}

export function headingInAppData(cell: string): QuizHeading | undefined {
  return parse(cell).heading;
}

function summaryOf({ stem, options, correctIndex }: Content): string {
  return [stem, ...options, correctIndex].join('|');
}

function parse(cell: string): AppData {
  try {
    return appDataSchema.parse(JSON.parse(cell));
  } catch {
    // Someone typed in the cell. The question is of use without it.
    return {};
  }
}
