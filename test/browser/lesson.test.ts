import { afterAll, beforeAll, expect, test } from 'vitest';
import { DEMO_LOGINS, DEMO_PASSWORD } from '../../dev/demo/seed';
import { startDevApp } from '../support/browser';

const SLOW_MS = 480_000;

let app;

beforeAll(async () => {
  app = await startDevApp();
}, SLOW_MS);

afterAll(() => app?.stop());

test('a lesson taught offline reaches a second device', { timeout: SLOW_MS }, async () => {
  const phone = await app.openDevice();
  await phone.signIn(DEMO_LOGINS.teacher, DEMO_PASSWORD);
  await phone.text('Up to date');

  await phone.tap('Airplane mode', 'switch');
  await phone.tap('7 A');
  await phone.tap('Start a quiz');
  await phone.tap('Fractions warm-up');
  await phone.tap(/^Start$/);
  for (const [question, step] of [
    ['Question 1 of 2', 'Next'],
    ['Question 2 of 2', 'Finish'],
  ]) {
    await phone.text(question);
    await phone.tap('Class answers');
    await phone.spoken('55 of 55 answered');
    await phone.tap('Reveal');
    await phone.tap(step);
  }
  const accuracy = await phone.text(/^\d+%$/);

  await phone.killAndReopen();
  await phone.text('110 answers waiting to upload');
  await phone.tap('Airplane mode', 'switch');
  await phone.text('Up to date');

  const tablet = await app.openDevice();
  await tablet.signIn(DEMO_LOGINS.teacher, DEMO_PASSWORD);
  await tablet.text('Up to date');
  await tablet.tap('7 A');
  await tablet.text('110 of 110 answered · Synced');

  expect(await tablet.text(/^\d+%$/)).toBe(accuracy);
});
