import { randomUUID } from 'node:crypto';
import { and, eq, isNull } from 'drizzle-orm';
import type { Database } from '../database/connect';
import { clips } from '../tables/clips';
import { ContentError } from './content-error';
import { findQuestions } from '../content/find-questions';
import { readKnownTopics } from './known-topics';
import type { OpenFile } from './open-file';
import type { Storage } from './storage';
import { print } from './terminal';

const MAX_CLIP_MEGABYTES = 100;

/** Bytes 4 to 11. QuickTime films, HEIC photos and M4A sound have "ftyp" too, with other brands. */
const MP4_SIGNATURE = /^ftyp(iso[m2-9]|mp4[12]|avc1|dash|M4V |MSNV|XAVC)$/;

export type ClipTarget = { bankId: string } | { topicId: string };

type Clip = typeof clips.$inferSelect;

/** It takes the place of any clip that the question or topic has. */
export async function attachClip(
  { db, files }: Storage,
  file: OpenFile,
  target: ClipTarget,
): Promise<void> {
  if (!MP4_SIGNATURE.test(String.fromCharCode(...file.slice(4, 12)))) {
    throw new ContentError('The file is not an MP4 video.');
  }
  if (file.length > MAX_CLIP_MEGABYTES * 1e6) {
    throw new ContentError(`The clip is over ${MAX_CLIP_MEGABYTES} MB.`);
  }
  const clip = { id: randomUUID(), ...(await placeOf(db, target)) };

  // In this order, a failure can leave a file that no clip names, but never a clip with no file.
  await files.save(clip.id, file.stream());
  for (const { id } of await replaceClip(db, clip)) await files.remove(id);
  print(`Attached to ${clip.bankId ?? clip.topicId}, and served at /clips/${clip.id}`);
}

async function placeOf(db: Database, target: ClipTarget): Promise<Omit<Clip, 'id'>> {
  if ('topicId' in target) {
    const isKnown = (await readKnownTopics(db)).some(({ id }) => id === target.topicId);
    if (!isKnown) throw new ContentError(`No topic has the id "${target.topicId}".`);
    return { ...target, bankId: null };
  }
  const question = (await findQuestions(db, [target.bankId])).get(target.bankId);
  if (!question) throw new ContentError(`No question has the id "${target.bankId}".`);
  return { ...target, topicId: question.topicId };
}

/** Gives the clip that was there before, if any. */
function replaceClip(db: Database, clip: Clip): Promise<Clip[]> {
  const isOnSameQuestion =
    clip.bankId === null ? isNull(clips.bankId) : eq(clips.bankId, clip.bankId);
  return db.transaction(async (transaction) => {
    const replaced = await transaction
      .delete(clips)
      .where(and(eq(clips.topicId, clip.topicId), isOnSameQuestion))
      .returning();
    await transaction.insert(clips).values(clip);
    return replaced;
  });
}
