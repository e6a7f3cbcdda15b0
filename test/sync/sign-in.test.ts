import { DAY } from '@clicker/core/durations';
import { PROTOCOL_HEADER } from '@clicker/core/sync/protocol';
import { forgetTokens, loadTokens } from '@clicker/phone/src/api/tokens';
import { afterAll, expect, test } from 'vitest';
import { syncInTurn, teacherWithTwoDevices } from '../support/phone';
import { aLesson } from '../support/rows';
import { startServer } from '../support/server';

const server = await startServer();
afterAll(server.stop);

test('a month offline signs nobody out', async () => {
  const { user, phone, tablet } = await teacherWithTwoDevices(server);
  await phone.save(aLesson(user));

  server.clock.moveBy(31 * DAY);
  await syncInTurn(phone, tablet);

  expect(await tablet.rows('sheets')).toHaveLength(3);
});

test('a lost refresh reply signs nobody out', async () => {
  const { phone } = await teacherWithTwoDevices(server);
  server.clock.moveBy(DAY);
  phone.network.loseNextReply('/auth/refresh');
  await phone.sync();
  expect(phone.status().phase).toBe('offline');

  await phone.sync();

  expect(phone.status().phase).toBe('idle');
});

test('a refreshed token serves later syncs too', async () => {
  const { phone } = await teacherWithTwoDevices(server);
  server.clock.moveBy(DAY);

  await syncInTurn(phone, phone);

  expect(phone.network.requestsTo('/auth/refresh')).toHaveLength(1);
});

test('an expired sign-in pauses sync with the work kept', async () => {
  const { user, phone } = await teacherWithTwoDevices(server);
  await phone.save(aLesson(user));

  server.clock.moveBy(365 * DAY);
  await phone.sync();

  expect(phone.status()).toMatchObject({ phase: 'signInNeeded', waitingAnswers: 6 });
});

test('work left at sign-out uploads after the next sign-in', async () => {
  const { user, phone, tablet } = await teacherWithTwoDevices(server);
  await phone.save(aLesson(user));
  await forgetTokens(phone.secrets, user.id);
  await phone.restart();

  await phone.signIn();
  await syncInTurn(phone, tablet);

  expect(await tablet.rows('sheets')).toHaveLength(3);
});

test('a refresh under way does not undo a sign-out', async () => {
  const { user, phone } = await teacherWithTwoDevices(server);
  server.clock.moveBy(DAY);
  phone.network.beforeNextReply('/auth/refresh', () => forgetTokens(phone.secrets, user.id));

  await phone.sync();

  expect(await loadTokens(phone.secrets, user.id)).toBeNull();
});

test('an app that is too old is asked to update, with the work kept', async () => {
  const { user, phone } = await teacherWithTwoDevices(server);
  await phone.save(aLesson(user));
  phone.network.onNext('/sync', (send, request) => {
    request.headers.set(PROTOCOL_HEADER, '0');
    return send();
  });

  await phone.sync();

  expect(phone.status()).toMatchObject({ phase: 'updateNeeded', waitingAnswers: 6 });
});
