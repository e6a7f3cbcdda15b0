import { schoolEndpoints } from '@clicker/core/api/school';
import { afterAll, describe, expect, test } from 'vitest';
import { syncedPhoneOf, syncInTurn } from '../support/phone';
import { aSession, aSheet, edited, several } from '../support/rows';
import { erase, link, openClass } from '../support/school';
import { startServer } from '../support/server';
import { signUpParent, signUpStudent } from '../support/server-client';

const server = await startServer();
afterAll(server.stop);

/** A student who has one sheet, in a class of a new school. */
async function pupilWithSheet() {
  const room = await openClass(server);
  const { student, entry } = await room.join();
  return { ...room, student, entry, ...(await room.teach(entry)) };
}

describe('a student', () => {
  test("gets a class's earlier sessions on joining it", async () => {
    const { teacher, student } = await pupilWithSheet();
    const second = await openClass(server, teacher);
    const phone = await syncedPhoneOf(server, student);

    await second.join(student);
    await phone.sync();

    expect(await phone.rows('sessions')).toContainEqual(second.lesson.sessions[0]);
  });

  test("gets a roster name's earlier sheets on being merged into it", async () => {
    const { student, entry, names, lesson, sheets, merge } = await pupilWithSheet();
    const phone = await syncedPhoneOf(server, student);

    await merge(entry, names[0]);
    await phone.sync();

    expect(await phone.rows('sheets')).toEqual([...sheets, lesson.sheets[0]]);
  });

  test("loses that name's sheets when the merge is undone", async () => {
    const { teacher, student, entry, names, sheets, merge } = await pupilWithSheet();
    await merge(entry, names[0]);
    const phone = await syncedPhoneOf(server, student);

    await teacher.call(schoolEndpoints.undoMerge, { enrollmentId: entry.id });
    await phone.sync();

    expect(await phone.rows('sheets')).toEqual(sheets);
  });

  test('keeps only their own work on being removed', async () => {
    const { student, entry, session, sheets, remove } = await pupilWithSheet();
    const phone = await syncedPhoneOf(server, student);

    await remove(entry);
    await phone.sync();

    expect(await phone.rows('classes')).toEqual([]);
    expect(await phone.rows('sessions')).toEqual([session]);
    expect(await phone.rows('sheets')).toEqual(sheets);
  });

  test('keeps a lost class until the last page has arrived', async () => {
    const { student, entry, teach, remove } = await pupilWithSheet();
    await Promise.all(several(30, () => teach(entry)));
    const phone = await syncedPhoneOf(server, student);
    await phone.restart();
    await remove(entry);
    phone.network.beforeNextReply('/changes', () => phone.network.disconnect());
    await phone.sync();
    expect(await phone.rows('classes')).toHaveLength(1);

    phone.network.connect();
    await phone.sync();

    expect(await phone.rows('classes')).toEqual([]);
  });

  test('gets the class back when the removal is undone', async () => {
    const { teacher, student, entry, remove } = await pupilWithSheet();
    await remove(entry);
    const phone = await syncedPhoneOf(server, student);
    const removed = await teacher.row('enrollments', entry.id);

    await teacher.pushOne('enrollments', edited(removed, { deletedAt: null }));
    await phone.sync();

    expect(await phone.rows('classes')).toHaveLength(1);
  });

  test('uploads an edit that was made before a change of school', async () => {
    const { teacher, join } = await openClass(server);
    const student = await signUpStudent(server);
    const phone = await syncedPhoneOf(server, student);
    await phone.save({ users: [{ ...student.user, name: 'Asha R.' }] });

    await join(student);
    await phone.sync();

    const { schoolId } = teacher.user;
    expect(await student.rows('users')).toMatchObject([{ name: 'Asha R.', schoolId }]);
    expect(await phone.rows('users')).toEqual(await student.rows('users'));
  });

  test("keeps the old school's sheets in a new school", async () => {
    const { student, sheets } = await pupilWithSheet();
    const phone = await syncedPhoneOf(server, student);
    const elsewhere = await openClass(server);

    await elsewhere.join(student);
    await phone.sync();

    expect(await phone.rows('schools')).toMatchObject([{ id: elsewhere.schoolClass.schoolId }]);
    expect(await phone.rows('sheets')).toEqual(sheets);
  });
});

