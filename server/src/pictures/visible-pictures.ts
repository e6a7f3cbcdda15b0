import { and, eq, inArray, or } from 'drizzle-orm';
import type { Database } from '../database/connect';
import { loadReader } from '../sync/reader';
import { pictures } from '../tables/pictures';
import { isAsked } from './uses';

/**
 * A picture is seen by its owner, and by whoever may read an activity in which the owner asked it.
 * Should two of a pupil's teachers have used one id, the pupil sees the earlier upload.
 */
export async function findVisiblePictures(
  db: Database,
  userId: string,
  ids: string[],
): Promise<{ id: string; fileId: string }[]> {
  const reader = await loadReader(db, userId);
  const isVisible = or(eq(pictures.ownerId, userId), isAsked(reader));
  return db
    .selectDistinctOn([pictures.id], { id: pictures.id, fileId: pictures.fileId })
    .from(pictures)
    .where(and(inArray(pictures.id, ids), isVisible))
    .orderBy(pictures.id, pictures.uploadedAt);
}
