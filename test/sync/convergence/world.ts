import type { Class } from '@clicker/core/rows/class';
import type { Enrollment } from '@clicker/core/rows/enrollment';
import type { Quiz } from '@clicker/core/rows/quiz';
import type { Sheet } from '@clicker/core/rows/sheet';
import { syncedPhoneOf } from '../../support/phone';
import { openClass } from '../../support/school';
import type { TestServer } from '../../support/server';
import { signUpParent } from '../../support/server-client';
import { Dice } from './dice';

export type World = Awaited<ReturnType<typeof openWorld>>;
export type Phone = World['familyPhone'];

/** A teacher with two phones, a family with one, and a second school that the pupil can move to. */
export async function openWorld(server: TestServer, seed: number) {
  const dice = new Dice(seed);
  const { teacher, join } = await openClass(server);
  const { student } = await join();
  const parent = await signUpParent(server, student);
  const teachersPhones = [
    await syncedPhoneOf(server, teacher),
    await syncedPhoneOf(server, teacher),
  ];
  const familyMember = dice.pick([student, parent]);
  const familyPhone = await syncedPhoneOf(server, familyMember);
  let names = 0;

  return {
    dice,
    teacher,
    student,
    parent,
    familyMember,
    teachersPhones,
    familyPhone,
    phones: [...teachersPhones, familyPhone],
    otherSchool: await openClass(server),
    /** Every sheet that a lesson on one of the phones has made. */
    taught: [] as Sheet[],
    /** Now and then it is blank, which the server refuses. */
    newName: () => (dice.below(6) === 0 ? '' : `Name ${++names}`),
  };
}

/** Ids are random, so a seed would not repeat itself if it chose among rows by their order. */
export function inNameOrder<Row extends Class | Enrollment | Quiz>(rows: Row[]) {
  return rows.toSorted((a, b) => nameOf(a).localeCompare(nameOf(b)) || a.updatedAt - b.updatedAt);
}

function nameOf(row: Class | Enrollment | Quiz) {
  if ('rosterName' in row) return `${row.rosterName} ${row.rollNumber}`;
  return 'title' in row ? row.title : row.name;
}
