import { DAY } from '@clicker/core/durations';
import {
  and,
  eq,
  inArray,
  isNotNull,
  isNull,
  ne,
  notInArray,
  or,
  type SQL,
  sql,
} from 'drizzle-orm';
import { pictures, pictureUses } from '../../store/picture-tables';
import type { Database } from '../../store/store';

/** A full quota frees up only slowly, and each attempt costs a whole upload. */
const RETRY_REFUSED_AFTER_MS = DAY;

/** A refused picture still counts, since this phone has the only copy. */
export function countWaitingPictures(db: Database): Promise<number> {
  return db.$count(pictures, isWaiting(db));
}

export function countRefusedPictures(db: Database): Promise<number> {
  return db.$count(pictures, and(isWaiting(db), isNotNull(pictures.refusedAt)));
}

function isWaiting(db: Database): SQL | undefined {
  const used = db.select({ id: pictureUses.pictureId }).from(pictureUses);
  return and(eq(pictures.onServer, 'no'), inArray(pictures.id, used));
}

/** The pictures in the user's own rows that the server may lack. */
export async function findPicturesToOffer(
  db: Database,
  userId: string,
  now: number,
): Promise<string[]> {
  const own = db
    .select({ id: pictureUses.pictureId })
    .from(pictureUses)
    .where(eq(pictureUses.ownerId, userId));
  // In either direction, since the clock may have been set back.
  const isDue = or(
    isNull(pictures.refusedAt),
    sql`abs(${now} - ${pictures.refusedAt}) >= ${RETRY_REFUSED_AFTER_MS}`,
  );
  const found = await db
    .select({ id: pictures.id })
    .from(pictures)
    .where(and(ne(pictures.onServer, 'yes'), inArray(pictures.id, own), isDue));
  return found.map(({ id }) => id);
}

/** The pictures that rows name and this phone lacks. */
export async function findMissingPictures(db: Database): Promise<string[]> {
  const found = await db
    .selectDistinct({ id: pictureUses.pictureId })
    .from(pictureUses)
    .where(notInArray(pictureUses.pictureId, db.select({ id: pictures.id }).from(pictures)));
  return found.map(({ id }) => id);
}

export async function markPictures(
  db: Database,
  ids: string[],
  marks: Partial<Pick<typeof pictures.$inferSelect, 'onServer' | 'refusedAt'>>,
): Promise<void> {
  await db.update(pictures).set(marks).where(inArray(pictures.id, ids));
}
