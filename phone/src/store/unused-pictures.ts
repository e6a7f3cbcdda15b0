import { DAY } from '@clicker/core/durations';
import { and, inArray, isNotNull, isNull, lte, not, sql } from 'drizzle-orm';
import { quizDrafts } from './draft-tables';
import { livePlans, unfinishedQuizzes } from './live-tables';
import { pictureBytes, pictures, pictureUses } from './picture-tables';
import type { Database } from './store';

/** Spares a picture that was just picked, and one whose removal the user may yet undo. */
const KEEP_UNUSED_MS = 7 * DAY;

/** Notes which pictures nothing names, and removes those for which that has been so for a week. */
export async function removeUnusedPictures(db: Database, now: number): Promise<void> {
  const inRows = db.select({ id: pictureUses.pictureId }).from(pictureUses);
  const inProgress = await findPicturesOfWorkInProgress(db);
  const isUsed = sql`(${inArray(pictures.id, inRows)} OR ${inArray(pictures.id, inProgress)})`;

  await db
    .update(pictures)
    .set({ unusedSince: null })
    .where(and(isUsed, isNotNull(pictures.unusedSince)));
  await db
    .update(pictures)
    .set({ unusedSince: now })
    .where(and(not(isUsed), isNull(pictures.unusedSince)));

  const isExpired = lte(pictures.unusedSince, now - KEEP_UNUSED_MS);
  const expired = db.select({ id: pictures.id }).from(pictures).where(isExpired);
  await db.delete(pictureBytes).where(inArray(pictureBytes.id, expired));
  await db.delete(pictures).where(isExpired);
}

async function findPicturesOfWorkInProgress(db: Database): Promise<string[]> {
  const drafts = await db.select({ pictureIds: quizDrafts.pictureIds }).from(quizDrafts);
  const live = await db.select().from(livePlans);
  const unfinished = await db.select().from(unfinishedQuizzes);

  const questions = [
    ...live.flatMap(({ plan }) => [...plan.session.questions, ...plan.upcoming]),
    ...unfinished.flatMap((quiz) => quiz.questions),
  ];
  return [
    ...drafts.flatMap(({ pictureIds }) => pictureIds),
    ...questions.flatMap(({ pictureId }) => pictureId ?? []),
  ];
}
