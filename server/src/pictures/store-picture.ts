import { randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';
import { isJpeg } from '@clicker/core/pictures/jpeg';
import { MAX_PICTURES_PER_TEACHER } from '@clicker/core/pictures/limits';
import { and, eq } from 'drizzle-orm';
import { loadActor } from '../auth/actor';
import { HttpError } from '../http/errors';
import type { Services } from '../services';
import { lockAccounts } from '../sync/locks';
import { pictures } from '../tables/pictures';
import { KEPT_FOR } from './remove-pictures';

const QUOTA_FULL = `A teacher may have at most ${MAX_PICTURES_PER_TEACHER} pictures`;

/** A second upload under one id only replaces a lost file, so a phone can safely repeat one. */
export function storePicture(
  { db, files, clock }: Services,
  ownerId: string,
  id: string,
  bytes: Buffer,
): Promise<void> {
  return db.transaction(async (transaction) => {
    // Two uploads cannot both take the last place, and none can slip in behind an erasure.
    await lockAccounts(transaction, [ownerId]);
    const { role } = await loadActor(transaction, ownerId);
    if (role !== 'teacher') throw new HttpError('forbidden');
    if (!isJpeg(bytes)) throw new HttpError('invalidRequest', 'A picture must be a whole JPEG');

    const isOwn = eq(pictures.ownerId, ownerId);
    const [stored] = await transaction
      .select()
      .from(pictures)
      .where(and(isOwn, eq(pictures.id, id)));
    if (stored) {
      if (!(await files.has(stored.fileId))) await files.save(stored.fileId, Readable.from(bytes));
      return;
    }
    if ((await transaction.$count(pictures, isOwn)) >= MAX_PICTURES_PER_TEACHER) {
      throw new HttpError('tooLarge', QUOTA_FULL);
    }

    const fileId = randomUUID();
    const uploadedAt = clock();
    await transaction
      .insert(pictures)
      .values({ id, ownerId, fileId, uploadedAt, keptUntil: uploadedAt + KEPT_FOR });
    await files.save(fileId, Readable.from(bytes));
  });
}
