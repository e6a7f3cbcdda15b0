import { noteEndpoints } from '@clicker/core/api/notes';
import type { FastifyInstance } from 'fastify';
import { requireSignIn } from '../auth/require-sign-in';
import { serveSignedIn } from '../http/serve';
import { limitGuessing } from '../limits/guessing';
import type { Services } from '../services';
import { readSharedPage, readSharedPicture, setShared } from './sharing';

export function noteRoutes(server: FastifyInstance, services: Services): void {
  const { db } = services;
  requireSignIn(server, services);

  serveSignedIn(server, services, noteEndpoints.share, async ({ actor, body }) => {
    await setShared(db, actor, body.noteId, true);
    return {};
  });

  serveSignedIn(server, services, noteEndpoints.stopSharing, async ({ actor, body }) => {
    await setShared(db, actor, body.noteId, false);
    return {};
  });

  serveSignedIn(server, services, noteEndpoints.open, ({ actor, body, address }) =>
    limitGuessing(services, { kind: 'note', subject: actor.id, address }, () =>
      readSharedPage(db, body),
    ),
  );

  serveSignedIn(server, services, noteEndpoints.picture, ({ actor, body, address }) =>
    limitGuessing(services, { kind: 'note', subject: actor.id, address }, () =>
      readSharedPicture(services, body),
    ),
  );
}
