import type { Endpoint, SignedInEndpoint } from '@clicker/core/api/endpoint';
import type { FastifyInstance, FastifyRequest, RouteShorthandOptions } from 'fastify';
import { type Actor, loadActor } from '../auth/actor';
import type { Services } from '../services';
import { HttpError } from './errors';

export interface Call<Body> {
  body: Body;
  /** The sender's network address, which a whole school may share. */
  address: string;
}

export interface SignedInCall<Body> extends Call<Body> {
  actor: Actor;
}

export function serve<Body, Reply>(
  server: FastifyInstance,
  endpoint: Endpoint<Body, Reply>,
  answer: (call: Call<Body>) => Promise<NoInfer<Reply>>,
): void {
  server.post(endpoint.path, optionsOf(endpoint), (request) => answer(callOf(request)));
}

/** For a plugin that has called `requireSignIn`. It refuses roles that the endpoint does not name. */
export function serveSignedIn<Body, Reply>(
  server: FastifyInstance,
  { db }: Services,
  endpoint: SignedInEndpoint<Body, Reply>,
  answer: (call: SignedInCall<Body>) => Promise<NoInfer<Reply>>,
): void {
  server.post(endpoint.path, optionsOf(endpoint), async (request) => {
    const actor = await loadActor(db, request.userId);
    if (!endpoint.roles.includes(actor.role)) throw new HttpError('forbidden');
    return answer({ ...callOf(request), actor });
  });
}

function optionsOf(endpoint: Endpoint<unknown, unknown>): RouteShorthandOptions {
  const { summary, body, reply, maxBodyBytes } = endpoint;
  return { schema: { summary, body, response: { 200: reply } }, bodyLimit: maxBodyBytes };
}

function callOf<Body>(request: FastifyRequest): Call<Body> {
  // Fastify has parsed it with the endpoint's schema, but its types cannot follow a generic one.
  return { body: request.body as Body, address: request.ip };
}
