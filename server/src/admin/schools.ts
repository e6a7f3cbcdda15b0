import assert from 'node:assert';
import { spacedCode } from '@clicker/core/accounts/codes';
import { id } from '@clicker/core/rows/fields';
import { STAFF_ROLES } from '@clicker/core/rows/user';
import { and, eq, inArray, sql } from 'drizzle-orm';
import { issueCodes } from '../codes/codes';
import type { Database } from '../database/connect';
import { accounts } from '../tables/accounts';
import { schools } from '../tables/schools';
import { users } from '../tables/users';
import { AdminError } from './admin-error';

/** Anyone can give a school any name, so each is shown with the emails of its staff. */
export async function findSchools(db: Database, text: string): Promise<string> {
  const staff = sql<string>`coalesce(string_agg(${accounts.email}, ', ' ORDER BY ${users.createdAt}), '')`;
  const found = await db
    .select({ id: schools.id, name: schools.name, staff })
    .from(schools)
    .leftJoin(users, and(eq(users.schoolId, schools.id), inArray(users.role, STAFF_ROLES)))
    .leftJoin(accounts, eq(accounts.userId, users.id))
    .groupBy(schools.id)
    .having(sql`strpos(lower(${schools.name} || ' ' || ${staff}), lower(${text})) > 0`)
    .orderBy(schools.name);
  if (found.length === 0) throw new AdminError(`No school's name or staff email holds "${text}".`);

  return found.map((school) => `${school.id}  ${quoted(school.name)}  ${school.staff}`).join('\n');
}

export async function invitePrincipal(
  db: Database,
  now: number,
  schoolId: string,
): Promise<string> {
  const isId = id.safeParse(schoolId).success;
  const [school] = isId ? await db.select().from(schools).where(eq(schools.id, schoolId)) : [];
  if (!school) throw new AdminError(`No school has the id "${schoolId}". Try find-school.`);

  const [invitation] = await issueCodes(db, now, 'invitation', [school.id], { role: 'principal' });
  assert(invitation);
  return [
    `Invitation to be principal of ${quoted(school.name)}: ${spacedCode(invitation.code)}`,
    `It works once, at sign-up, until ${new Date(invitation.expiresAt).toUTCString()}.`,
  ].join('\n');
}

/** Escapes control characters, with which a name could rewrite the operator's terminal. */
function quoted(name: string): string {
  return JSON.stringify(name);
}
