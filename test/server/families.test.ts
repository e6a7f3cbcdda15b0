import { schoolEndpoints } from '@clicker/core/api/school';
import { MAX_CHILDREN, MAX_PARENTS } from '@clicker/server/families/links';
import { GUESS_LIMITS } from '@clicker/server/limits/guessing';
import { afterAll, expect, test } from 'vitest';
import { link, outcomeOf } from '../support/school';
import { startServer } from '../support/server';
import { signUpParent, signUpStudent } from '../support/server-client';

const server = await startServer();
afterAll(server.stop);

async function family() {
  const child = await signUpStudent(server);
  const parent = await signUpParent(server, child);
  const [{ id: linkId }] = await parent.rows('parentLinks');
  return { child, parent, linkId };
}

test('a link code serves one parent', async () => {
  const [first, second] = [await family(), await family()];
  const child = await signUpStudent(server);
  const issued = await child.call(schoolEndpoints.issueLinkCode, {});
  await first.parent.call(schoolEndpoints.linkChild, issued);

  expect(await outcomeOf(second.parent.call(schoolEndpoints.linkChild, issued))).toBe('wrongCode');
});

test('linking to the same child again adds no link', async () => {
  const { child, parent } = await family();

  await link(parent, child);

  expect(await parent.rows('parentLinks')).toHaveLength(1);
});

test('a child is sent nothing about a sibling', async () => {
  const { child, parent } = await family();
  const sibling = await signUpStudent(server);

  await link(parent, sibling);

  expect(JSON.stringify(await child.pull())).not.toContain(sibling.user.id);
});

test('a parent whom the child unlinks is sent only their own row', async () => {
  const { child, parent, linkId } = await family();

  await child.call(schoolEndpoints.unlink, { linkId });

  expect((await parent.pull()).rows).toEqual({ users: [parent.user] });
});

test('ending a link again leaves a newer one alone', async () => {
  const { child, parent, linkId } = await family();
  await parent.call(schoolEndpoints.unlink, { linkId });
  await link(parent, child);

  await parent.call(schoolEndpoints.unlink, { linkId });

  expect(await parent.rows('parentLinks')).toHaveLength(1);
});

test("an unknown link is refused as someone else's is", async () => {
  const { parent } = await family();

  const unlinking = parent.call(schoolEndpoints.unlink, { linkId: crypto.randomUUID() });

  expect(await outcomeOf(unlinking)).toBe('forbidden');
});

test('a child with all the parents allowed gets no further code', async () => {
  const child = await signUpStudent(server);
  for (let count = 0; count < MAX_PARENTS; count++) await signUpParent(server, child);

  expect(await outcomeOf(child.call(schoolEndpoints.issueLinkCode, {}))).toBe('tooManyLinks');
});

test('a parent with all the children allowed links no more', async () => {
  const { parent } = await family();
  for (let count = 1; count < MAX_CHILDREN; count++)
    await link(parent, await signUpStudent(server));

  expect(await outcomeOf(link(parent, await signUpStudent(server)))).toBe('tooManyLinks');
});

test.each([
  ['parent', 'linkChild', 'parentLink', 'AAAAAA'],
  ['child', 'joinClass', 'class', '000000'],
  ['child', 'joinClass', 'slip', '0000000000'],
])('a %s calling %s cannot keep guessing %s codes', async (who, endpoint, kind, code) => {
  const guesser = (await family())[who];
  const guess = () => outcomeOf(guesser.call(schoolEndpoints[endpoint], { code }));
  for (let count = 0; count < GUESS_LIMITS[kind].perSubject; count++) await guess();

  expect(await guess()).toBe('tooManyAttempts');
});
