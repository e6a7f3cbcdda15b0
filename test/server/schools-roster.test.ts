import { authEndpoints } from '@clicker/core/api/auth';
import { schoolEndpoints } from '@clicker/core/api/school';
import { afterAll, describe, expect, test } from 'vitest';
import { edited } from '../support/rows';
import { erase, openClass, outcomeOf } from '../support/school';
import { startServer } from '../support/server';
import { apiOf, signUpStudent, signUpWithSlip } from '../support/server-client';

const server = await startServer();
afterAll(server.stop);

const password = 'a new password';

function untie({ teacher }, entry) {
  return teacher.call(schoolEndpoints.untieAccount, { enrollmentId: entry.id });
}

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

describe('an untied account', () => {
  async function tieThenUntie(room, student) {
    await student.call(schoolEndpoints.joinClass, { code: await room.slipFor(room.names[0]) });
    await untie(room, room.names[0]);
  }

  async function schoolOf(student) {
    return (await student.row('users', student.user.id)).schoolId;
  }

  test("loses the name's sheets", async () => {
    const student = await signUpStudent(server);

    await tieThenUntie(await openClass(server), student);

    expect(await student.rows('sheets')).toEqual([]);
  });

  test('returns to the school of its other class', async () => {
    const { schoolClass, join } = await openClass(server);
    const { student } = await join();

    await tieThenUntie(await openClass(server), student);

    expect(await schoolOf(student)).toBe(schoolClass.schoolId);
  });

  test('returns to the later of two other schools', async () => {
    const { student } = await (await openClass(server)).join();
    const { schoolClass, join } = await openClass(server);
    await join(student);

    await tieThenUntie(await openClass(server), student);

    expect(await schoolOf(student)).toBe(schoolClass.schoolId);
  });

  test('stays in a school where it has another class', async () => {
    const { teacher, schoolClass, join } = await openClass(server);
    const { student } = await join();
    await (await openClass(server)).join(student);

    await tieThenUntie(await openClass(server, teacher), student);

    expect(await schoolOf(student)).toBe(schoolClass.schoolId);
  });

  test('has no school if it has no other class', async () => {
    const student = await signUpStudent(server);

    await tieThenUntie(await openClass(server), student);

    expect(await schoolOf(student)).toBeNull();
  });
});

describe('the sheet of a merged entry whose account was erased', () => {
  async function mergeThenErase() {
    const room = await openClass(server);
    const [name] = room.names;
    const { student, entry } = await room.join();
    const { sheets } = await room.teach(entry);
    await room.merge(entry, name);
    await erase(student);
    return { ...room, name, entry, sheet: sheets[0] };
  }

  function undoMerge({ teacher, entry }) {
    return teacher.call(schoolEndpoints.undoMerge, { enrollmentId: entry.id });
  }

  test("goes to the account that uses the name's slip", async () => {
    const { name, sheet, slipFor } = await mergeThenErase();

    const student = await signUpWithSlip(server, await slipFor(name));

    expect(await student.rows('sheets')).toContainEqual(sheet);
  });

  test('goes to the next account that is merged into the name', async () => {
    const { name, sheet, join, merge } = await mergeThenErase();
    const { student, entry } = await join();

    await merge(entry, name);

    expect(await student.rows('sheets')).toContainEqual(sheet);
  });

  test('leaves that account when the name is untied', async () => {
    const room = await mergeThenErase();
    const student = await signUpWithSlip(server, await room.slipFor(room.name));

    await untie(room, room.name);

    expect(await student.rows('sheets')).toEqual([]);
  });

  test('is all that leaves that account when the merge is undone', async () => {
    const room = await mergeThenErase();
    const student = await signUpWithSlip(server, await room.slipFor(room.name));

    await undoMerge(room);

    expect(await student.rows('sheets')).toEqual([room.lesson.sheets[0]]);
  });

  test('follows its own entry again once the merge is undone', async () => {
    const room = await mergeThenErase();
    await signUpWithSlip(server, await room.slipFor(room.name));
    await undoMerge(room);
    const student = await signUpWithSlip(server, await room.slipFor(room.entry));

    await untie(room, room.entry);

    expect(await student.rows('sheets')).toEqual([]);
  });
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
