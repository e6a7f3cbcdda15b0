import type { Role, User } from '@clicker/core/rows/user';
import type { Mutex } from 'async-mutex';
import { eq } from 'drizzle-orm';
import type { Api } from '../../api/api';
import { authorize, type AuthorizedApi } from '../../api/authorized';
import { forgetTokens } from '../../api/tokens';
import type { Device } from '../../device/device';
import { users } from '../../store/school-tables';
import { Store } from '../../store/store';
import { Syncer } from '../../sync/syncer';
import { handInExpired } from '../attempts/attempts';
import { checkInbox } from '../inbox/inbox';
import { saveInterruptedSession } from '../live/end-session';

export type AccountDevice = Pick<
  Device,
  'alerts' | 'databases' | 'network' | 'secrets' | 'sharing' | 'languages' | 'now' | 'newId'
>;

/** One signed-in person's data on this phone, and what keeps it in step with the server. */
export interface Account {
  id: string;
  role: Role;
  store: Store;
  syncer: Syncer;
  server: AuthorizedApi;
}

/** What all the accounts on a phone have in common. */
export interface Surroundings {
  device: AccountDevice;
  api: Api;
  turns: Mutex;
  onRowsChanged: () => void;
}

/** Puts the user in their file if it is new, so that the app works before its first sync. */
export async function openAccount(surroundings: Surroundings, user: User): Promise<Account> {
  const store = await Store.open(surroundings.device, user.id);
  await store.write((db) => db.insert(users).values(user).onConflictDoNothing());
  return accountOn(store, user.role, surroundings);
}

/** Null after a reinstall on an iPhone, whose keychain remembers accounts while their files go. */
export async function reopenAccount(
  surroundings: Surroundings,
  userId: string,
): Promise<Account | null> {
  const store = await Store.open(surroundings.device, userId);
  const [user] = await store.read((db) => db.select().from(users).where(eq(users.id, userId)));
  if (user) return accountOn(store, user.role, surroundings);

  await store.close();
  await forgetTokens(surroundings.device.secrets, userId);
  return null;
}

async function accountOn(
  store: Store,
  role: Role,
  { device, api, turns, onRowsChanged }: Surroundings,
): Promise<Account> {
  const { alerts, secrets, network } = device;
  const { userId } = store;
  await endLeftSession(store);
  store.onEdit(onRowsChanged);

  async function afterPull(server: AuthorizedApi): Promise<void> {
    // A sibling may be using the phone when this student's test runs out.
    if (role === 'student') await handInExpired(store);
    if (role === 'parent') await checkInbox(store, server, alerts).finally(onRowsChanged);
  }

  return {
    id: userId,
    role,
    store,
    syncer: new Syncer({ store, api, secrets, network, turns, afterPull, onRowsChanged }),
    server: authorize({ api, secrets, userId }),
  };
}

/** For a session that was live when the app was killed, or when its teacher gave up the phone. */
export async function endLeftSession(store: Store): Promise<void> {
  try {
    await store.edit(saveInterruptedSession);
  } catch {
    // A full disk must not lock the teacher out. The answers stay stored, and are saved as a
    // session at the next launch or before the next one starts.
  }
}

export async function closeAccount({ store, syncer }: Account): Promise<void> {
  await syncer.stop();
  await store.close();
}
