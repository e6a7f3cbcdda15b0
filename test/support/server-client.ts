import { randomUUID } from 'node:crypto';
import type { Rows, TableName } from '@clicker/core/rows/tables';
import { MAX_BATCH_ROWS } from '@clicker/core/sync/limits';
import type { PullRequest, PushRequest } from '@clicker/core/sync/protocol';
import { createApi } from '@clicker/phone/src/api/api';
import { takeVersions } from '@clicker/server/sync/scopes';
import { users } from '@clicker/server/tables/users';
import { eq } from 'drizzle-orm';
import { aSignUp } from './rows';
import type { TestServer } from './server';

export type Teacher = Awaited<ReturnType<typeof signUpTeacher>>;

export function apiOf(server: Pick<TestServer, 'url'>) {
  return createApi({ serverUrl: server.url, fetch, onConnected: () => () => {} });
}

/** A teacher with a new school, who calls the server's routes with no phone in between. */
export async function signUpTeacher(server: Pick<TestServer, 'url'>) {
  const api = apiOf(server);
  const form = aSignUp();
  const { user, accessToken, refreshToken } = await api.signUp(form);

  async function push(rows: PushRequest['rows'], writerId: string = randomUUID()) {
    const { results } = await api.push(accessToken, { writerId, rows });
    return results;
  }

  async function pushOne(table: TableName, row: unknown) {
    const results = await push({ [table]: [row] });
    return results[table]?.[0];
  }

  function pull(query: Partial<PullRequest> = {}) {
    return api.pull(accessToken, { limit: MAX_BATCH_ROWS, ...query });
  }

  /** What the first page of a full pull holds for one table. */
  async function rows<Table extends TableName>(table: Table) {
    const page = await pull();
    return (page.rows[table] ?? []) as Rows[Table][];
  }

  const credentials = { email: form.email, password: form.password };
  return { user, credentials, accessToken, refreshToken, push, pushOne, pull, rows };
}

/** A second teacher in the same school. No route joins a school, so this moves the row itself. */
export async function signUpColleague(server: TestServer, teacher: Teacher): Promise<Teacher> {
  const colleague = await signUpTeacher(server);
  const schoolId = teacher.user.schoolId!;
  await server.db.transaction(async (transaction) => {
    const version = await takeVersions(transaction, schoolId, 1);
    await transaction
      .update(users)
      .set({ schoolId, scopeId: schoolId, version })
      .where(eq(users.id, colleague.user.id));
  });
  return { ...colleague, user: { ...colleague.user, schoolId } };
}
