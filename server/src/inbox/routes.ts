import { type Inbox, inboxSchema } from '@clicker/core/api/inbox';
import type { FastifyInstance } from 'fastify';
import { loadActor } from '../auth/actor';
import { requireSignIn } from '../auth/require-sign-in';
import { HttpError } from '../http/errors';
import type { Services } from '../services';
import { readInbox } from './notifications';

const schema = {
  summary: "A parent's newest notifications: one for each assignment or test of their children",
  response: { 200: inboxSchema },
};

export function inboxRoute(server: FastifyInstance, services: Services): void {
  const { db, clock } = services;
  requireSignIn(server, services);

  server.get('/inbox', { schema }, async ({ userId }): Promise<Inbox> => {
    const { role } = await loadActor(db, userId);
    if (role !== 'parent') throw new HttpError('forbidden');
    return { notifications: await readInbox(db, clock(), userId) };
  });
}
