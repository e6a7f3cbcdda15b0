import { id } from '@clicker/core/rows/fields';
import { eq } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { fileResponse, sendFile } from '../files/send-file';
import type { Services } from '../services';
import { clips } from '../tables/clips';

const MP4 = 'video/mp4';

/** A clip that replaces another has a new id. A withdrawn one leaves caches within this time. */
const CACHE_FOR_A_DAY = 'public, max-age=86400, immutable';

const schema = {
  summary: 'A video clip, or the range of it that is asked for',
  params: z.object({ id }),
  response: fileResponse(MP4),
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
      return sendFile(reply, file, { 'content-type': MP4, 'cache-control': CACHE_FOR_A_DAY });
    },
  );
}
