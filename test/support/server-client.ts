import { randomBytes, randomUUID } from 'node:crypto';
import type { SignedIn, SignIn, SignUp } from '@clicker/core/accounts/credentials';
import { authEndpoints } from '@clicker/core/api/auth';
import type { SignedInEndpoint } from '@clicker/core/api/endpoint';
import { schoolEndpoints } from '@clicker/core/api/school';
import type { Rows, TableName } from '@clicker/core/rows/tables';
import { MAX_BATCH_ROWS } from '@clicker/core/sync/limits';
import type { PullRequest, PushRequest } from '@clicker/core/sync/protocol';
import { createApi } from '@clicker/phone/src/api/api';
import { aPerson, aSignUp } from './rows';
import type { TestServer } from './server';

type Server = Pick<TestServer, 'url'>;

/** Someone who calls the server's routes with no phone in between. */
export type Client = ReturnType<typeof clientOf>;

export function apiOf(server: Server) {
  return createApi({ serverUrl: server.url, fetch });
}

function clientOf<Credentials extends SignIn>(
  server: Server,
  credentials: Credentials,
  { user, accessToken, refreshToken }: SignedIn,
) {
  const api = apiOf(server);

  function call<Body, Reply>(endpoint: SignedInEndpoint<Body, Reply>, body: Body) {
    return api.callSignedIn(accessToken, endpoint, body);
  }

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

  async function row<Table extends TableName>(table: Table, id: string) {
    return (await rows(table)).find((found) => found.id === id);
  }

  return {
    user,
    credentials,
    accessToken,
    refreshToken,
    call,
    push,
    pushOne,
    pull,
    rows,
    row,
    uploadPicture: (id: string, bytes: Uint8Array) => api.uploadPicture(accessToken, id, bytes),
    downloadPicture: (id: string) => api.downloadPicture(accessToken, id),
  };
}

export async function signUp(server: Server, form: SignUp) {
  const signedIn = await apiOf(server).call(authEndpoints.signUp, form);
  return clientOf(server, { email: form.email, password: form.password }, signedIn);
}

/** With a new school. */
export function signUpTeacher(server: Server) {
  return signUp(server, aSignUp());
}

/** A teacher of the host's school. */
export async function signUpColleague(server: Server, host: Client) {
  const { code } = await host.call(schoolEndpoints.invite, { role: 'teacher' });
  return signUp(server, { ...aPerson('Imran Khan'), role: 'teacher', invitationCode: code });
}

export function signUpStudent(server: Server, classCode?: string) {
  const details = { grade: 6, board: 'CBSE', classCode };
  return signUp(server, { ...aPerson('Asha Rao'), role: 'student', ...details });
}

export async function signUpWithSlip(server: Server, slipCode: string) {
  const credentials = { username: randomBytes(8).toString('hex'), password: 'mango season' };
  const form = { ...credentials, slipCode };
  return clientOf(
    server,
    credentials,
    await apiOf(server).call(authEndpoints.signUpWithSlip, form),
  );
}

export async function signUpParent(server: Server, child: Client) {
  const { code } = await child.call(schoolEndpoints.issueLinkCode, {});
  return signUp(server, { ...aPerson('Sunita Rao'), role: 'parent', linkCode: code });
}
