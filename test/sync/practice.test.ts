import { DAY } from '@clicker/core/durations';
import { planFrom } from '@clicker/phone/src/features/assign/plan';
import { afterAll, expect, test } from 'vitest';
import { syncedPhoneOf } from '../support/phone';
import { aCertificate, aFlashcard, aPracticeSheet } from '../support/practice';
import { edited } from '../support/rows';
import { erase, openClass } from '../support/school';
import { startServer } from '../support/server';
import { signUpColleague } from '../support/server-client';

const server = await startServer();
afterAll(server.stop);

async function aPupilWhoHasPractised(practice) {
  const room = await openClass(server);
  const { student, entry } = await room.join();
  const sheet = aPracticeSheet(student.user, practice);
  await student.pushOne('practiceSheets', sheet);
  return { ...room, student, entry, sheet, phone: await syncedPhoneOf(server, room.teacher) };
}

const archive = ({ teacher, schoolClass }) =>
  teacher.pushOne('classes', edited(schoolClass, { archivedAt: 1 }));

test('pushed practice cannot set its own marks', async () => {
  const { student, sheet } = await aPupilWhoHasPractised({ marks: '0' });

  await student.pushOne(
    'practiceSheets',
    edited(sheet, { answers: [{ ...sheet.answers[0], correct: true }] }),
  );

  expect(await student.rows('practiceSheets')).toMatchObject([{ answers: [{ correct: false }] }]);
});

test('earlier practice reaches the teacher of a second class in the school', async () => {
  const { teacher, student, sheet } = await aPupilWhoHasPractised();
  const second = await openClass(server, await signUpColleague(server, teacher));
  const phone = await syncedPhoneOf(server, second.teacher);

  await second.join(student);
  await phone.sync();

  expect(await phone.rows('practiceSheets')).toEqual([sheet]);
});

test.each([
  ['is removed', (room) => room.remove(room.entry)],
  ['deletes their account', (room) => erase(room.student)],
  ['is in an archived class', archive],
])("practice leaves the teacher's phone when the pupil %s", async (_event, happen) => {
  const room = await aPupilWhoHasPractised();

  await happen(room);
  await room.phone.sync();

  expect(await room.phone.rows('practiceSheets')).toEqual([]);
});

test('practice returns with a restored class', async () => {
  const room = await aPupilWhoHasPractised();
  await archive(room);
  await room.phone.sync();

  await room.phone.save({ classes: [room.schoolClass] });
  await room.phone.sync();

  expect(await room.phone.rows('practiceSheets')).toEqual([room.sheet]);
});

test('a flashcard can still be reviewed after a change of school', async () => {
  const { student } = await aPupilWhoHasPractised();
  const card = aFlashcard(student.user);
  await student.pushOne('flashcards', card);

  await (await openClass(server)).join(student);

  expect(await student.pushOne('flashcards', edited(card, { dueAt: 9 }))).toEqual({
    outcome: 'saved',
  });
});

test('a certificate cannot be taken back', async () => {
  const { student } = await aPupilWhoHasPractised();
  const certificate = aCertificate(student.user);
  await student.pushOne('certificates', certificate);

  await student.pushOne('certificates', edited(certificate, { deletedAt: 5 }));

  expect(await student.rows('certificates')).toEqual([certificate]);
});

test.each([
  [13, false],
  [15, true],
])('a question that was right in practice %i days ago is set again: %s', async (days, isSet) => {
  const topicId = 'english-1-letters';
  const at = Date.now() - days * DAY;
  const { phone, schoolClass, entry, sheet } = await aPupilWhoHasPractised({ topicId, at });
  const chapter = { name: 'Letters', topics: [{ id: topicId, name: 'Letters' }] };
  const order = {
    chapter,
    topicId,
    difficulty: null,
    count: 50,
    language: 'en',
    personalised: true,
  };

  const { sets } = await planFrom(phone.store, { classId: schoolClass.id, order });

  const { questions } = sets.find(({ pupil }) => pupil.id === entry.id);
  expect(questions.some(({ bankId }) => bankId === sheet.bankIds[0])).toBe(isSet);
});
