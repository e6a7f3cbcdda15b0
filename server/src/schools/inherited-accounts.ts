import type { Enrollment } from '@clicker/core/rows/enrollment';
import { inArray, type SQL } from 'drizzle-orm';
import type { Transaction } from '../database/connect';
import { inheritingEntries } from '../tables/inheriting-entries';

// A merge outlasts an erased account. The merged entry then inherits whichever account its roster
// name has, so that the pupil's next account gets all their results. An entry with an account of
// its own keeps it when the two are parted. This one must not, or the wrong pupil could keep it.

/** Gives the `others` that inherit from a changed entry, each with the account that it now has. */
export async function passAccountsOn(
  transaction: Transaction,
  changed: Enrollment[],
  others: Enrollment[],
): Promise<Enrollment[]> {
  const inheriting = changed.flatMap(({ id, studentId }) =>
    others
      .filter((entry) => entry.mergedIntoId === id && entry.studentId === null)
      .map((entry) => ({ ...entry, studentId })),
  );

  // The only change to an entry that inherits is the undoing of its merge.
  await transaction.delete(inheritingEntries).where(isAmong(changed));
  for (const { id } of inheriting) {
    await transaction.insert(inheritingEntries).values({ enrollmentId: id }).onConflictDoNothing();
  }
  return inheriting;
}

export async function withoutInheritedAccounts(
  transaction: Transaction,
  entries: Enrollment[],
): Promise<Enrollment[]> {
  const inheriting = await transaction.select().from(inheritingEntries).where(isAmong(entries));
  const ids = new Set(inheriting.map(({ enrollmentId }) => enrollmentId));
  return entries.map((entry) => (ids.has(entry.id) ? { ...entry, studentId: null } : entry));
}

function isAmong(entries: Enrollment[]): SQL {
  const ids = entries.map(({ id }) => id);
  return inArray(inheritingEntries.enrollmentId, ids);
}
