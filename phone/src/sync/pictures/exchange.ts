import { MAX_PICTURES_PER_LOOKUP } from '@clicker/core/pictures/limits';
import { fromByteArray, toByteArray } from 'base64-js';
import { hasProblem } from '../../api/api-error';
import { insertPicture, readPictureBase64 } from '../../store/pictures';
import { inPages } from '../../store/upsert';
import type { Transfer } from '../transfer';
import { findMissingPictures, findPicturesToOffer, markPictures } from './queue';

interface PictureTransfer extends Pick<Transfer, 'store' | 'server' | 'onProgress'> {
  /** Resolves once no account on this phone is syncing rows. */
  giveWay: () => Promise<void>;
}

/** Asks first, because after a lost reply or a restore the server has most of them already. */
export async function uploadPictures(transfer: PictureTransfer): Promise<void> {
  const { store, server, giveWay, onProgress } = transfer;
  const offered = await store.read((db) => findPicturesToOffer(db, store.userId, store.now()));

  for (const ids of inPages(offered, MAX_PICTURES_PER_LOOKUP)) {
    const stored = await server.lookUpPictures(ids);
    const unsent = ids.filter((id) => !stored.includes(id));
    await store.write(async (db) => {
      await markPictures(db, stored, { onServer: 'yes' });
      await markPictures(db, unsent, { onServer: 'no' });
    });
    await onProgress();

    for (const id of unsent) {
      await giveWay();
      await uploadPicture(transfer, id);
      await onProgress();
    }
  }
}

/** However many pictures have not reached the server yet, each page of them costs one request. */
export async function downloadPictures(transfer: PictureTransfer): Promise<void> {
  const { store, server, giveWay, onProgress } = transfer;

  for (const ids of inPages(await store.read(findMissingPictures), MAX_PICTURES_PER_LOOKUP)) {
    for (const id of await server.lookUpPictures(ids)) {
      await giveWay();
      await downloadPicture(transfer, id);
      await onProgress();
    }
  }
}

async function uploadPicture({ store, server }: PictureTransfer, id: string): Promise<void> {
  const base64 = await store.read((db) => readPictureBase64(db, id));
  if (base64 === null) throw new Error('A picture has lost its bytes.');

  try {
    await server.uploadPicture(id, toByteArray(base64));
    await store.write((db) => markPictures(db, [id], { onServer: 'yes' }));
  } catch (error) {
    if (!hasProblem(error, 'tooLarge') && !hasProblem(error, 'invalidRequest')) throw error;
    await store.write((db) => markPictures(db, [id], { refusedAt: store.now() }));
  }
}

async function downloadPicture({ store, server }: PictureTransfer, id: string): Promise<void> {
  try {
    const base64 = fromByteArray(await server.downloadPicture(id));
    await store.write((db) => insertPicture(db, { id, base64, onServer: 'yes' }));
  } catch (error) {
    // One that has gone since the look-up must not hold up the others.
    if (!hasProblem(error, 'notFound')) throw error;
  }
}
