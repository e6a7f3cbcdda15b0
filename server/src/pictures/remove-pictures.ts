import { DAY } from '@clicker/core/durations';
import { and, eq, lte, not, or, type SQL } from 'drizzle-orm';
import type { Transaction } from '../database/connect';
import { queueFileRemoval } from '../files/remove-files';
import type { Services } from '../services';
import { pictures } from '../tables/pictures';
import { isActivityImage, isAsked, isInQuestion, isOnBoard } from './uses';

/** Long enough for a phone that is seldom online to send the row that names a picture. */
export const KEPT_FOR = 30 * DAY;

/** Frees the quota that replaced and deleted pictures take up. */
export function removeUnusedPictures({ db, clock }: Pick<Services, 'db' | 'clock'>): Promise<void> {
  const now = clock();
  const isDue = lte(pictures.keptUntil, now);
  return db.transaction(async (transaction) => {
    await transaction
      .update(pictures)
      .set({ keptUntil: now + KEPT_FOR })
      .where(and(isDue, or(isInQuestion(), isAsked(), isActivityImage(), isOnBoard())));
    await removePictures(transaction, isDue);
  });
}

/** Those that were asked of a class stay with the school, as the class's work does. */
export function erasePicturesOf(transaction: Transaction, ownerId: string): Promise<void> {
  return removePictures(transaction, and(eq(pictures.ownerId, ownerId), not(isAsked())));
}

async function removePictures(transaction: Transaction, filter: SQL | undefined): Promise<void> {
  const removed = await transaction.delete(pictures).where(filter).returning();
  const fileIds = removed.map(({ fileId }) => fileId);
  if (fileIds.length > 0) await queueFileRemoval(transaction, fileIds);
}
