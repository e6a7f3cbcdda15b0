import { discardRefusal, readRefusals } from '@clicker/phone/src/sync/refusals';
import { writeRows } from '@clicker/server/sync/write-rows';
import { accounts } from '@clicker/server/tables/accounts';
import { classes } from '@clicker/server/tables/classes';
import { inArray, sql } from 'drizzle-orm';
import { afterAll, describe, expect, test } from 'vitest';
import { openPhone, syncInTurn, teacherWithTwoDevices } from '../support/phone';
import { aLesson, anEnrollment, aQuiz, several } from '../support/rows';
import { startServer } from '../support/server';
import { signUpColleague } from '../support/server-client';

const server = await startServer();
afterAll(server.stop);

describe('a class changes hands', () => {
  async function lessonToHandOver() {
    const { teacher, user, phone } = await teacherWithTwoDevices(server);
    const colleague = await signUpColleague(server, teacher);
    const colleaguesPhone = await openPhone(server, colleague.credentials);
    await phone.save(aLesson(user));
    await syncInTurn(phone, colleaguesPhone);
    const [schoolClass] = await teacher.rows('classes');

    const handOver = () =>
      server.db.transaction(async (transaction) => {
        const handedOver = { ...schoolClass, teacherId: colleague.user.id };
        await writeRows(transaction, classes, schoolClass.schoolId, [handedOver]);
        await transaction
          .update(accounts)
          .set({ accessVersion: sql`${accounts.accessVersion} + 1` })
          .where(inArray(accounts.userId, [user.id, colleague.user.id]));
      });
    return { user, phone, colleaguesPhone, schoolClass, handOver };
  }

  test('its old rows reach the new teacher', async () => {
    const { colleaguesPhone, handOver } = await lessonToHandOver();

    await handOver();
    await colleaguesPhone.sync();

    expect(await colleaguesPhone.rows('sheets')).toHaveLength(3);
  });

  test("only its rows leave the old teacher's phone", async () => {
    const { phone, handOver } = await lessonToHandOver();

    await handOver();
    await phone.sync();

    expect(await phone.rows('classes')).toEqual([]);
    expect(await phone.rows('sheets')).toEqual([]);
    expect(await phone.rows('quizzes')).toHaveLength(1);
  });

  test('rows leave only after the last page, even when that follows a restart', async () => {
    const { user, phone, handOver } = await lessonToHandOver();
    await phone.save({ quizzes: several(99, () => aQuiz(user)) });
    await phone.sync();
    await handOver();
    phone.network.beforeNextReply('/changes', () => phone.network.disconnect());
    await phone.sync();
    expect(await phone.rows('sheets')).toHaveLength(3);

    await phone.restart();
    phone.network.connect();
    await phone.sync();

    expect(await phone.rows('sheets')).toEqual([]);
    expect(await phone.rows('quizzes')).toHaveLength(100);
  });

  test("unsent work stays on the old teacher's phone", async () => {
    const { phone, schoolClass, handOver } = await lessonToHandOver();
    await handOver();
    await phone.save({ enrollments: [anEnrollment(schoolClass, { rosterName: 'Newcomer' })] });

    await phone.sync();

    expect(await phone.rows('enrollments')).toMatchObject([{ rosterName: 'Newcomer' }]);
  });

  test('discarding an older refused edit does not bring the class back', async () => {
    const { phone, schoolClass, handOver } = await lessonToHandOver();
    await phone.save({ classes: [{ ...schoolClass, name: '' }] });
    await phone.sync();
    await handOver();
    await phone.sync();

    const [refusal] = await phone.store.read(readRefusals);
    await discardRefusal(phone.store, refusal.entryId);

    expect(await phone.rows('classes')).toEqual([]);
  });
});
