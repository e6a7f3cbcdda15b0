import type { Class, ClassDetails } from '@clicker/core/rows/class';
import { and, count, eq, getTableColumns, isNull, max, sql } from 'drizzle-orm';
import { firstRow } from '../../store/first-row';
import { sessions } from '../../store/result-tables';
import { classes, enrollments, isOnRoster } from '../../store/school-tables';
import type { Database, Store } from '../../store/store';
import { readUser } from '../settings/user';

export interface ListedClass extends Class {
  pupilCount: number;
  lastSessionAt: number | null;
}

export function readClasses(db: Database): Promise<ListedClass[]> {
  const lastSession = db
    .select({ startedAt: max(sessions.startedAt) })
    .from(sessions)
    .where(and(eq(sessions.classId, classes.id), isNull(sessions.deletedAt)));
  return db
    .select({
      ...getTableColumns(classes),
      pupilCount: count(enrollments.id),
      lastSessionAt: sql<number | null>`${lastSession}`,
    })
    .from(classes)
    .leftJoin(enrollments, and(eq(enrollments.classId, classes.id), isOnRoster))
    .where(isNull(classes.deletedAt))
    .groupBy(classes.id)
    .orderBy(classes.grade, classes.name);
}

export async function readClass(db: Database, classId: string): Promise<Class> {
  return firstRow(await db.select().from(classes).where(eq(classes.id, classId)));
}

/** Returns the new class's id. */
export function createClass(store: Store, details: ClassDetails): Promise<string> {
  return store.edit(async ({ db, save }) => {
    const { id: teacherId, schoolId } = await readUser(db, store.userId);
    if (!schoolId) throw new Error('Only a teacher in a school can create a class.');
    const id = store.newId();
    await save('classes', [
      { ...details, id, schoolId, teacherId, joinCode: null, archivedAt: null, deletedAt: null },
    ]);
    return id;
  });
}

export function editClass(
  store: Store,
  changes: Pick<Class, 'id'> & Partial<ClassDetails & Pick<Class, 'archivedAt'>>,
): Promise<void> {
  return store.edit(async ({ db, save }) => {
    await save('classes', [{ ...(await readClass(db, changes.id)), ...changes }]);
  });
}

export function archiveClass(store: Store, id: string): Promise<void> {
  return editClass(store, { id, archivedAt: store.now() });
}

export function restoreClass(store: Store, id: string): Promise<void> {
  return editClass(store, { id, archivedAt: null });
}
