import type { ErrorReply } from '@clicker/core/api/errors';
import { id } from '@clicker/core/rows/fields';
import { eq } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { HttpError } from '../http/errors';
import type { Services } from '../services';
import { clips } from '../tables/clips';

const MP4 = 'video/mp4';

/** A clip that replaces another has a new id. A withdrawn one leaves caches within this time. */
const CACHE_FOR_A_DAY = 'public, max-age=86400, immutable';

const UNMET_REQUEST: ErrorReply = {
  code: 'invalidRequest',
  message: "The clip does not meet the request's range or condition",
};

const schema = {
  summary: 'A video clip, or the range of it that is asked for',
  params: z.object({ id }),
  response: { 200: { content: { [MP4]: { schema: z.file() } } } },
};

/**
 * It takes no token, since a video player would go on using one that has expired. A clip holds
 * nothing personal, and only those who are signed in are told its random id.
 */
export function clipRoute(server: FastifyInstance, { db, files }: Services): void {
  server.get<{ Params: z.infer<typeof schema.params> }>(
    '/clips/:id',
    { schema },
    async ({ params, raw }, reply) => {
      const isClip = (await db.$count(clips, eq(clips.id, params.id))) > 0;
      const file = isClip ? await files.serve(params.id, raw) : null;
      if (!file) throw new HttpError('notFound');

      reply.status(file.statusCode).headers(file.headers);
      if (file.statusCode >= 400) return reply.type('application/json').send(UNMET_REQUEST);
      return reply.type(MP4).header('cache-control', CACHE_FOR_A_DAY).send(file.stream);
    },
  );
}
