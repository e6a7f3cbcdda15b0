import { randomUUID } from 'node:crypto';
import { id } from '@clicker/core/rows/fields';
import { z } from 'zod';
import type { Transaction } from '../database/connect';
import { queueJob } from '../jobs/queue';
import type { Services } from '../services';

const payloadSchema = z.object({ fileIds: z.array(id) });

/** As a job, so that the files go if the transaction commits, and only then. */
export function queueFileRemoval(transaction: Transaction, fileIds: string[]): Promise<void> {
  return queueJob(transaction, { task: 'removeFiles', key: randomUUID(), payload: { fileIds } });
}

export async function removeFiles({ files }: Services, payload: unknown): Promise<void> {
  for (const fileId of payloadSchema.parse(payload).fileIds) await files.remove(fileId);
}
