import {
  refreshedSchema,
  refreshTokenSchema,
  type SignedIn,
  signedInSchema,
  signInSchema,
  signUpSchema,
} from '@clicker/core/accounts/credentials';
import type { User } from '@clicker/core/rows/user';
import type { FastifyInstance } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { HttpError } from '../http/errors';
import type { Services } from '../services';
import { issueAccessToken } from './access-tokens';
import { issueRefreshToken, renewRefreshToken, revokeRefreshToken } from './refresh-tokens';
import { signIn } from './sign-in';
import { signUp } from './sign-up';

export function authRoutes(server: FastifyInstance, services: Services): void {
  const routes = server.withTypeProvider<ZodTypeProvider>();

  routes.post(
    '/auth/signup',
    { schema: { body: signUpSchema, response: { 200: signedInSchema } } },
    async ({ body }) => withTokens(services, await signUp(services, body)),
  );

  routes.post(
    '/auth/signin',
    { schema: { body: signInSchema, response: { 200: signedInSchema } } },
    async ({ body }) => withTokens(services, await signIn(services, body)),
  );

  routes.post(
    '/auth/refresh',
    { schema: { body: refreshTokenSchema, response: { 200: refreshedSchema } } },
    async ({ body }) => {
      const userId = await renewRefreshToken(services, body.refreshToken);
      if (!userId) throw new HttpError('signInNeeded');
      return { accessToken: await issueAccessToken(services, userId) };
    },
  );

  routes.post(
    '/auth/signout',
    { schema: { body: refreshTokenSchema, response: { 200: z.object({}) } } },
    async ({ body }) => {
      await revokeRefreshToken(services, body.refreshToken);
      return {};
    },
  );
}

async function withTokens(services: Services, user: User): Promise<SignedIn> {
  return {
    user,
    accessToken: await issueAccessToken(services, user.id),
    refreshToken: await issueRefreshToken(services, user.id),
  };
}
