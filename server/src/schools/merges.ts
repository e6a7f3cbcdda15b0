import { type Enrollment, isOnRoster } from '@clicker/core/rows/enrollment';
import { HttpError } from '../http/errors';
import { awaitsAccount, entryOf } from './roster';

// Each of these takes all of a class's entries and gives those that change. It gives none when
// its work is already done, so a request can be repeated.

/** Counts an entry that has an account as a roster name that has none. */
export function merge(entries: Enrollment[], enrollmentId: string, intoId: string): Enrollment[] {
  const joined = entryOf(entries, enrollmentId);
  const target = entryOf(entries, intoId);
  if (joined.mergedIntoId === target.id) return [];

  const wouldChain = entries.some((entry) => entry.mergedIntoId === joined.id);
  const canGive = isOnRoster(joined) && joined.studentId !== null && !wouldChain;
  if (!canGive || !awaitsAccount(target)) throw new HttpError('cannotMerge');

  return [
    { ...joined, mergedIntoId: target.id },
    { ...target, studentId: joined.studentId },
  ];
}

export function undoMerge(entries: Enrollment[], enrollmentId: string): Enrollment[] {
  const joined = entryOf(entries, enrollmentId);
  if (joined.mergedIntoId === null) return [];

  const target = entryOf(entries, joined.mergedIntoId);
  const parted = { ...joined, mergedIntoId: null };
  // A merge outlasts an erased account, and the name may have been tied to another since.
  if (target.studentId !== joined.studentId) return [parted];
  return [parted, { ...target, studentId: null }];
}

export function untie(entries: Enrollment[], enrollmentId: string): Enrollment[] {
  const tied = entryOf(entries, enrollmentId);
  if (tied.studentId === null) return [];
  // A merged entry shares its account with its roster name, which is the one to untie.
  if (tied.mergedIntoId !== null) throw new HttpError('forbidden');

  const joined = entries.find(
    (entry) => entry.mergedIntoId === tied.id && entry.studentId === tied.studentId,
  );
  return joined ? undoMerge(entries, joined.id) : [{ ...tied, studentId: null }];
}
