import type { Api } from '../../api/api';
import type { Device } from '../../device/device';
import { Store } from '../../store/store';
import { Syncer } from '../../sync/syncer';
import { saveInterruptedSession } from '../live/end-session';

export type AccountDevice = Pick<Device, 'databases' | 'network' | 'secrets' | 'now' | 'newId'>;

/** One signed-in person's data on this phone, and what keeps it in step with the server. */
export interface Account {
  store: Store;
  syncer: Syncer;
}

interface Opening {
  device: AccountDevice;
  api: Api;
  userId: string;
  onRowsChanged: () => void;
}

export async function openAccount({
  device,
  api,
  userId,
  onRowsChanged,
}: Opening): Promise<Account> {
  const { secrets, network } = device;
  const store = await Store.open(device, userId);
  try {
    await store.edit(saveInterruptedSession);
  } catch {
    // A full disk must not lock the teacher out. The answers stay stored, and are saved as a
    // session at the next launch or before the next one starts.
  }
  store.onEdit(onRowsChanged);
  return { store, syncer: new Syncer({ store, api, secrets, network, onRowsChanged }) };
}

export async function closeAccount({ store, syncer }: Account): Promise<void> {
  await syncer.stop();
  await store.close();
}
