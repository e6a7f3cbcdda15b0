import { discardRefusal, readRefusals, retryRefusals } from '@clicker/phone/src/sync/refusals';
import { aClass, anEnrollment, aQuiz, aSession, aSheet } from '../../support/rows';
import { inNameOrder, type World } from './world';

/** One of the teacher's phones, and a class as that phone has it. */
async function pickClass({ dice, teachersPhones }: World) {
  const phone = dice.pick(teachersPhones);
  const schoolClass = dice.pick(inNameOrder(await phone.rows('classes')));
  const entries = inNameOrder(await phone.rows('enrollments'));
  return {
    phone,
    schoolClass,
    roster: entries.filter(({ classId }) => classId === schoolClass.id),
  };
}

async function teachLesson(world: World) {
  const { phone, schoolClass, roster } = await pickClass(world);
  const session = aSession(schoolClass);
  const sheets = roster
    .filter((entry) => entry.deletedAt === null && entry.mergedIntoId === null)
    .map((entry) => aSheet(session, entry, world.dice.below(3)));
  await phone.save({ sessions: [session], sheets });
  world.taught.push(...sheets);
}

async function addClass({ dice, teacher, teachersPhones, newName }: World) {
  const schoolClass = aClass(teacher.user, { name: newName() });
  const enrollments = [anEnrollment(schoolClass, { rosterName: newName() })];
  await dice.pick(teachersPhones).save({ classes: [schoolClass], enrollments });
}

async function renameClass(world: World) {
  const { phone, schoolClass } = await pickClass(world);
  await phone.save({ classes: [{ ...schoolClass, name: world.newName() }] });
}

async function addOrRenamePupil(world: World) {
  const { phone, schoolClass, roster } = await pickClass(world);
  const entry = world.dice.pick([anEnrollment(schoolClass), ...roster]);
  await phone.save({ enrollments: [{ ...entry, rosterName: world.newName() }] });
}

async function removeOrReadmitStudent({ dice, teachersPhones }: World) {
  const phone = dice.pick(teachersPhones);
  const entries = inNameOrder(await phone.rows('enrollments'));
  const entry = dice.pick(entries.filter(({ studentId }) => studentId !== null));
  if (!entry) return;
  const deletedAt = entry.deletedAt === null ? phone.clock.now() : null;
  await phone.save({ enrollments: [{ ...entry, deletedAt }] });
}

async function addOrRenameQuiz({ dice, teacher, teachersPhones, newName }: World) {
  const phone = dice.pick(teachersPhones);
  const quiz = dice.pick([aQuiz(teacher.user), ...inNameOrder(await phone.rows('quizzes'))]);
  await phone.save({ quizzes: [{ ...quiz, title: newName() }] });
}

async function renameSelf({ dice, phones, newName }: World) {
  const phone = dice.pick(phones);
  const self = (await phone.rows('users')).find(({ id }) => id === phone.store.userId)!;
  await phone.save({ users: [{ ...self, name: newName() }] });
}

function retryRefused({ dice, phones }: World) {
  return retryRefusals(dice.pick(phones).store);
}

/** Never a sheet, since those answers would be gone by the teacher's own choice. */
async function discardRefused({ dice, phones }: World) {
  const { store } = dice.pick(phones);
  const refusal = dice.pick(
    (await store.read(readRefusals)).filter(({ table }) => table !== 'sheets'),
  );
  if (refusal) await discardRefusal(store, refusal.entryId);
}

/** What is done on a phone with no need of a network. One listed twice is twice as likely. */
export const EDITS = [
  teachLesson,
  teachLesson,
  teachLesson,
  addClass,
  renameClass,
  addOrRenamePupil,
  removeOrReadmitStudent,
  addOrRenameQuiz,
  renameSelf,
  retryRefused,
  discardRefused,
];
