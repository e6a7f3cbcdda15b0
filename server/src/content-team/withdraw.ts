import { eq } from 'drizzle-orm';
import { clips } from '../tables/clips';
import { importedQuestions } from '../tables/imported-questions';
import { ContentError } from './content-error';
import type { Storage } from './storage';
import { print } from './terminal';

/** Removes an imported question, with its clip. */
export async function withdraw({ db, files }: Storage, bankId: string): Promise<void> {
  const removed = await db.transaction(async (transaction) => {
    const [question] = await transaction
      .delete(importedQuestions)
      .where(eq(importedQuestions.bankId, bankId))
      .returning();
    if (!question) throw new ContentError(`No imported question has the id "${bankId}".`);
    const [clip] = await transaction.delete(clips).where(eq(clips.bankId, bankId)).returning();
    return { question, clip };
  });

  if (removed.clip) await files.remove(removed.clip.id);
  print(`Withdrawn: ${removed.question.stem}`);
}
