import { nothing } from '@clicker/core/api/endpoint';
import { lookUpPicturesEndpoint } from '@clicker/core/api/pictures';
import { PICTURE_TYPE } from '@clicker/core/pictures/jpeg';
import { MAX_PICTURE_BYTES } from '@clicker/core/pictures/limits';
import { id } from '@clicker/core/rows/fields';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { requireSignIn } from '../auth/require-sign-in';
import { fileResponse, sendFile } from '../files/send-file';
import { serveSignedIn } from '../http/serve';
import type { Services } from '../services';
import { storePicture } from './store-picture';
import { findVisiblePictures } from './visible-pictures';

const paramsSchema = z.object({ id });

type Params = z.infer<typeof paramsSchema>;

const uploadSchema = {
  summary: `Upload a picture for one's own questions, of at most ${MAX_PICTURE_BYTES} bytes`,
  params: paramsSchema,
  consumes: [PICTURE_TYPE],
  body: z.instanceof(Buffer).meta({ type: 'string', format: 'binary' }),
  response: { 200: nothing },
};

const downloadSchema = {
  summary: "A picture of one's own, or from a session that one may read",
  params: paramsSchema,
  response: fileResponse(PICTURE_TYPE),
};

export function pictureRoutes(server: FastifyInstance, services: Services): void {
  const { db, files } = services;
  requireSignIn(server, services);
  server.addContentTypeParser(PICTURE_TYPE, { parseAs: 'buffer' }, (_request, body, done) => {
    done(null, body);
  });

  serveSignedIn(server, services, lookUpPicturesEndpoint, async ({ actor, body }) => {
    const visible = await findVisiblePictures(db, actor.id, body.ids);
    // One whose file has been lost is left out, so that its owner's phone sends it again.
    const ids: string[] = [];
    for (const picture of visible) if (await files.has(picture.fileId)) ids.push(picture.id);
    return { ids };
  });

  server.post<{ Params: Params; Body: Buffer }>(
    '/pictures/:id',
    { schema: uploadSchema, bodyLimit: MAX_PICTURE_BYTES },
    async ({ userId, params, body }) => {
      await storePicture(services, userId, params.id, body);
      return {};
    },
  );

  server.get<{ Params: Params }>(
    '/pictures/:id',
    { schema: downloadSchema },
    async ({ userId, params, raw }, reply) => {
      const [picture] = await findVisiblePictures(db, userId, [params.id]);
      const file = picture ? await files.serve(picture.fileId, raw) : null;
      return sendFile(reply, file, { 'content-type': PICTURE_TYPE });
    },
  );
}
