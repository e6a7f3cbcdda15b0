import { authEndpoints } from '@clicker/core/api/auth';
import { schoolEndpoints } from '@clicker/core/api/school';
import { afterAll, describe, expect, test } from 'vitest';
import { edited } from '../support/rows';
import { openClass, outcomeOf } from '../support/school';
import { startServer } from '../support/server';
import { apiOf, signUpStudent, signUpWithSlip } from '../support/server-client';

const server = await startServer();
afterAll(server.stop);

const password = 'a new password';

describe('a merge', () => {
  test('sends the teacher two entries and no sheet', async () => {
    const { teacher, names, join, teach, merge } = await openClass(server);
    const { entry } = await join();
    await teach(entry);
    const { cursor } = await teacher.pull();

    await merge(entry, names[0]);

    const { rows } = await teacher.pull({ since: cursor });
    expect(rows).toEqual({ enrollments: [expect.anything(), expect.anything()] });
  });

  test('survives an edit that was made before it', async () => {
    const { teacher, names, join, merge } = await openClass(server);
    const { entry } = await join();
    const renamed = edited(names[0], { rosterName: 'Asha R.' });
    await merge(entry, names[0]);

    await teacher.pushOne('enrollments', renamed);

    const { studentId } = entry;
    expect(await teacher.row('enrollments', renamed.id)).toEqual({ ...renamed, studentId });
  });

  test('leaves the pupil out of the class once its roster name is removed', async () => {
    const { names, join, merge, remove } = await openClass(server);
    const { student, entry } = await join();
    await merge(entry, names[0]);

    await remove(names[0]);

    expect(await student.rows('classes')).toEqual([]);
  });

  test("cannot reach into another teacher's class", async () => {
    const { join, merge } = await openClass(server);
    const { names } = await openClass(server);

    expect(await outcomeOf(merge((await join()).entry, names[0]))).toBe('forbidden');
  });
});

test("an untied account loses the name's sheets", async () => {
  const { teacher, names, slipFor } = await openClass(server);
  const student = await signUpWithSlip(server, await slipFor(names[0]));

  await teacher.call(schoolEndpoints.untieAccount, { enrollmentId: names[0].id });

  expect(await student.rows('sheets')).toEqual([]);
});

test("one's own class gets no slip for another teacher's pupil", async () => {
  const { schoolClass, slipFor } = await openClass(server);
  const { names } = await openClass(server);

  expect(await outcomeOf(slipFor({ ...names[0], classId: schoolClass.id }))).toBe('forbidden');
});

test.each([
  'changeClassCode',
  'issueSlips',
  'merge',
  'undoMerge',
  'untieAccount',
  'resetPupilPassword',
])("%s refuses an unknown id as it does someone else's", async (endpoint) => {
  const { teacher } = await openClass(server);
  const id = crypto.randomUUID();
  const body = { classId: id, enrollmentId: id, intoId: id, password };

  expect(await outcomeOf(teacher.call(schoolEndpoints[endpoint], body))).toBe('forbidden');
});

describe("a pupil's password", () => {
  function reset(teacher, entry) {
    return teacher.call(schoolEndpoints.resetPupilPassword, { enrollmentId: entry.id, password });
  }

  async function pupilFromSlip() {
    const room = await openClass(server);
    const [entry] = room.names;
    return { ...room, entry, student: await signUpWithSlip(server, await room.slipFor(entry)) };
  }

  test('is reset when a slip made the account', async () => {
    const { teacher, student, entry } = await pupilFromSlip();

    const { username } = await reset(teacher, entry);

    const { user } = await apiOf(server).call(authEndpoints.signIn, { username, password });
    expect(user).toEqual(student.user);
  });

  test('is not reset when a slip only tied the account', async () => {
    const { teacher, names, slipFor } = await openClass(server);
    await signUpStudent(server, await slipFor(names[0]));

    expect(await outcomeOf(reset(teacher, names[0]))).toBe('forbidden');
  });

  test("is not reset when another school's slip made the account", async () => {
    const { student } = await pupilFromSlip();
    const { teacher, join } = await openClass(server);
    const { entry } = await join(student);

    expect(await outcomeOf(reset(teacher, entry))).toBe('forbidden');
  });

  test.each([
    ['the pupil is removed', ({ remove, entry }) => remove(entry)],
    [
      'the pupil has changed school',
      async ({ student }) => (await openClass(server)).join(student),
    ],
    [
      'the class is archived',
      ({ teacher, schoolClass }) =>
        teacher.pushOne('classes', edited(schoolClass, { archivedAt: 1 })),
    ],
  ])('is not reset once %s', async (_event, act) => {
    const pupil = await pupilFromSlip();

    await act(pupil);

    expect(await outcomeOf(reset(pupil.teacher, pupil.entry))).toBe('forbidden');
  });
});
