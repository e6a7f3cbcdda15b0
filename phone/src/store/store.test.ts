import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { nodeDatabases } from '@clicker/dev/node/databases';
import { getTableColumns, getTableName, is, sql } from 'drizzle-orm';
import { SQLiteTable } from 'drizzle-orm/sqlite-core';
import { beforeEach, expect, test } from 'vitest';
import * as contentTables from './content-tables';
import * as draftTables from './draft-tables';
import * as liveTables from './live-tables';
import * as pictureTables from './picture-tables';
import { Store } from './store';
import * as syncTables from './sync-tables';
import { syncedTables } from './synced-tables';

let device, store;

beforeEach(async () => {
  const folder = mkdtempSync(join(tmpdir(), 'clicker-store-'));
  device = { databases: nodeDatabases(folder), now: Date.now, newId: randomUUID };
  store = await Store.open(device, 'teacher');
  return () => rmSync(folder, { recursive: true });
});

const kit = (id) => ({ id, clickers: [], deletedAt: null });
const rowsOf = (table) => store.read((db) => db.select().from(table));

async function failAfterSaving({ save }) {
  await save('kits', [kit('failed')]);
  throw new Error('Interrupted');
}

test('saving a row twice queues it once', async () => {
  await store.edit(({ save }) => save('kits', [kit('one')]));
  await store.edit(({ save }) => save('kits', [kit('one')]));

  expect(await rowsOf(syncTables.pendingSync)).toMatchObject([{ tableName: 'kits', rowId: 'one' }]);
});

test('an edit that fails queues nothing', async () => {
  await expect(store.edit(failAfterSaving)).rejects.toThrow('Interrupted');

  expect(await rowsOf(syncTables.pendingSync)).toEqual([]);
});

test('a rollback spares an edit that began meanwhile', async () => {
  await Promise.allSettled([
    store.edit(failAfterSaving),
    store.edit(({ save }) => save('kits', [kit('kept')])),
  ]);

  expect(await rowsOf(syncedTables.kits)).toMatchObject([{ id: 'kept' }]);
});

test('the store works again after the disk has been full', async () => {
  const many = Array.from({ length: 2000 }, () => kit(randomUUID()));
  await store.read((db) => db.run(sql`PRAGMA max_page_count = 1`));
  await expect(store.edit(({ save }) => save('kits', many))).rejects.toThrow();

  await store.read((db) => db.run(sql`PRAGMA max_page_count = 100000`));
  await store.edit(({ save }) => save('kits', many));

  expect(await rowsOf(syncedTables.kits)).toHaveLength(2000);
});

test('a file from a newer app is refused, not altered', async () => {
  await store.read((db) => db.run(sql`PRAGMA user_version = 999`));

  await expect(Store.open(device, 'teacher')).rejects.toThrow('newer version');
});

const declared = Object.values({
  ...syncedTables,
  ...syncTables,
  ...liveTables,
  ...contentTables,
  ...draftTables,
  ...pictureTables,
})
  .filter((table) => is(table, SQLiteTable))
  .map((table) => [getTableName(table), Object.keys(getTableColumns(table))]);

test.each(declared)(
  'the migrations give %s the columns that it declares',
  async (name, columns) => {
    const migrated = await store.read((db) =>
      db.values(sql`SELECT name FROM pragma_table_info(${name})`),
    );

    expect(migrated.flat().sort()).toEqual(columns.sort());
  },
);
