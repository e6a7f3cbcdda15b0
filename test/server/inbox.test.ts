import { schoolEndpoints } from '@clicker/core/api/school';
import { afterAll, expect, test } from 'vitest';
import { anAssignment } from '../support/homework';
import { edited } from '../support/rows';
import { erase, link, openClass, outcomeOf } from '../support/school';
import { startServer } from '../support/server';
import { apiOf, signUpParent } from '../support/server-client';

const server = await startServer();
afterAll(server.stop);

const inboxOf = async ({ accessToken }) => (await apiOf(server).inbox(accessToken)).notifications;

async function aFamilyWithHomework() {
  const room = await openClass(server);
  const { student } = await room.join();
  const parent = await signUpParent(server, student);
  const assignment = anAssignment(room.schoolClass);
  await room.teacher.pushOne('assignments', assignment);
  return { ...room, student, parent, assignment };
}

test('an assignment notifies the parent', async () => {
  const { parent, assignment } = await aFamilyWithHomework();

  expect(await inboxOf(parent)).toMatchObject([
    { type: 'assignment', assignmentId: assignment.id, dueAt: assignment.dueAt },
  ]);
});

test('a resent assignment notifies nobody twice', async () => {
  const { teacher, parent, assignment } = await aFamilyWithHomework();
  const before = await inboxOf(parent);

  await teacher.pushOne('assignments', assignment);

  expect(await inboxOf(parent)).toEqual(before);
});

test('a new due date changes the one notification', async () => {
  const { teacher, parent, assignment } = await aFamilyWithHomework();
  const dueAt = assignment.dueAt + 1;

  await teacher.pushOne('assignments', edited(assignment, { dueAt }));

  expect(await inboxOf(parent)).toMatchObject([{ dueAt }]);
});

test('twins in one class make one notification', async () => {
  const { parent, join } = await aFamilyWithHomework();

  await link(parent, (await join()).student);

  expect(await inboxOf(parent)).toMatchObject([{ childNames: { length: 2 } }]);
});

test('a parent who links later is told of open work', async () => {
  const { student } = await aFamilyWithHomework();

  expect(await inboxOf(await signUpParent(server, student))).toHaveLength(1);
});

test('withdrawn work leaves the inbox', async () => {
  const { teacher, parent, assignment } = await aFamilyWithHomework();

  await teacher.pushOne('assignments', edited(assignment, { withdrawnAt: 1 }));

  expect(await inboxOf(parent)).toEqual([]);
});

test("an unlinked child's work leaves the inbox", async () => {
  const { parent } = await aFamilyWithHomework();
  const [{ id: linkId }] = await parent.rows('parentLinks');

  await parent.call(schoolEndpoints.unlink, { linkId });

  expect(await inboxOf(parent)).toEqual([]);
});

test('a parent who has notifications can delete their account', async () => {
  const { parent } = await aFamilyWithHomework();

  expect(await outcomeOf(erase(parent))).toBe('done');
});
