import { contentEndpoints } from '@clicker/core/api/content';
import type { BankQuestion } from '@clicker/core/bank/bank-question';
import { and, inArray, ne } from 'drizzle-orm';
import { boardChapters, downloadedQuestions } from '../../store/content-tables';
import { upsert } from '../../store/upsert';
import type { Account } from '../accounts/account';

type Downloader = Pick<Account, 'store' | 'server'>;

export async function downloadChapters(
  { store, server }: Downloader,
  board: string,
): Promise<void> {
  const list = { id: board, ...(await server.call(contentEndpoints.chapters, { board })) };
  await store.editLocally((db) => upsert(db, boardChapters, [list]));
}

/**
 * Gives the number of questions that the server has on these topics. Each page is kept as it
 * comes, and questions that have been withdrawn are removed only after the last.
 */
export async function downloadQuestions(
  { store, server }: Downloader,
  topicIds: string[],
): Promise<number> {
  const downloadId = store.newId();
  let count = 0;
  let after: string | null = null;
  do {
    const page: { questions: BankQuestion[]; next: string | null } = await server.call(
      contentEndpoints.questions,
      { topicIds, after },
    );
    const rows = page.questions.map((question) => {
      const { bankId: id, topicId, language, difficulty } = question;
      return { id, topicId, language, difficulty, downloadId, question };
    });
    await store.write((db) => upsert(db, downloadedQuestions, rows));
    count += rows.length;
    after = page.next;
  } while (after !== null);

  const isWithdrawn = and(
    inArray(downloadedQuestions.topicId, topicIds),
    ne(downloadedQuestions.downloadId, downloadId),
  );
  await store.editLocally((db) => db.delete(downloadedQuestions).where(isWithdrawn));
  return count;
}
