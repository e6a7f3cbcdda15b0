import { planAdditions } from '@clicker/core/roster/additions';
import { inRollOrder } from '@clicker/core/roster/order';
import type { Enrollment, RosterEntry } from '@clicker/core/rows/enrollment';
import { and, eq } from 'drizzle-orm';
import { firstRow } from '../../store/first-row';
import { enrollments, isOnRoster } from '../../store/school-tables';
import type { Database, Store } from '../../store/store';

/** Joined by the class code, and not yet numbered or merged by the teacher. */
export function isNewcomer({ studentId, rollNumber }: Enrollment): boolean {
  return studentId !== null && rollNumber === null;
}

export async function readPupils(db: Database, classId: string): Promise<Enrollment[]> {
  return inRollOrder(
    await db
      .select()
      .from(enrollments)
      .where(and(eq(enrollments.classId, classId), isOnRoster)),
  );
}

export async function readPupil(db: Database, enrollmentId: string): Promise<Enrollment> {
  return firstRow(await db.select().from(enrollments).where(eq(enrollments.id, enrollmentId)));
}

export function readMergedInto(db: Database, enrollmentId: string): Promise<Enrollment[]> {
  return db.select().from(enrollments).where(eq(enrollments.mergedIntoId, enrollmentId));
}

/** Adds those of `entries` who are not on the roster yet. */
export function addPupils(
  store: Store,
  { classId, entries }: { classId: string; entries: readonly RosterEntry[] },
): Promise<void> {
  return store.edit(async ({ db, save }) => {
    const { added } = planAdditions(await readPupils(db, classId), entries);
    await save(
      'enrollments',
      added.map(({ rosterName, rollNumber }) => ({
        id: store.newId(),
        classId,
        rosterName,
        rollNumber,
        studentId: null,
        mergedIntoId: null,
        clickerId: null,
        joinedAt: store.now(),
        deletedAt: null,
      })),
    );
  });
}

export function editPupil(
  store: Store,
  changes: Pick<Enrollment, 'id'> & Partial<Enrollment>,
): Promise<void> {
  return store.edit(async ({ db, save }) => {
    await save('enrollments', [{ ...(await readPupil(db, changes.id)), ...changes }]);
  });
}

/** Their sheets stay, so past sessions keep their results. */
export function removePupil(store: Store, id: string): Promise<void> {
  return editPupil(store, { id, deletedAt: store.now() });
}
