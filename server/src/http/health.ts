import { healthSchema } from '@clicker/core/sync/protocol';
import type { FastifyInstance } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type { Services } from '../services';
import { readEpoch } from '../sync/epoch';

export function healthRoute(server: FastifyInstance, { db, clock }: Services): void {
  const routes = server.withTypeProvider<ZodTypeProvider>();

  routes.get('/health', { schema: { response: { 200: healthSchema } } }, async () => ({
    epoch: await readEpoch(db),
    now: clock(),
  }));
}
