import { schoolEndpoints } from '@clicker/core/api/school';
import { MAX_ROSTER_SIZE } from '@clicker/core/rows/enrollment';
import { GUESS_LIMITS } from '@clicker/server/limits/guessing';
import { afterAll, describe, expect, test } from 'vitest';
import { anEnrollment, aSignUp, edited, several } from '../support/rows';
import { erase, openClass, outcomeOf } from '../support/school';
import { startServer } from '../support/server';
import { signUp, signUpStudent } from '../support/server-client';

const server = await startServer();
afterAll(server.stop);

async function tryCode(code, student) {
  const joiner = student ?? (await signUpStudent(server));
  return outcomeOf(joiner.call(schoolEndpoints.joinClass, { code }));
}

function changeClass({ teacher, schoolClass }, changes) {
  return teacher.pushOne('classes', edited(schoolClass, changes));
}

describe('a class code', () => {
  test("adds the account's name to the roster, with no roll number", async () => {
    const { teacher, join } = await openClass(server);

    const { student, entry } = await join();

    expect(await teacher.row('enrollments', entry.id)).toMatchObject({
      rosterName: student.user.name,
      rollNumber: null,
      studentId: student.user.id,
    });
  });

  test('changes nothing the second time', async () => {
    const { join } = await openClass(server);
    const { student } = await join();
    const { cursor } = await student.pull();

    await join(student);

    expect((await student.pull()).cursor).toBe(cursor);
  });

  test('lets a removed pupil in again, as a new entry', async () => {
    const { join, remove } = await openClass(server);
    const { student, entry } = await join();
    await remove(entry);

    await join(student);

    expect(await student.rows('enrollments')).toHaveLength(2);
  });

  test('gives way to the one that replaces it', async () => {
    const { teacher, schoolClass, code } = await openClass(server);

    await teacher.call(schoolEndpoints.changeClassCode, { classId: schoolClass.id });

    const [{ joinCode }] = await teacher.rows('classes');
    expect([await tryCode(code), await tryCode(joinCode)]).toEqual(['wrongCode', 'done']);
  });
});

describe('a slip', () => {
  test('is issued for each roster name that has no account', async () => {
    const { teacher, schoolClass, names, join, remove } = await openClass(server);
    await join();
    await remove(names[0]);

    const { slips } = await teacher.call(schoolEndpoints.issueSlips, { classId: schoolClass.id });

    expect(slips.map((slip) => slip.enrollmentId).sort()).toEqual(
      [names[1].id, names[2].id].sort(),
    );
  });

  test("gives an existing account its name's sheets", async () => {
    const { lesson, names, slipFor } = await openClass(server);
    const student = await signUpStudent(server);

    await tryCode(await slipFor(names[0]), student);

    expect(await student.rows('sheets')).toEqual([lesson.sheets[0]]);
  });

  test('merges a pupil who had joined by code', async () => {
    const { names, join, slipFor } = await openClass(server);
    const { student, entry } = await join();

    await tryCode(await slipFor(names[0]), student);

    expect(await student.row('enrollments', entry.id)).toMatchObject({ mergedIntoId: names[0].id });
  });

  test('is kept for its owner when a classmate on the roster types it', async () => {
    const { names, slipFor } = await openClass(server);
    const twin = await signUpStudent(server, await slipFor(names[0]));
    const slip = await slipFor(names[1]);

    expect([await tryCode(slip, twin), await tryCode(slip)]).toEqual(['cannotMerge', 'done']);
  });

  test.each([
    ['was removed', ({ remove, names }) => remove(names[0])],
    ['has an account', async ({ join, merge, names }) => merge((await join()).entry, names[0])],
    ['has a newer slip', ({ slipFor, names }) => slipFor(names[0])],
  ])('is wrong once its name %s', async (_event, act) => {
    const room = await openClass(server);
    const slip = await room.slipFor(room.names[0]);

    await act(room);

    expect(await tryCode(slip)).toBe('wrongCode');
  });
});

