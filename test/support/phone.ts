import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { SignIn } from '@clicker/core/accounts/credentials';
import { authEndpoints } from '@clicker/core/api/auth';
import type { Rows, TableName } from '@clicker/core/rows/tables';
import type { PerTable, SyncedRow } from '@clicker/core/sync/protocol';
import { createApi } from '@clicker/phone/src/api/api';
import { saveTokens } from '@clicker/phone/src/api/tokens';
import { Store } from '@clicker/phone/src/store/store';
import { syncedTables } from '@clicker/phone/src/store/synced-tables';
import { Syncer } from '@clicker/phone/src/sync/syncer';
import { onTestFinished, vi } from 'vitest';
import { nodeDatabases } from '../../dev/node/databases';
import { secretsInMemory } from '../../dev/node/secrets';
import { TestNetwork } from './phone-network';
import type { TestServer } from './server';
import { signUpTeacher } from './server-client';
import { TestClock } from './server-clock';

/**
 * The phone's store and sync with no screens, signed in until the test ends. It syncs only when
 * told to, unless the test calls `syncer.start()`.
 */
export async function openPhone(server: TestServer, credentials: SignIn) {
  const folder = await mkdtemp(join(tmpdir(), 'clicker-phone-'));
  const clock = new TestClock(server.clock.now);
  const device = { databases: nodeDatabases(folder), now: clock.now, newId: randomUUID };
  const network = new TestNetwork(server.url);
  const api = createApi(network);
  const secrets = secretsInMemory();
  const onRowsChanged = vi.fn();

  async function signIn() {
    const { user, ...tokens } = await api.call(authEndpoints.signIn, credentials);
    await saveTokens(secrets, user.id, tokens);
    return user;
  }

  async function launch(userId: string) {
    const store = await Store.open(device, userId);
    return { store, syncer: new Syncer({ store, api, secrets, network, onRowsChanged }) };
  }

  async function quit() {
    await phone.syncer.stop();
    await phone.store.close();
  }

  const user = await signIn();
  const phone = {
    ...(await launch(user.id)),
    clock,
    network,
    secrets,
    onRowsChanged,
    signIn,
    sync: () => phone.syncer.sync(),
    status: () => phone.syncer.status.getState(),

    /** One edit, which saves tables in the order given. */
    save: (rows: PerTable<SyncedRow>) =>
      phone.store.edit(async ({ save }) => {
        for (const [table, list] of Object.entries(rows)) await save(table as TableName, list);
      }),

    rows: <Table extends TableName>(table: Table) =>
      phone.store.read((db) => db.select().from(syncedTables[table])) as Promise<Rows[Table][]>,

    async restart() {
      await quit();
      Object.assign(phone, await launch(user.id));
    },
  };

  onTestFinished(async () => {
    await quit();
    await rm(folder, { recursive: true });
  });
  return phone;
}

export async function syncedPhoneOf(server: TestServer, { credentials }: { credentials: SignIn }) {
  const phone = await openPhone(server, credentials);
  await phone.sync();
  return phone;
}

/** A new teacher with a phone and a tablet, each of which has synced once. */
export async function teacherWithTwoDevices(server: TestServer) {
  const teacher = await signUpTeacher(server);
  const phone = await syncedPhoneOf(server, teacher);
  const tablet = await syncedPhoneOf(server, teacher);
  return { teacher, user: teacher.user, phone, tablet };
}

export async function syncInTurn(...phones: { sync: () => Promise<void> }[]) {
  for (const phone of phones) await phone.sync();
}
