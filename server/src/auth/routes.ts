import { authEndpoints } from '@clicker/core/api/auth';
import type { FastifyInstance } from 'fastify';
import { HttpError } from '../http/errors';
import { serve } from '../http/serve';
import type { Services } from '../services';
import { issueAccessToken } from './access-tokens';
import { resetPassword, sendResetCode } from './password-reset';
import { renewRefreshToken, revokeRefreshToken } from './refresh-tokens';
import { signIn } from './sign-in';
import { signUp } from './sign-up';
import { signUpWithSlip } from './sign-up-with-slip';

export function authRoutes(server: FastifyInstance, services: Services): void {
  serve(server, authEndpoints.signUp, (call) => signUp(services, call));
  serve(server, authEndpoints.signUpWithSlip, (call) => signUpWithSlip(services, call));
  serve(server, authEndpoints.signIn, (call) => signIn(services, call));
  serve(server, authEndpoints.resetPassword, (call) => resetPassword(services, call));

  serve(server, authEndpoints.forgotPassword, async (call) => {
    await sendResetCode(services, call);
    return {};
  });

  serve(server, authEndpoints.refresh, async ({ body }) => {
    const renewed = await renewRefreshToken(services, body.refreshToken);
    if (!renewed) throw new HttpError('signInNeeded');
    return { accessToken: await issueAccessToken(services, renewed) };
  });

  serve(server, authEndpoints.signOut, async ({ body }) => {
    await revokeRefreshToken(services, body.refreshToken);
    return {};
  });
}