test.each([
  ['is archived', (room) => changeClass(room, { archivedAt: 1 })],
  ['is deleted', (room) => changeClass(room, { deletedAt: 1 })],
  ["has lost its teacher's account", ({ teacher }) => erase(teacher)],
])('no code opens a class that %s', async (_state, close) => {
  const room = await openClass(server);
  const slip = await room.slipFor(room.names[0]);

  await close(room);

  expect([await tryCode(room.code), await tryCode(slip)]).toEqual(['wrongCode', 'wrongCode']);
});

describe('looking up', () => {
  async function lookUp(code, student) {
    return (student ?? (await signUpStudent(server))).call(schoolEndpoints.lookUpCode, { code });
  }

  test('a class code names the class, but no pupil', async () => {
    const { code, schoolClass } = await openClass(server);

    expect(await lookUp(code)).toEqual({
      schoolName: aSignUp().school.name,
      className: schoolClass.name,
      rosterName: null,
    });
  });

  test('a slip names its pupil', async () => {
    const { names, slipFor } = await openClass(server);

    const { rosterName } = await lookUp(await slipFor(names[1]));

    expect(rosterName).toBe(names[1].rosterName);
  });

  test('a slip leaves it for its owner', async () => {
    const { names, slipFor } = await openClass(server);
    const slip = await slipFor(names[0]);

    await lookUp(slip);

    expect(await tryCode(slip)).toBe('done');
  });

  test("a removed pupil's slip is refused", async () => {
    const { names, slipFor, remove } = await openClass(server);
    const slip = await slipFor(names[0]);
    await remove(names[0]);

    expect(await outcomeOf(lookUp(slip))).toBe('wrongCode');
  });

  test("an archived class's code is refused", async () => {
    const room = await openClass(server);
    await changeClass(room, { archivedAt: 1 });

    expect(await outcomeOf(lookUp(room.code))).toBe('wrongCode');
  });

  test.each([
    ['class', '000000'],
    ['slip', '0000000000'],
  ])('wrong %s codes uses up the guesses for joining', async (kind, code) => {
    const student = await signUpStudent(server);

    await Promise.allSettled(several(GUESS_LIMITS[kind].perSubject, () => lookUp(code, student)));

    expect(await tryCode(code, student)).toBe('tooManyAttempts');
  });
});

describe('a class with one place left', () => {
  async function almostFullClass() {
    const room = await openClass(server);
    const newNames = (count) => several(count, () => anEnrollment(room.schoolClass));
    const half = (MAX_ROSTER_SIZE - 1 - room.names.length) / 2;
    await Promise.all(several(2, () => room.teacher.push({ enrollments: newNames(half) })));
    return { ...room, newNames };
  }

  test('takes one of several who join at once', async () => {
    const { code } = await almostFullClass();
    const students = await Promise.all(several(3, () => signUpStudent(server)));

    const outcomes = await Promise.all(students.map((student) => tryCode(code, student)));

    expect(outcomes.sort()).toEqual(['classFull', 'classFull', 'done']);
  });

  test('takes one of two pushed names', async () => {
    const { teacher, newNames } = await almostFullClass();

    const { enrollments } = await teacher.push({ enrollments: newNames(2) });

    expect(enrollments.map(({ outcome }) => outcome)).toEqual(['saved', 'refused']);
  });

  test('takes both after a removal in the same push', async () => {
    const { teacher, names, newNames } = await almostFullClass();
    const removal = edited(names[0], { deletedAt: 1 });

    const { enrollments } = await teacher.push({ enrollments: [removal, ...newNames(2)] });

    expect(enrollments.map(({ outcome }) => outcome)).toEqual(['saved', 'saved', 'saved']);
  });
});

test.each([
  ['teacher', 'forbidden'],
  ['principal', 'done'],
])('a %s inviting a principal is %s', async (role, outcome) => {
  const host = await signUp(server, aSignUp({ role }));

  expect(await outcomeOf(host.call(schoolEndpoints.invite, { role: 'principal' }))).toBe(outcome);
});