describe('a lesson that uploads after a removal', () => {
  test('reaches the pupil from a phone that was offline', async () => {
    const { teacher, schoolClass, student, entry, remove } = await pupilWithSheet();
    const teachersPhone = await syncedPhoneOf(server, teacher);
    const session = aSession(schoolClass);
    await teachersPhone.save({ sessions: [session], sheets: [aSheet(session, entry)] });
    await remove(entry);
    const phone = await syncedPhoneOf(server, student);

    await syncInTurn(teachersPhone, phone);

    expect(await phone.rows('sheets')).toHaveLength(2);
  });

  test('arrives whole when a parent syncs between its session and its sheet', async () => {
    const { teacher, student, entry, teach, remove } = await pupilWithSheet();
    await remove(entry);
    const { session } = await teach();
    const phone = await syncedPhoneOf(server, await signUpParent(server, student));

    await teacher.pushOne('sheets', aSheet(session, entry));
    await phone.sync();

    expect(await phone.rows('sessions')).toContainEqual(session);
  });
});

describe('a parent with children in two schools', () => {
  async function family() {
    const [elder, younger] = await Promise.all(several(2, pupilWithSheet));
    const parent = await signUpParent(server, elder.student);
    const phone = await syncedPhoneOf(server, parent);
    await link(parent, younger.student);
    await phone.sync();
    return { elder, younger, parent, phone };
  }

  test('gets the earlier sheets of a child who is linked later', async () => {
    const { elder, younger, phone } = await family();

    expect(await phone.rows('sheets')).toEqual([...elder.sheets, ...younger.sheets]);
  });

  test('gets many pages of new sheets from both', async () => {
    const { elder, younger, phone } = await family();

    await Promise.all(several(30, () => elder.teach(elder.entry)));
    await Promise.all(several(30, () => younger.teach(younger.entry)));
    await phone.sync();

    expect(await phone.rows('sheets')).toHaveLength(62);
  });

  test('loses only the child who is unlinked', async () => {
    const { elder, younger, parent, phone } = await family();
    const [{ id: linkId }] = await elder.student.rows('parentLinks');

    await parent.call(schoolEndpoints.unlink, { linkId });
    await phone.sync();

    expect(await phone.rows('sheets')).toEqual(younger.sheets);
    expect(await phone.rows('users')).toHaveLength(2);
  });

  test('loses a child whose account is erased', async () => {
    const { elder, younger, phone } = await family();

    await erase(elder.student);
    await phone.sync();

    expect(await phone.rows('sheets')).toEqual(younger.sheets);
    expect(await phone.rows('parentLinks')).toHaveLength(1);
  });
});

describe('a pull restarts only for those who gain or lose rows', () => {
  test.each([
    ['a newcomer joins', [], ({ join }) => join()],
    ['a lesson is taught', [], ({ teach, entry }) => teach(entry)],
    ['the pupil is merged', ['student', 'parent'], (room) => room.merge(room.entry, room.names[0])],
    ['the pupil is removed', ['student', 'parent'], ({ remove, entry }) => remove(entry)],
    ['a second parent links', ['student'], ({ student }) => signUpParent(server, student)],
  ])('when %s: %j', async (_event, expected, act) => {
    const room = await pupilWithSheet();
    const { teacher, student } = room;
    const parent = await signUpParent(server, student);
    const classmate = await signUpStudent(server, room.code);
    const people = Object.entries({ teacher, student, parent, classmate });
    const before = await Promise.all(people.map(([, person]) => person.pull()));

    await act(room);

    const after = await Promise.all(
      people.map(([, person], index) => person.pull({ since: before[index].cursor })),
    );
    const restarted = people.filter((_, index) => after[index].restarted).map(([who]) => who);
    expect(restarted).toEqual(expected);
  });
});
