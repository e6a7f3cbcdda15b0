import { schoolEndpoints } from '@clicker/core/api/school';
import { expect } from 'vitest';
import { link, outcomeOf } from '../../support/school';
import { inNameOrder, type World } from './world';

async function entriesInSchool({ teacher }: World) {
  const entries = inNameOrder(await teacher.rows('enrollments'));
  const unmerged = entries.filter((entry) => entry.mergedIntoId === null);
  return {
    merged: entries.filter((entry) => entry.mergedIntoId !== null),
    tied: unmerged.filter((entry) => entry.studentId !== null),
    free: unmerged.filter((entry) => entry.studentId === null && entry.deletedAt === null),
  };
}

async function joinByCode({ dice, teacher, student }: World) {
  const { joinCode } = dice.pick(inNameOrder(await teacher.rows('classes')));
  await student.call(schoolEndpoints.joinClass, { code: joinCode! });
}

async function joinBySlip(world: World) {
  const entry = world.dice.pick((await entriesInSchool(world)).free);
  if (!entry) return;
  const { id: enrollmentId, classId } = entry;
  const { slips } = await world.teacher.call(schoolEndpoints.issueSlips, { classId, enrollmentId });
  const joining = world.student.call(schoolEndpoints.joinClass, slips[0]);
  expect(await outcomeOf(joining)).toBeOneOf(['done', 'cannotMerge']);
}

async function studyInOtherSchool({ otherSchool, student }: World) {
  const { entry } = await otherSchool.join(student);
  await otherSchool.teach(entry);
}

async function mergeOrUndo(world: World) {
  const { dice, teacher } = world;
  const { merged, tied, free } = await entriesInSchool(world);
  const entry = dice.pick([...merged, ...tied]);
  const name = dice.pick(free.filter(({ classId }) => classId === entry?.classId));

  if (entry?.mergedIntoId) {
    await teacher.call(schoolEndpoints.undoMerge, { enrollmentId: entry.id });
  } else if (name) {
    const merging = teacher.call(schoolEndpoints.merge, {
      enrollmentId: entry.id,
      intoId: name.id,
    });
    expect(await outcomeOf(merging)).toBeOneOf(['done', 'cannotMerge']);
  }
}

async function untie(world: World) {
  const entry = world.dice.pick((await entriesInSchool(world)).tied);
  if (entry) await world.teacher.call(schoolEndpoints.untieAccount, { enrollmentId: entry.id });
}

async function linkOrUnlink({ parent, student }: World) {
  const [existing] = await parent.rows('parentLinks');
  if (existing) await parent.call(schoolEndpoints.unlink, { linkId: existing.id });
  else await link(parent, student);
}

/** What changes on the server at once, behind the phones' backs. */
export const REQUESTS = [
  joinByCode,
  joinBySlip,
  studyInOtherSchool,
  mergeOrUndo,
  mergeOrUndo,
  untie,
  linkOrUnlink,
];
