import { type AccountDetails, exportEndpoint } from '@clicker/core/api/account';
import { gt } from 'drizzle-orm';
import type { Api } from '../../api/api';
import { hasProblem } from '../../api/api-error';
import type { Sharing } from '../../device/device';
import { aiJobs } from '../../store/ai-tables';
import { formDrafts, quizDrafts } from '../../store/draft-tables';
import { attempts, inbox } from '../../store/homework-tables';
import { unfinishedQuizzes } from '../../store/live-tables';
import { pictureBytes } from '../../store/picture-tables';
import type { Store } from '../../store/store';
import { syncedTables } from '../../store/synced-tables';
import { findMissingPictures } from '../../sync/pictures/queue';
import type { Account } from '../accounts/account';

const EXPORTED = {
  ...syncedTables,
  quizDrafts,
  formDrafts,
  unfinishedQuizzes,
  attempts,
  inbox,
  aiJobs,
  pictures: pictureBytes,
};

/** Years of sheets and pictures would not fit in a phone's memory as one string. */
const ROWS_PER_PAGE = 50;

interface Exporter {
  api: Api;
  sharing: Sharing;
  account: Account;
}

/** Shares one JSON file: the account's details, and every row that it holds, uploaded or not. */
export async function exportAccount(
  { api, sharing, account }: Exporter,
  password: string,
): Promise<void> {
  const details = await detailsBehind(password, api, account.id);
  await account.syncer.syncWithPictures();
  const missingPictures = await account.store.read(findMissingPictures);

  await sharing.shareFile('classroom-clicker-quiz.json', async (append) => {
    append(`{"account":${JSON.stringify(details)}`);
    for (const [tableName, table] of Object.entries(EXPORTED)) {
      append(`,\n"${tableName}":[`);
      await appendRows(account.store, table, append);
      append('\n]');
    }
    append(`,\n"missingPictures":${JSON.stringify(missingPictures)}}\n`);
  });
}

/** Null when a restore has lost the account. No password is left to check, and the work is only here. */
async function detailsBehind(
  password: string,
  api: Api,
  userId: string,
): Promise<AccountDetails | null> {
  try {
    return await api.call(exportEndpoint, { userId, password });
  } catch (error) {
    if (hasProblem(error, 'accountGone')) return null;
    throw error;
  }
}

async function appendRows(
  store: Store,
  table: (typeof EXPORTED)[keyof typeof EXPORTED],
  append: (text: string) => void,
): Promise<void> {
  let lastId = '';
  for (;;) {
    const rows = await store.read((db) =>
      db.select().from(table).where(gt(table.id, lastId)).orderBy(table.id).limit(ROWS_PER_PAGE),
    );
    const last = rows.at(-1);
    if (!last) return;
    if (lastId !== '') append(',');
    append(rows.map((row) => `\n${JSON.stringify(row)}`).join(','));
    lastId = last.id;
  }
}
