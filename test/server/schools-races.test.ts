import { schoolEndpoints } from '@clicker/core/api/school';
import { recountEverySchool } from '@clicker/server/results/recount';
import { lockScopes } from '@clicker/server/sync/locks';
import { quizzes } from '@clicker/server/tables/quizzes';
import { eq, sql } from 'drizzle-orm';
import { afterAll, expect, test } from 'vitest';
import { aQuiz, edited, several } from '../support/rows';
import { erase, openClass, outcomeOf } from '../support/school';
import { startServer } from '../support/server';
import { signUpStudent } from '../support/server-client';

const server = await startServer();
afterAll(server.stop);

function countWaiting() {
  const isWaiting = sql`datname = current_database() AND wait_event_type = 'Lock'`;
  return server.db.$count(sql`pg_stat_activity`, isWaiting);
}

/** Holds a class's school until each request in turn is waiting on a lock, then lets them go. */
async function overlap({ schoolClass }, ...requests) {
  // The job that counts results runs every minute, and with work to do it would wait here too.
  await recountEverySchool(server.services);

  const outcomes = [];
  await server.db.transaction(async (transaction) => {
    await lockScopes(transaction, [schoolClass.schoolId]);
    for (const request of requests) {
      outcomes.push(outcomeOf(request()));
      await expect.poll(countWaiting, { timeout: 8000 }).toBe(outcomes.length);
    }
  });
  return Promise.all(outcomes);
}

function joining(student, code) {
  return () => student.call(schoolEndpoints.joinClass, { code });
}

test('a push during a change of school is stored in the new school', async () => {
  const room = await openClass(server);
  const student = await signUpStudent(server);
  const renamed = edited(student.user, { name: 'Asha R.' });

  await overlap(room, joining(student, room.code), () => student.pushOne('users', renamed));

  const { schoolId } = room.schoolClass;
  expect(await student.rows('users')).toEqual([{ ...renamed, schoolId }]);
});

test('a push during an erasure leaves nothing behind', async () => {
  const room = await openClass(server);
  const { teacher } = room;

  await overlap(
    room,
    () => erase(teacher),
    () => teacher.pushOne('quizzes', aQuiz(teacher.user)),
  );

  expect(await server.db.$count(quizzes, eq(quizzes.ownerId, teacher.user.id))).toBe(0);
});

test('a join that is sent twice at once makes one entry', async () => {
  const room = await openClass(server);
  const student = await signUpStudent(server);

  await overlap(room, joining(student, room.code), joining(student, room.code));

  expect(await student.rows('enrollments')).toHaveLength(1);
});

test('a code that is replaced while a pupil waits does not let them in', async () => {
  const room = await openClass(server);
  const student = await signUpStudent(server);
  const replacing = () =>
    room.teacher.call(schoolEndpoints.changeClassCode, { classId: room.schoolClass.id });

  expect(await overlap(room, replacing, joining(student, room.code))).toEqual([
    'done',
    'wrongCode',
  ]);
});

test('of a slip and a merge for one name, only the first gets it', async () => {
  const room = await openClass(server);
  const [name] = room.names;
  const { entry } = await room.join();
  const usingSlip = joining(await signUpStudent(server), await room.slipFor(name));

  expect(await overlap(room, usingSlip, () => room.merge(entry, name))).toEqual([
    'done',
    'cannotMerge',
  ]);
});

test('a merge just before an erasure leaves no entry tied', async () => {
  const room = await openClass(server);
  const { student, entry } = await room.join();

  await overlap(
    room,
    () => room.merge(entry, room.names[0]),
    () => erase(student),
  );

  const entries = await room.teacher.rows('enrollments');
  expect(entries.filter(({ studentId }) => studentId !== null)).toEqual([]);
});

test('an untying during a change of school leaves the pupil in the new school', async () => {
  const [oldRoom, newRoom] = await Promise.all(several(2, () => openClass(server)));
  const { student, entry } = await oldRoom.join();
  const untying = () =>
    oldRoom.teacher.call(schoolEndpoints.untieAccount, { enrollmentId: entry.id });

  await overlap(newRoom, joining(student, newRoom.code), untying);

  expect(await student.rows('users')).toMatchObject([{ schoolId: newRoom.schoolClass.schoolId }]);
});

test('pupils who cross between two schools in both directions never deadlock', async () => {
  const rooms = await Promise.all(several(2, () => openClass(server)));
  async function cross(student, route) {
    for (const { join, teach } of route) {
      const [{ entry }] = await Promise.all([
        join(student),
        student.pushOne('users', edited(student.user, {})),
      ]);
      await teach(entry);
    }
    await erase(student);
  }
  const students = await Promise.all(several(12, () => signUpStudent(server)));

  const outcomes = await Promise.all(
    students.map((student, index) =>
      outcomeOf(cross(student, index % 2 ? rooms : rooms.toReversed())),
    ),
  );

  expect(new Set(outcomes)).toEqual(new Set(['done']));
});
