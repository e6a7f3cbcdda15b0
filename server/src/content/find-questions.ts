import type { BankQuestion } from '@clicker/core/bank/bank-question';
import { sql } from 'drizzle-orm';
import type { Database } from '../database/connect';
import { asBankQuestion, importedQuestions } from '../tables/imported-questions';

/** Those that the bank has, built in or imported, by their ids. */
export async function findQuestions(
  db: Database,
  bankIds: string[],
): Promise<Map<string, BankQuestion>> {
  // The bank takes about 55 MB, which a process needs only once it has practice to mark.
  const { builtInQuestion } = await import('@clicker/content/bank');
  const imported = await db
    .select()
    .from(importedQuestions)
    .where(sql`${importedQuestions.bankId} = ANY(${sql.param(bankIds)})`);
  const builtIn = bankIds.flatMap((bankId) => builtInQuestion(bankId) ?? []);
  return new Map(
    [...builtIn, ...imported.map(asBankQuestion)].map((question) => [question.bankId, question]),
  );
}
