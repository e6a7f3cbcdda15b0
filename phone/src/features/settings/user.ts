import type { School } from '@clicker/core/rows/school';
import type { User } from '@clicker/core/rows/user';
import { eq } from 'drizzle-orm';
import { firstRow } from '../../store/first-row';
import { schools, users } from '../../store/school-tables';
import type { Database, Store } from '../../store/store';

export async function readUser(db: Database, userId: string): Promise<User> {
  return firstRow(await db.select().from(users).where(eq(users.id, userId)));
}

export interface Profile {
  user: User;
  /** Null until the first sync has brought it. */
  school: School | null;
}

export async function readProfile(db: Database, userId: string): Promise<Profile> {
  return firstRow(
    await db
      .select({ user: users, school: schools })
      .from(users)
      .leftJoin(schools, eq(schools.id, users.schoolId))
      .where(eq(users.id, userId)),
  );
}

export function editUser(store: Store, changes: Partial<User>): Promise<void> {
  return store.edit(async ({ db, save }) => {
    const user = await readUser(db, store.userId);
    await save('users', [{ ...user, ...changes }]);
  });
}
