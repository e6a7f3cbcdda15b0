import { schoolEndpoints } from '@clicker/core/api/school';
import { staffEndpoints } from '@clicker/core/api/staff';
import { DAY, MINUTE } from '@clicker/core/durations';
import { deleteSession } from '@clicker/phone/src/features/results/sessions';
import { retryRefusals } from '@clicker/phone/src/sync/refusals';
import { afterAll, describe, expect, test } from 'vitest';
import { backUp } from '../support/backup';
import { syncedPhoneOf } from '../support/phone';
import { aSession, aSheet, edited } from '../support/rows';
import { openClass, outcomeOf } from '../support/school';
import { startServer } from '../support/server';
import { signUpTeacher } from '../support/server-client';
import { aStaff } from '../support/staff';

const server = await startServer();
afterAll(server.stop);

async function aTaughtClass() {
  const staff = await aStaff(server);
  const room = await openClass(server, staff.teacher);
  const phone = await syncedPhoneOf(server, staff.teacher);

  async function teachOn(device, startedAt = device.clock.now()) {
    const session = aSession(room.schoolClass, {
      teacherId: device.store.userId,
      startedAt,
      endedAt: device.clock.now(),
    });
    await device.save({ sessions: [session], sheets: [aSheet(session, room.names[0])] });
  }
  return { ...staff, ...room, phone, teachOn };
}

describe('after a handover', () => {
  test('the new teacher gets the earlier results', async () => {
    const { colleague, schoolClass, handOver } = await aTaughtClass();
    const phone = await syncedPhoneOf(server, colleague);

    await handOver(schoolClass, colleague);
    await phone.sync();

    expect(await phone.rows('sheets')).toHaveLength(3);
  });

  test("they leave the former teacher's phone", async () => {
    const { colleague, schoolClass, handOver, phone } = await aTaughtClass();

    await handOver(schoolClass, colleague);
    await phone.sync();

    expect(await phone.rows('sheets')).toEqual([]);
  });

  test.each([0, DAY])('a lesson held before it uploads, from a clock %i ms fast', async (fast) => {
    const { colleague, schoolClass, handOver, phone, teachOn } = await aTaughtClass();
    phone.clock.moveBy(fast);
    await teachOn(phone);

    await handOver(schoolClass, colleague);
    await phone.sync();

    expect(await colleague.rows('sheets')).toHaveLength(4);
  });

  test('so does one that was under way', async () => {
    const { colleague, schoolClass, handOver, phone, teachOn } = await aTaughtClass();
    const startedAt = phone.clock.now();
    await handOver(schoolClass, colleague);
    server.clock.moveBy(MINUTE);

    await teachOn(phone, startedAt);
    await phone.sync();

    expect(await colleague.rows('sheets')).toHaveLength(4);
  });

  test("a later one stays on the former teacher's phone as refused", async () => {
    const { colleague, schoolClass, handOver, phone, teachOn } = await aTaughtClass();
    await handOver(schoolClass, colleague);
    server.clock.moveBy(MINUTE);

    await teachOn(phone);
    await phone.sync();

    expect(phone.status().refusedRows).toBe(2);
  });

  test('the former teacher cannot delete results, whatever their stamp says', async () => {
    const { teacher, colleague, schoolClass, lesson, handOver } = await aTaughtClass();
    await handOver(schoolClass, colleague);

    const result = await teacher.pushOne('sessions', edited(lesson.sessions[0], { deletedAt: 1 }));

    expect(result).toMatchObject({ reason: 'forbidden' });
  });

  test("the new teacher can delete the former one's session", async () => {
    const { colleague, schoolClass, lesson, handOver } = await aTaughtClass();
    await handOver(schoolClass, colleague);
    const phone = await syncedPhoneOf(server, colleague);

    await deleteSession(phone.store, lesson.sessions[0].id);
    await phone.sync();

    expect(await colleague.rows('sessions')).toMatchObject([{ deletedAt: expect.any(Number) }]);
  });

  test("a restore that undoes it loses neither teacher's lessons", async () => {
    const { colleague, schoolClass, names, handOver, teach, teachOn } = await aTaughtClass();
    const restore = await backUp(server);
    await teach(names[0]);
    await handOver(schoolClass, colleague);
    const phone = await syncedPhoneOf(server, colleague);
    await teachOn(phone);
    await phone.sync();

    await restore();
    await phone.signIn();
    await phone.sync();
    await handOver(schoolClass, colleague);
    await retryRefusals(phone.store);
    await phone.sync();

    expect(await colleague.rows('sheets')).toHaveLength(5);
  });
});

describe('a teacher who is removed', () => {
  test("keeps their library, and none of the school's rows", async () => {
    const { teacher, dismiss } = await aTaughtClass();

    await dismiss(teacher);

    expect(Object.keys((await teacher.pull()).rows).sort()).toEqual([
      'kits',
      'questions',
      'quizzes',
      'users',
    ]);
  });

  test('still uploads the lessons that they had held', async () => {
    const { teacher, colleague, schoolClass, dismiss, handOver, phone, teachOn } =
      await aTaughtClass();
    await teachOn(phone);
    await dismiss(teacher);
    await handOver(schoolClass, colleague);

    await phone.sync();

    expect(await colleague.rows('sheets')).toHaveLength(4);
  });

  test("leaves the principal's phone", async () => {
    const { principal, teacher, dismiss } = await aTaughtClass();
    const phone = await syncedPhoneOf(server, principal);

    await dismiss(teacher);
    await phone.sync();

    expect(await phone.rows('users')).toHaveLength(2);
  });

  test('cannot come back by an invitation of their own', async () => {
    const { teacher, dismiss } = await aTaughtClass();
    const invitation = await teacher.call(schoolEndpoints.invite, { role: 'teacher' });

    await dismiss(teacher);

    expect(await outcomeOf(teacher.call(staffEndpoints.join, invitation))).toBe('wrongCode');
  });

  test('can take their library to another school', async () => {
    const { teacher, dismiss } = await aTaughtClass();
    const host = await signUpTeacher(server);
    await dismiss(teacher);

    await teacher.call(
      staffEndpoints.join,
      await host.call(schoolEndpoints.invite, { role: 'teacher' }),
    );

    expect((await teacher.pull()).rows).toMatchObject({
      schools: [{ id: host.user.schoolId }],
      quizzes: { length: 1 },
    });
  });
});

test('a class cannot be handed to a teacher of another school', async () => {
  const { schoolClass, handOver } = await aTaughtClass();

  expect(await outcomeOf(handOver(schoolClass, await signUpTeacher(server)))).toBe('forbidden');
});

test('the principal learns when each teacher last synced', async () => {
  const { principal, teacher } = await aTaughtClass();

  expect(await principal.rows('syncTimes')).toMatchObject([{ id: teacher.user.id }]);
});
