import { afterAll, beforeAll, expect, test } from 'vitest';
import { DEMO_LOGINS, DEMO_PASSWORD } from '../../dev/demo/seed';
import { startDevApp } from '../support/browser';

const SLOW_MS = 480_000;

let app;

beforeAll(async () => {
  app = await startDevApp();
}, SLOW_MS);

afterAll(() => app?.stop());

async function aDeviceOf(role) {
  const device = await app.openDevice();
  await device.signIn(DEMO_LOGINS[role], DEMO_PASSWORD);
  await device.text('Up to date');
  return device;
}

test('a lesson taught offline reaches a second device', { timeout: SLOW_MS }, async () => {
  const phone = await aDeviceOf('teacher');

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

  const tablet = await aDeviceOf('teacher');
  await tablet.tap('7 A');
  await tablet.text('110 of 110 answered · Synced');

  expect(await tablet.text(/^\d+%$/)).toBe(accuracy);
});

test('homework goes from the teacher to the family and back', { timeout: SLOW_MS }, async () => {
  const teacher = await aDeviceOf('teacher');
  await teacher.tap('6 A');
  await teacher.tap('Assignments', 'tab');
  await teacher.tap('Assign work');
  await teacher.tap('From my quizzes', 'tab');
  await teacher.tap('Quiz or exam');
  await teacher.tap('Fractions warm-up', 'radio');
  await teacher.tap('Preview');
  await teacher.tap(/^Assign$/);
  await teacher.spoken('Assigned: 55');
  await teacher.text('Up to date');

  const parent = await aDeviceOf('parent');
  await parent.tap('Inbox', 'tab');
  await parent.tap(/Homework for .*Fractions warm-up/);

  const pupil = await aDeviceOf('student');
  await pupil.tap('Airplane mode', 'switch');
  await pupil.tap('Fractions warm-up');
  await pupil.tap(/^Start$/);
  await pupil.tap(/^B:/, 'radio');
  await pupil.tap('Hand in');
  await pupil.tap('Yes, hand in');
  await pupil.text('1 / 2');
  await pupil.tap('Airplane mode', 'switch');
  await pupil.text('Results uploaded');

  for (const adult of [teacher, parent]) {
    await adult.tap('Airplane mode', 'switch');
    await adult.tap('Airplane mode', 'switch');
    expect(await adult.text(/^\d \/ 2$/)).toBe('1 / 2');
  }
});

test('a drawing is still there after a reload', { timeout: SLOW_MS }, async () => {
  const phone = await aDeviceOf('teacher');
  await phone.tap('Airplane mode', 'switch');
  await phone.tap('Whiteboard', 'tab');
  await phone.tap('New board');
  await phone.spoken('Whiteboard with 0 shapes');
  await phone.drag([60, 200], [300, 400]);
  const drawn = await phone.firstPathIn('Whiteboard with 1 shape');
  await phone.tap('Back');
  await phone.spoken(/^Share, rename or delete \d/);

  await phone.killAndReopen();
  await phone.tap('Whiteboard', 'tab');
  await phone.tap(/^\d+ \w+, \d+:\d+/);

  expect(await phone.firstPathIn('Whiteboard with 1 shape')).toBe(drawn);
});
