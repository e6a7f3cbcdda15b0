import { and, eq, isNull, type SQL, sql } from 'drizzle-orm';
import { pictures } from '../tables/pictures';
import { questions } from '../tables/questions';
import { pictureIdsIn, sessions } from '../tables/sessions';

// Conditions on a row of `pictures`. Only its owner's rows count, since anyone can name any id.

export function isInQuestion(): SQL {
  const namesIt = and(
    eq(questions.pictureId, pictures.id),
    eq(questions.ownerId, pictures.ownerId),
    isNull(questions.deletedAt),
  );
  return sql`EXISTS (SELECT FROM ${questions} WHERE ${namesIt})`;
}

export function isInSession(sessionFilter?: SQL): SQL {
  const askedIt = and(
    sql`${pictureIdsIn(sessions.questions)} ? ${pictures.id}::text`,
    eq(sessions.teacherId, pictures.ownerId),
    isNull(sessions.deletedAt),
    sessionFilter,
  );
  return sql`EXISTS (SELECT FROM ${sessions} WHERE ${askedIt})`;
}
