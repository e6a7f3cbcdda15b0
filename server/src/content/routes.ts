import { contentEndpoints } from '@clicker/core/api/content';
import { boardKey } from '@clicker/core/import/course';
import { eq, inArray } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import { requireSignIn } from '../auth/require-sign-in';
import { serveSignedIn } from '../http/serve';
import type { Services } from '../services';
import { clips } from '../tables/clips';
import { importedChapters } from '../tables/imported-chapters';
import { readQuestionPage } from './question-page';

export function contentRoutes(server: FastifyInstance, services: Services): void {
  const { db } = services;
  requireSignIn(server, services);

  serveSignedIn(server, services, contentEndpoints.chapters, async ({ body }) => ({
    chapters: await db
      .select()
      .from(importedChapters)
      .where(eq(importedChapters.boardKey, boardKey(body.board)))
      .orderBy(importedChapters.grade, importedChapters.subject, importedChapters.position),
  }));

  serveSignedIn(server, services, contentEndpoints.questions, ({ body }) =>
    readQuestionPage(db, body.topicIds, body.after),
  );

  serveSignedIn(server, services, contentEndpoints.clips, async ({ body }) => ({
    clips: await db.select().from(clips).where(inArray(clips.topicId, body.topicIds)),
  }));
}
