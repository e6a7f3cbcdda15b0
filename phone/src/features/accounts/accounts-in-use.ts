import { Mutex } from 'async-mutex';
import type { AccountDevice } from './account';
import { Accounts } from './accounts';

// The screens and the background task run in one process, and a file may be open only once. So a
// device has one `Accounts` in use at a time, and the task borrows the screens' when there is one.

const inUse = new WeakMap<AccountDevice, Accounts>();
const handover = new Mutex();

/** Opens the signed-in accounts, after closing any that a background task left open. */
export function takeOver(device: AccountDevice, accounts: Accounts): Promise<void> {
  return handover.runExclusive(async () => {
    await inUse.get(device)?.close();
    inUse.delete(device);
    await accounts.restore();
    inUse.set(device, accounts);
  });
}

export function giveUp(device: AccountDevice, accounts: Accounts): Promise<void> {
  return handover.runExclusive(async () => {
    if (inUse.get(device) === accounts) inUse.delete(device);
    await accounts.close();
  });
}

/** Syncs everyone who is signed in, which also raises their new alerts. It needs no screen. */
export async function syncInBackground(device: AccountDevice): Promise<void> {
  await handover.runExclusive(async () => {
    if (inUse.has(device)) return;
    const accounts = new Accounts(device, () => undefined);
    await accounts.restore();
    inUse.set(device, accounts);
  });
  const borrowed = inUse.get(device);
  await borrowed?.sync();

  // iOS starts the screens for a background launch too, and their taking over cuts that sync short.
  await handover.waitForUnlock();
  if (inUse.get(device) !== borrowed) await inUse.get(device)?.sync();
}
