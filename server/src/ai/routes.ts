import { type AiRequest, roleThatAsks } from '@clicker/core/ai/tasks';
import { aiEndpoints } from '@clicker/core/api/ai';
import { eq } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import type { Actor } from '../auth/actor';
import { requireSignIn } from '../auth/require-sign-in';
import { HttpError } from '../http/errors';
import { serveSignedIn } from '../http/serve';
import type { Services } from '../services';
import { users } from '../tables/users';
import { anonymous } from './anonymous';
import { addJob, readJob, removeJob } from './jobs';
import { isSittingTest } from './timed-test';
import { startWorker } from './worker';

export function aiRoutes(server: FastifyInstance, services: Services): void {
  const { ai } = services;
  const worker = ai && startWorker(services, ai, server.log);
  if (worker) server.addHook('onClose', worker.stop);
  requireSignIn(server, services);

  serveSignedIn(server, services, aiEndpoints.status, () =>
    Promise.resolve({ isSetUp: ai !== undefined }),
  );

  serveSignedIn(server, services, aiEndpoints.start, async ({ actor, body, address }) => {
    if (actor.role !== roleThatAsks(body.request.task)) throw new HttpError('forbidden');
    if (!ai) throw new HttpError('aiNotSetUp');

    const own = { jobId: body.jobId, userId: actor.id, address };
    await addJob(services, ai, own, await admitted(services, actor, body.request));
    worker?.wake();
    return readJob(services, own);
  });

  serveSignedIn(server, services, aiEndpoints.job, ({ actor, body }) =>
    readJob(services, { ...body, userId: actor.id }),
  );

  serveSignedIn(server, services, aiEndpoints.remove, async ({ actor, body }) => {
    await removeJob(services, { ...body, userId: actor.id });
    return {};
  });
}

async function admitted(services: Services, { id }: Actor, request: AiRequest): Promise<AiRequest> {
  if (!isForTutor(request)) return request;
  if (await isSittingTest(services, id)) throw new HttpError('testRunning');

  const [pupil] = await services.db
    .select({ name: users.name })
    .from(users)
    .where(eq(users.id, id));
  if (!pupil) throw new HttpError('signInNeeded');
  return { ...request, input: anonymous(request.input, pupil.name) };
}

function isForTutor(request: AiRequest): request is AiRequest<'tutorSteps'> {
  return request.task === 'tutorSteps';
}
