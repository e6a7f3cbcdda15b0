import { schoolEndpoints } from '@clicker/core/api/school';
import type { FastifyInstance } from 'fastify';
import { requireSignIn } from '../auth/require-sign-in';
import { serveSignedIn } from '../http/serve';
import { limitGuessing } from '../limits/guessing';
import { limitRate } from '../limits/rate';
import type { Services } from '../services';
import { issueLinkCode, linkChild, unlink } from './links';

export function familyRoutes(server: FastifyInstance, services: Services): void {
  const { db, clock } = services;
  requireSignIn(server, services);

  serveSignedIn(server, services, schoolEndpoints.issueLinkCode, async ({ actor }) => {
    await limitRate(services, { kind: 'issuing', subject: actor.id });
    return issueLinkCode(db, clock(), actor.id);
  });

  serveSignedIn(server, services, schoolEndpoints.linkChild, async ({ actor, body, address }) => {
    await limitGuessing(services, { kind: 'parentLink', address, subject: actor.id }, () =>
      db.transaction((transaction) => linkChild(transaction, clock(), actor.id, body.code)),
    );
    return {};
  });

  serveSignedIn(server, services, schoolEndpoints.unlink, async ({ actor, body }) => {
    await db.transaction((transaction) => unlink(transaction, clock(), actor.id, body.linkId));
    return {};
  });
}
