import { afterAll, describe, expect, test } from 'vitest';
import { anEnrollment, aSheet, edited } from '../support/rows';
import { startServer } from '../support/server';
import { gatherCast, MEMBERS, SIGNED_IN, whoOf } from './cast';

const server = await startServer();
afterAll(server.stop);

const { people, teacher, schoolClass, entry, names, session, otherSchool } =
  await gatherCast(server);

/** The row before and after its reader has pushed these changes to it. */
async function pushChanges(person, table, id, changes) {
  const before = await person.row(table, id);
  await person.pushOne(table, edited(before, changes));
  return { before, after: await person.row(table, id) };
}

describe.each(MEMBERS)('the %s', (who) => {
  const person = people[who];

  test('changes their own name and settings', async () => {
    const own = { name: 'Lakshmi', language: 'kn', secondResponse: true, showIdk: true };

    const { after } = await pushChanges(person, 'users', person.user.id, own);

    expect(after).toMatchObject(own);
  });

  test.each([
    ['role', who === 'principal' ? 'teacher' : 'principal'],
    ['pro', true],
    ['schoolId', otherSchool.schoolClass.schoolId],
    ['createdAt', 1],
    ['deletedAt', 1],
  ])('cannot set their %s', async (field, value) => {
    const { before, after } = await pushChanges(person, 'users', person.user.id, {
      [field]: value,
    });

    expect(after).toEqual(edited(before, {}));
  });
});

test.each([
  ['grade', 9],
  ['board', 'ICSE'],
])('only students set their %s', async (field, value) => {
  async function sets(who) {
    const { after } = await pushChanges(people[who], 'users', people[who].user.id, {
      [field]: value,
    });
    return after[field] === value;
  }

  expect(await whoOf(MEMBERS, sets)).toEqual(['student', 'classmate']);
});

describe("a teacher's push", () => {
  test.each([
    ['tie an entry', names[1], { studentId: people['outside student'].user.id }],
    ['untie an entry', entry, { studentId: null }],
    ['merge an entry', entry, { mergedIntoId: names[1].id }],
  ])('cannot %s', async (_deed, { id }, changes) => {
    const { before, after } = await pushChanges(teacher, 'enrollments', id, changes);

    expect(after).toEqual(edited(before, {}));
  });

  test.each([
    ['studentId', people['outside student'].user.id],
    ['mergedIntoId', entry.id],
  ])("cannot set a new entry's %s", async (field, value) => {
    const plain = anEnrollment(schoolClass);

    await teacher.pushOne('enrollments', { ...plain, [field]: value });

    expect(await teacher.row('enrollments', plain.id)).toEqual(plain);
  });
});

test("only the teacher's push adds a sheet for a pupil", async () => {
  async function adds(who) {
    const { outcome } = await people[who].pushOne('sheets', aSheet(session, names[1]));
    return outcome === 'saved';
  }

  // The teacher goes last, so that the sheet is new to everyone.
  expect(await whoOf(SIGNED_IN.toReversed(), adds)).toEqual(['teacher']);
});
