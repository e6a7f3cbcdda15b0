import { accountEndpoints, exportEndpoint } from '@clicker/core/api/account';
import type { FastifyInstance } from 'fastify';
import { confirmPassword, setPassword } from '../auth/passwords';
import { requireSignIn } from '../auth/require-sign-in';
import { issueTokens } from '../auth/tokens';
import { serve, serveSignedIn } from '../http/serve';
import type { Services } from '../services';
import { exportDetails, readDetails } from './details';
import { eraseAccount } from './erase-account';
import { sendVerification, verifyEmail } from './verification';

export function accountRoutes(server: FastifyInstance, services: Services): void {
  requireSignIn(server, services);

  serveSignedIn(server, services, accountEndpoints.details, ({ actor }) =>
    readDetails(services.db, actor.id),
  );

  serveSignedIn(server, services, accountEndpoints.sendVerification, async (call) => {
    await sendVerification(services, call);
    return {};
  });

  serveSignedIn(server, services, accountEndpoints.verifyEmail, async (call) => {
    await verifyEmail(services, call);
    return {};
  });

  serveSignedIn(server, services, accountEndpoints.changePassword, async (call) => {
    const { actor, body, address } = call;
    await confirmPassword(services, { userId: actor.id, password: body.password, address });
    await setPassword(services, actor.id, body.newPassword);
    return issueTokens(services, actor.id);
  });

  serveSignedIn(server, services, accountEndpoints.delete, async ({ actor, body, address }) => {
    await confirmPassword(services, { userId: actor.id, password: body.password, address });
    await eraseAccount(services, actor.id);
    return {};
  });
}

/** A plugin of its own, because it takes no token. */
export function exportRoute(server: FastifyInstance, services: Services): void {
  serve(server, exportEndpoint, ({ body, address }) =>
    exportDetails(services, { ...body, address }),
  );
}
