import { DAY } from '@clicker/core/durations';
import { statusOf } from '@clicker/core/homework/status';
import { rewardsOf } from '@clicker/core/rewards/rewards';
import { localDateOf } from '@clicker/phone/src/device/local-date';
import {
  enterFromPaper,
  readAssignmentProgress,
} from '@clicker/phone/src/features/assignments/assignments';
import { readAssignedWork } from '@clicker/phone/src/features/homework/assigned-work';
import { beginWork } from '@clicker/phone/src/features/homework/whole-work';
import { readDaysOfWork } from '@clicker/phone/src/features/progress/history';
import { afterAll, describe, expect, test } from 'vitest';
import { backUp } from '../support/backup';
import { anAssignment, anItem, aStart, doHomework } from '../support/homework';
import { syncedPhoneOf, syncInTurn } from '../support/phone';
import { aPracticeSheet } from '../support/practice';
import { aSheet, edited } from '../support/rows';
import { openClass } from '../support/school';
import { startServer } from '../support/server';

const server = await startServer();
afterAll(server.stop);

/** A pupil who has been set ten questions, with a phone that has them. */
async function setHomework() {
  const room = await openClass(server);
  const { student, entry } = await room.join();
  const assignment = anAssignment(room.schoolClass);
  await room.teacher.push({ assignments: [assignment] });
  const handedIn = async () =>
    (await room.teacher.rows('sheets')).filter(({ activityId }) => activityId === assignment.id);
  return {
    ...room,
    student,
    entry,
    assignment,
    handedIn,
    phone: await syncedPhoneOf(server, student),
  };
}

const workOn = ({ store }) => store.read((db) => readAssignedWork(db, store.userId));

async function rewardsOn({ store }) {
  const days = await store.read((db) => readDaysOfWork(db, store.userId));
  return rewardsOf(days, { now: store.now(), today: localDateOf(store.now()) });
}

describe('homework handed in as 7 of 10, then as 5 of 10 from another phone', () => {
  async function handInTwice() {
    const { student, assignment, phone } = await setHomework();
    const other = await syncedPhoneOf(server, student);
    await doHomework(phone, assignment, 7);
    const earned = await rewardsOn(phone);
    await doHomework(other, assignment, 5);
    await syncInTurn(phone, other, phone);
    return { phones: [phone, other], earned };
  }

  test('is 7 of 10 on both', async () => {
    const { phones } = await handInTwice();

    for (const phone of phones)
      expect(await workOn(phone)).toMatchObject([{ tally: { correct: 7 } }]);
  });

  test('earns one set of coins', async () => {
    const { phones, earned } = await handInTwice();

    for (const phone of phones) expect(await rewardsOn(phone)).toEqual(earned);
  });
});

test('days practised on two phones make one streak', async () => {
  const { student, phone } = await setHomework();
  const other = await syncedPhoneOf(server, student);
  await phone.save({ practiceSheets: [aPracticeSheet(student.user, { at: Date.now() - DAY })] });
  await other.save({ practiceSheets: [aPracticeSheet(student.user, { marks: '110' })] });

  await syncInTurn(phone, other, phone);

  for (const each of [phone, other]) {
    expect(await rewardsOn(each)).toMatchObject({ coins: 3, streak: { days: 2 } });
  }
});

test('a pushed sheet cannot set its own score', async () => {
  const { student, entry, assignment, handedIn } = await setHomework();
  const wrong = aSheet(assignment, entry, 0);
  const answers = wrong.answers.map((answer) => ({ ...answer, correct: true }));

  await student.pushOne('sheets', { ...wrong, answers });

  expect(await handedIn()).toEqual([wrong]);
});

test('a personalised set cannot be swapped for the common one', async () => {
  const { teacher, student, entry, assignment } = await setHomework();
  await teacher.push({ assignmentItems: [anItem(assignment, entry)] });

  const result = await student.pushOne('sheets', aSheet(assignment, entry));

  expect(result).toMatchObject({ outcome: 'refused', reason: 'invalid' });
});

