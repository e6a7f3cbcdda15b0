import { schoolEndpoints } from '@clicker/core/api/school';
import { staffEndpoints } from '@clicker/core/api/staff';
import type { FastifyInstance } from 'fastify';
import { requireSignIn } from '../auth/require-sign-in';
import { serveSignedIn } from '../http/serve';
import { limitGuessing } from '../limits/guessing';
import { limitRate } from '../limits/rate';
import type { Services } from '../services';
import { handOver } from './hand-over';
import { invite } from './invitations';
import { joinClass, kindOfJoinCode } from './join-class';
import { lookUpCode } from './look-up-code';
import { changeClassCode, changeRoster } from './manage-class';
import { merge, undoMerge } from './merges';
import { resetPupilPassword } from './pupil-password';
import { issueSlips } from './slips';
import { joinStaff, removeFromStaff } from './staff';
import { untieAccount } from './untie-account';

export function schoolRoutes(server: FastifyInstance, services: Services): void {
  const { db, clock } = services;
  requireSignIn(server, services);

  serveSignedIn(server, services, schoolEndpoints.invite, async ({ actor, body }) => {
    await limitRate(services, { kind: 'issuing', subject: actor.id });
    return invite(services, actor, body.role);
  });

  serveSignedIn(server, services, staffEndpoints.join, async ({ actor, body, address }) => {
    await limitGuessing(services, { kind: 'invitation', address, subject: actor.id }, () =>
      joinStaff(services, actor, body.code),
    );
    return {};
  });

  serveSignedIn(server, services, staffEndpoints.remove, async ({ actor, body }) => {
    await removeFromStaff(services, actor, body.userId);
    return {};
  });

  serveSignedIn(server, services, staffEndpoints.handOver, async ({ actor, body }) => {
    await handOver(services, actor, body);
    return {};
  });

  serveSignedIn(server, services, schoolEndpoints.lookUpCode, ({ actor, body, address }) => {
    const guess = { kind: kindOfJoinCode(body.code), address, subject: actor.id };
    return limitGuessing(services, guess, () => lookUpCode(db, clock(), body.code));
  });

  serveSignedIn(server, services, schoolEndpoints.joinClass, async ({ actor, body, address }) => {
    const guess = { kind: kindOfJoinCode(body.code), address, subject: actor.id };
    await limitGuessing(services, guess, () =>
      db.transaction((transaction) => joinClass(transaction, clock(), actor, body.code)),
    );
    return {};
  });

  serveSignedIn(server, services, schoolEndpoints.changeClassCode, async ({ actor, body }) => {
    await limitRate(services, { kind: 'issuing', subject: actor.id });
    await changeClassCode(services, actor, body.classId);
    return {};
  });

  serveSignedIn(server, services, schoolEndpoints.issueSlips, async ({ actor, body }) => {
    await limitRate(services, { kind: 'issuing', subject: actor.id });
    return { slips: await issueSlips(services, actor, body) };
  });

  serveSignedIn(server, services, schoolEndpoints.merge, async ({ actor, body }) => {
    const { enrollmentId: id, intoId } = body;
    await changeRoster(services, actor, id, (entries) => merge(entries, id, intoId));
    return {};
  });

  serveSignedIn(server, services, schoolEndpoints.undoMerge, async ({ actor, body }) => {
    const { enrollmentId: id } = body;
    await changeRoster(services, actor, id, (entries) => undoMerge(entries, id));
    return {};
  });

  serveSignedIn(server, services, schoolEndpoints.untieAccount, async ({ actor, body }) => {
    await untieAccount(services, actor, body.enrollmentId);
    return {};
  });

  serveSignedIn(server, services, schoolEndpoints.resetPupilPassword, async ({ actor, body }) => ({
    username: await resetPupilPassword(services, actor, body),
  }));
}
