import { and, eq, isNull, or, type SQL, sql } from 'drizzle-orm';
import { type Reader, readFilter } from '../sync/reader';
import { activityImages } from '../tables/activity-images';
import { assignmentRules, assignments } from '../tables/assignments';
import { noteShapes } from '../tables/notes';
import { pictures } from '../tables/pictures';
import { questions } from '../tables/questions';
import { pictureIdsIn, sessionRules, sessions } from '../tables/sessions';

// Conditions on a row of `pictures`. Only its owner's rows count, since anyone can name any id.

export function isInQuestion(): SQL {
  const namesIt = and(
    eq(questions.pictureId, pictures.id),
    eq(questions.ownerId, pictures.ownerId),
    isNull(questions.deletedAt),
  );
  return sql`EXISTS (SELECT FROM ${questions} WHERE ${namesIt})`;
}

export function isActivityImage(): SQL {
  const namesIt = and(
    eq(activityImages.id, pictures.ownerId),
    eq(activityImages.pictureId, pictures.id),
  );
  return sql`EXISTS (SELECT FROM ${activityImages} WHERE ${namesIt})`;
}

/** On any of its owner's boards, or on that of one note. */
export function isOnBoard(noteId?: string): SQL {
  const namesIt = and(
    noteId ? eq(noteShapes.noteId, noteId) : undefined,
    eq(noteShapes.ownerId, pictures.ownerId),
    sql`${noteShapes.shape} ->> 'pictureId' = ${pictures.id}::text`,
  );
  return sql`EXISTS (SELECT FROM ${noteShapes} WHERE ${namesIt})`;
}

/** In a session or an assignment. With a reader, only those that they may read count. */
export function isAsked(reader?: Reader): SQL {
  return sql`${or(
    isAskedIn(sessions, reader && readFilter(sessionRules.readBy, reader)),
    isAskedIn(assignments, reader && readFilter(assignmentRules.readBy, reader)),
  )}`;
}

function isAskedIn(activities: typeof sessions | typeof assignments, filter?: SQL): SQL {
  const askedIt = and(
    sql`${pictureIdsIn(activities.questions)} ? ${pictures.id}::text`,
    eq(activities.teacherId, pictures.ownerId),
    isNull(activities.deletedAt),
    filter,
  );
  return sql`EXISTS (SELECT FROM ${activities} WHERE ${askedIt})`;
}