test("a pupil cannot start another class's assignment", async () => {
  const { student, entry } = await setHomework();
  const { assignment } = await setHomework();

  const start = { ...aStart(assignment, entry), classId: entry.classId };

  expect(await student.pushOne('assignmentStarts', start)).toMatchObject({ reason: 'forbidden' });
});

test('a submission ends a draft on another phone', async () => {
  const { student, assignment, phone } = await setHomework();
  const other = await syncedPhoneOf(server, student);
  await beginWork(other.store, assignment.id);
  await doHomework(phone, assignment);

  await syncInTurn(phone, other);

  expect(await workOn(other)).toMatchObject([{ isToDo: false, tally: { correct: 10 } }]);
});

test("an entry from paper loses to the pupil's earlier submission", async () => {
  const { teacher, entry, assignment, phone } = await setHomework();
  const teachersPhone = await syncedPhoneOf(server, teacher);
  const { store } = teachersPhone;
  const pupilsWork = async () =>
    (await store.read((db) => readAssignmentProgress(db, assignment.id))).pupils.find(
      ({ pupil }) => pupil.id === entry.id,
    );
  await doHomework(phone, assignment, 7);
  const choices = new Map([[assignment.questions[0].id, 1]]);
  await enterFromPaper(store, { assignmentId: assignment.id, work: await pupilsWork(), choices });

  await syncInTurn(phone, teachersPhone);

  expect(await pupilsWork()).toMatchObject({ tally: { correct: 7 } });
});

test('a phone that is a week fast does not make work late', async () => {
  const { assignment, phone, handedIn } = await setHomework();
  phone.clock.moveBy(7 * DAY);
  await doHomework(phone, assignment);

  await phone.sync();

  const [sheet] = await handedIn();
  expect(statusOf(assignment.dueAt, sheet, Date.now())).toBe('submitted');
});

describe('work that was done offline still uploads', () => {
  test.each([
    [
      'a withdrawal',
      (set) => set.teacher.pushOne('assignments', edited(set.assignment, { withdrawnAt: 1 })),
    ],
    ["the pupil's removal", (set) => set.remove(set.entry)],
    ['a merge', (set) => set.merge(set.entry, set.names[0])],
    ['a change of school', async (set) => (await openClass(server)).join(set.student)],
  ])('after %s', async (_event, happen) => {
    const set = await setHomework();
    await doHomework(set.phone, set.assignment);

    await happen(set);
    await set.phone.sync();

    expect(await set.handedIn()).toHaveLength(1);
  });
});

test('work that was begun before a merge is still to do', async () => {
  const { assignment, phone, entry, names, merge } = await setHomework();
  await beginWork(phone.store, assignment.id);

  await merge(entry, names[0]);
  await phone.sync();

  expect(await workOn(phone)).toMatchObject([{ isToDo: true, enrollmentId: entry.id }]);
});

test('a pupil who joins later gets only what is still open', async () => {
  const { teacher, schoolClass, assignment, join } = await setHomework();
  await teacher.push({ assignments: [anAssignment(schoolClass, { dueAt: Date.now() - DAY })] });

  const { student } = await join();

  const work = await workOn(await syncedPhoneOf(server, student));
  expect(work).toMatchObject([{ assignment: { id: assignment.id } }]);
});

test("after a restore, a pupil's homework returns once its assignment has", async () => {
  const { teacher, schoolClass, phone } = await setHomework();
  const teachersPhone = await syncedPhoneOf(server, teacher);
  const restore = await backUp(server);
  const lost = anAssignment(schoolClass);
  await teachersPhone.save({ assignments: [lost] });
  await syncInTurn(teachersPhone, phone);
  await doHomework(phone, lost);
  await phone.sync();

  await restore();
  await syncInTurn(phone, teachersPhone, phone, phone);

  expect(await teacher.rows('sheets')).toContainEqual(
    expect.objectContaining({ activityId: lost.id }),
  );
});
