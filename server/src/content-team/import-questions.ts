import { type BankRow, duplicateKey, readBankQuestions } from '@clicker/core/import/bank-questions';
import type { RowResult } from '@clicker/core/import/row-problem';
import { topicFinder } from '@clicker/core/import/topic-finder';
import type { FileBytes } from '@clicker/core/spreadsheets/file-bytes';
import type { Database, Transaction } from '../database/connect';
import { digestOf } from '../database/digest';
import { ContentError } from './content-error';
import { readKnownTopics } from './known-topics';
import { describeSkippedRow } from './problem-messages';
import {
  mergeStaged,
  stage,
  type StagedQuestion,
  startStaging,
  unstageDisputed,
} from './staged-questions';
import { formatCount, print, remark } from './terminal';

const BATCH_ROWS = 1000;
const PROGRESS_EVERY_ROWS = 20_000;

/** 96 bits: too many for two questions to get the same by chance. */
const ID_DIGEST_LENGTH = 16;

/** Loads the good rows in one transaction, so an import that is cut short changes nothing. */
export async function importQuestions(db: Database, file: FileBytes): Promise<void> {
  const results = readBankQuestions(file, topicFinder(await readKnownTopics(db)));

  const counts = await db.transaction(async (transaction) => {
    const { read, bad } = await stageAll(transaction, results);
    if (read === 0) throw new ContentError('The file has headings, but no questions.');

    remark(`Read ${formatCount(read)} rows. Saving…`);
    const skipped = bad + (await skipDisputed(transaction));
    const { different, added, updated } = await mergeStaged(transaction);
    const unchanged = different - added - updated;
    return { added, updated, unchanged, repeated: read - skipped - different, skipped };
  });

  const parts = Object.entries(counts).map(
    ([outcome, count]) => `${formatCount(count)} ${outcome}`,
  );
  print(`${parts.join(', ')}.`);
  if (counts.skipped > 0)
    throw new ContentError('Correct the skipped rows, and import the file again.');
}

async function stageAll(
  transaction: Transaction,
  results: Iterable<RowResult<BankRow>>,
): Promise<{ read: number; bad: number }> {
  await startStaging(transaction);
  const batch: StagedQuestion[] = [];
  let read = 0;
  let bad = 0;
  for (const result of results) {
    if ('problem' in result) {
      print(describeSkippedRow(result));
      bad++;
    } else {
      batch.push({ ...result.value, bankId: bankIdOf(result.value), rowNumber: result.rowNumber });
    }
    read++;
    if (read % BATCH_ROWS === 0) await stage(transaction, batch.splice(0));
    if (read % PROGRESS_EVERY_ROWS === 0) remark(`Read ${formatCount(read)} rows…`);
  }
  await stage(transaction, batch);
  return { read, bad };
}

async function skipDisputed(transaction: Transaction): Promise<number> {
  let count = 0;
  for (const rowNumbers of await unstageDisputed(transaction)) {
    for (const rowNumber of rowNumbers) {
      const other = String(rowNumbers.find((number) => number !== rowNumber));
      print(
        `Row ${rowNumber}: The question is also in row ${other}, and its rows disagree on the answer.`,
      );
      count++;
    }
  }
  return count;
}

/** It follows from the question, so a second run finds the first's row. No built-in id has a colon. */
function bankIdOf(question: BankRow): string {
  return `imported:${digestOf(duplicateKey(question)).slice(0, ID_DIGEST_LENGTH)}`;
}
