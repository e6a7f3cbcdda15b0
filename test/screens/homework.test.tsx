import { schoolEndpoints } from '@clicker/core/api/school';
import { server } from '../support/screens/app-phone';
import { aFamilyInAClass, choose, handIn } from '../support/screens/family';
import { aPhoneSignedIn } from '../support/screens/teacher';
import { openTab, signIn, spoken, tap, text, waitFor } from '../support/screens/user';
import { signUpWithSlip } from '../support/server-client';

/** Offline, with the first of two questions answered rightly. */
async function beginWork(changes) {
  const family = await aFamilyInAClass();
  await family.assign(changes);
  const phone = await aPhoneSignedIn(family.student.credentials);
  phone.network.disconnect();
  await tap('Tables at home');
  await tap('Start');
  await choose('B', 1);
  return { ...family, phone };
}

test('a pupil with no homework is told so', async () => {
  await aPhoneSignedIn((await aFamilyInAClass()).student.credentials);

  await openTab('Homework');

  expect(await text('No assignments')).toBeOnTheScreen();
});

test('unfinished homework keeps the streak going, without giving the key away', async () => {
  await beginWork();

  await tap('Back');
  await tap('Back');

  expect(await spoken('1 day streak')).toBeOnTheScreen();
  expect(await spoken('0 coins')).toBeOnTheScreen();
});

test('an answer given just before Hand in is not called missing', async () => {
  await beginWork();
  await tap('Next');

  await tap(/^B:/, 'radio');
  await tap('Hand in');

  expect(await text(/^You have answered every question/)).toBeOnTheScreen();
});

test('handing in on a full disk keeps the answers', async () => {
  const { phone } = await beginWork();
  await phone.setDiskFull(true);
  await handIn();
  await waitFor(() => expect(phone.toasts).toContain("Couldn't save. Is storage full?"));

  await phone.setDiskFull(false);
  await handIn();

  expect(await text('1 / 2')).toBeOnTheScreen();
});

describe('a timed test', () => {
  test('keeps its answers through a kill', async () => {
    const { phone } = await beginWork({ durationMin: 10 });

    await phone.launch();
    await tap('Continue');

    expect(await spoken('Question 1, answered')).toBeOnTheScreen();
  });

  test('loses the time that passes in the background', async () => {
    const { phone } = await beginWork({ durationMin: 10 });

    phone.moveApp('background');
    phone.skipSeconds(4 * 60 + 1);
    phone.moveApp('active');

    expect(await spoken(/^5:\d\d left$/)).toBeOnTheScreen();
  });

  test('hands in what there is at zero', async () => {
    const { phone } = await beginWork({ durationMin: 10 });

    phone.skipSeconds(10 * 60);

    expect(await text('1 / 2')).toBeOnTheScreen();
  });

  test('that ran out on time is not late for the app being opened days later', async () => {
    const { phone } = await beginWork({ durationMin: 10 });
    await phone.close();
    phone.skipSeconds(3 * 24 * 60 * 60);

    await phone.launch();
    await openTab('Homework');

    expect(await text('Submitted')).toBeOnTheScreen();
  });
});

test("two siblings' offline work on one phone uploads under their own names", async () => {
  const { teacher, taught, roster, student, assign } = await aFamilyInAClass();
  const { slips } = await teacher.call(schoolEndpoints.issueSlips, {
    classId: taught.id,
    enrollmentId: roster[1].id,
  });
  const sibling = await signUpWithSlip(server, slips[0].code);
  await assign();
  const phone = await aPhoneSignedIn(student.credentials);
  await openTab('More');
  await tap(/^Switch/);
  await tap(/^Add/);
  await signIn(sibling.credentials);
  await text('Tables at home');
  phone.network.disconnect();

  for (const [name, letter] of [
    ['Bala', 'A'],
    ['Asha Rao', 'B'],
  ]) {
    await tap(/^Switch/);
    await tap(name);
    await tap('Tables at home');
    await tap(`Start as ${name}`);
    await choose(letter, 1);
    await handIn();
    await text('Submitted');
    await tap('Back');
  }
  phone.network.connect();

  await waitFor(async () => expect(await teacher.rows('sheets')).toHaveLength(2));
  expect(await student.rows('sheets')).toMatchObject([{ answers: [{ choice: 1 }] }]);
  expect(await sibling.rows('sheets')).toMatchObject([{ answers: [{ choice: 0 }] }]);
});
