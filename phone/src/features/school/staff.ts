import { STAFF_ROLES, type User } from '@clicker/core/rows/user';
import { and, inArray, isNull } from 'drizzle-orm';
import { users } from '../../store/school-tables';
import type { Database } from '../../store/store';
import { type ListedClass, readClasses } from '../classes/classes';

export interface SchoolOverview {
  staff: User[];
  classes: ListedClass[];
}

export async function readSchool(db: Database): Promise<SchoolOverview> {
  const staff = await db
    .select()
    .from(users)
    .where(and(inArray(users.role, STAFF_ROLES), isNull(users.deletedAt)))
    .orderBy(users.role, users.name);
  return { staff, classes: await readClasses(db) };
}
