import { sql } from 'drizzle-orm';
import type { Database } from '../database/connect';
import { importedQuestions } from '../tables/imported-questions';
import { ContentError } from './content-error';
import { print, remark } from './terminal';

const MAX_LISTED = 50;

/** Lists imported questions by part of their text, which is how the team learns their ids. */
export async function printMatches(db: Database, text: string): Promise<void> {
  const found = await db
    .select()
    .from(importedQuestions)
    .where(sql`strpos(lower(${importedQuestions.stem}), lower(${text})) > 0`)
    .limit(MAX_LISTED + 1);
  if (found.length === 0) throw new ContentError(`No imported question has "${text}" in it.`);

  for (const { bankId, topicId, stem, options } of found.slice(0, MAX_LISTED)) {
    print(`${bankId}  ${topicId}  ${stem}  (${options.join(' | ')})`);
  }
  if (found.length > MAX_LISTED) remark(`Only ${MAX_LISTED} are listed. Give more of the text.`);
}
