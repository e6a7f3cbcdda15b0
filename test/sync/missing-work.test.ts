import { DAY } from '@clicker/core/durations';
import { afterAll, expect, test } from 'vitest';
import { readMissingWork } from '../../phone/src/features/insights/missing-work';
import { anAssignment } from '../support/homework';
import { syncedPhoneOf } from '../support/phone';
import { aClass, anEnrollment, aSheet } from '../support/rows';
import { startServer } from '../support/server';
import { signUpTeacher } from '../support/server-client';

const server = await startServer();
afterAll(server.stop);

const NOW = Date.now();

async function countMissing({ changes = {}, joinedAt = 0, isHandedIn = false } = {}) {
  const teacher = await signUpTeacher(server);
  const taught = aClass(teacher.user);
  const pupil = anEnrollment(taught, { joinedAt });
  const assignment = anAssignment(taught, { dueAt: NOW - DAY, ...changes });
  const phone = await syncedPhoneOf(server, teacher);
  await phone.save({
    classes: [taught],
    enrollments: [pupil],
    assignments: [assignment],
    sheets: isHandedIn ? [aSheet(assignment, pupil)] : [],
  });

  return (await phone.store.read((db) => readMissingWork(db, pupil, null, NOW))).length;
}

test('overdue work is missing', async () => {
  expect(await countMissing()).toBe(1);
});

test.each([
  ['has been handed in', { isHandedIn: true }],
  ['is not yet due', { changes: { dueAt: NOW + DAY } }],
  ['was withdrawn', { changes: { withdrawnAt: NOW } }],
  ['was due before the pupil joined', { joinedAt: NOW }],
])('work that %s is not missing', async (_what, facts) => {
  expect(await countMissing(facts)).toBe(0);
});
