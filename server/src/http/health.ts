import { healthSchema } from '@clicker/core/sync/protocol';
import type { FastifyInstance } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type { Services } from '../services';
import { readEpoch } from '../sync/epoch';

export function healthRoute(server: FastifyInstance, { db, clock }: Services): void {
  const routes = server.withTypeProvider<ZodTypeProvider>();

  const schema = { summary: "Read the server's time and epoch", response: { 200: healthSchema } };
  routes.get('/health', { schema }, async () => ({
    epoch: await readEpoch(db),
    now: clock(),
  }));
}
