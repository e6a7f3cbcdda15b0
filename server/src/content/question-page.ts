import type { BankQuestion } from '@clicker/core/bank/bank-question';
import { bankId } from '@clicker/core/rows/question-details';
import { inArray, sql } from 'drizzle-orm';
import type { Database } from '../database/connect';
import { HttpError } from '../http/errors';
import { asBankQuestion, importedQuestions } from '../tables/imported-questions';

/** Even if gzip saved nothing, 50 kbit/s would carry this in 6.4 of the phone's 10 seconds. */
const MAX_PAGE_BYTES = 40_000;
const MAX_PAGE_QUESTIONS = 100;

export interface QuestionPage {
  questions: BankQuestion[];
  next: string | null;
}

/** The questions on these topics whose ids come next. */
export async function readQuestionPage(
  db: Database,
  topicIds: string[],
  after: string | null,
): Promise<QuestionPage> {
  if (!bankId.nullable().safeParse(after).success) throw new HttpError('invalidRequest');

  // One short walk of the index for each topic, so a page costs the same in a bank of any size.
  const limit = MAX_PAGE_QUESTIONS + 1;
  const nextIds = sql`(
    SELECT bank_id
    FROM unnest(${sql.param([...new Set(topicIds)])}::text[]) AS topics (id), LATERAL (
      SELECT bank_id FROM ${importedQuestions}
      WHERE topic_id = topics.id AND bank_id > ${after ?? ''}
      ORDER BY bank_id LIMIT ${limit}
    ) AS of_topic
    ORDER BY bank_id LIMIT ${limit}
  )`;
  const rows = await db
    .select()
    .from(importedQuestions)
    .where(inArray(importedQuestions.bankId, nextIds))
    .orderBy(importedQuestions.bankId);

  const questions = thoseThatFit(rows.slice(0, MAX_PAGE_QUESTIONS).map(asBankQuestion));
  const last = questions.at(-1);
  return { questions, next: last && questions.length < rows.length ? last.bankId : null };
}

/** The first is always among them, or a very long question would end the download. */
function thoseThatFit(questions: BankQuestion[]): BankQuestion[] {
  let bytes = 0;
  return questions.filter((question, index) => {
    bytes += Buffer.byteLength(JSON.stringify(question));
    return index === 0 || bytes <= MAX_PAGE_BYTES;
  });
}
