import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Store } from '@clicker/phone/src/store/store';
import { onTestFinished } from 'vitest';
import { nodeDatabases } from '../../dev/node/databases';

/** An account's store with no server, until the test ends. `script` first fills its file. */
export async function openStore(script = '') {
  const folder = await mkdtemp(join(tmpdir(), 'clicker-store-'));
  const databases = nodeDatabases(folder);
  async function open(fileName) {
    const connection = await databases.open(fileName);
    await connection.execute(script);
    return connection;
  }

  const device = { databases: { ...databases, open }, now: Date.now, newId: randomUUID };
  const store = await Store.open(device, randomUUID());
  onTestFinished(async () => {
    await store.close();
    await rm(folder, { recursive: true });
  });
  return store;
}
