import { and, eq, isNull, ne, or } from 'drizzle-orm';
import { parentLinks, schools, users } from '../../store/school-tables';
import type { Database } from '../../store/store';

export interface Relative {
  linkId: string;
  userId: string;
  name: string;
  grade: number | null;
  schoolName: string | null;
}

/** A parent's children, or a student's parents. */
export function readRelatives(db: Database, ownId: string): Promise<Relative[]> {
  const isInLink = or(eq(users.id, parentLinks.parentId), eq(users.id, parentLinks.studentId));
  return db
    .select({
      linkId: parentLinks.id,
      userId: users.id,
      name: users.name,
      grade: users.grade,
      schoolName: schools.name,
    })
    .from(parentLinks)
    .innerJoin(users, and(isInLink, ne(users.id, ownId)))
    .leftJoin(schools, eq(schools.id, users.schoolId))
    .where(isNull(parentLinks.deletedAt))
    .orderBy(users.name);
}
