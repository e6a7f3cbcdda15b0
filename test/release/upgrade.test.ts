import { randomUUID } from 'node:crypto';
import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { MIGRATIONS } from '@clicker/phone/src/store/migrate';
import { syncedTables } from '@clicker/phone/src/store/synced-tables';
import { summedTally, tallies } from '@clicker/phone/src/store/tally-tables';
import { connect } from '@clicker/server/database/connect';
import { readRows } from '@clicker/server/sync/read-rows';
import { rulesByTable } from '@clicker/server/sync/rules-by-table';
import { toSnakeCase } from 'drizzle-orm/casing';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { describe, expect, onTestFinished, test } from 'vitest';
import { createTestDatabase } from '../support/database';
import { openStore } from '../support/store';
import STORED from './first-release-rows.json';

/** How many migrations the first release had. */
const FIRST_RELEASE = { phone: 6, server: 2 };

describe("a phone's file from the first release", () => {
  function openOldFile() {
    const inserts = Object.entries(STORED).map(([table, rows]) => {
      const columns = Object.keys(rows[0]);
      const values = columns.map((column) => `value ->> '${column}'`);
      return `INSERT INTO ${table} (${columns}) SELECT ${values} FROM json_each('${JSON.stringify(rows)}');`;
    });
    const schema = MIGRATIONS.slice(0, FIRST_RELEASE.phone);
    return openStore([...schema, ...inserts, `PRAGMA user_version = ${schema.length};`].join('\n'));
  }

  test('opens whole', async () => {
    const store = await openOldFile();

    for (const [table, rows] of Object.entries(STORED)) {
      expect(await store.read((db) => db.select().from(syncedTables[table]))).toMatchObject(rows);
    }
  });

  test('has its sessions counted by the first write', async () => {
    const store = await openOldFile();

    await store.write(async () => undefined);

    const [tally] = await store.read((db) => db.select(summedTally).from(tallies));
    expect(tally).toEqual({ asked: 4, answered: 4, marked: 4, correct: 2 });
  });
});

describe("a server's database from the first release", () => {
  async function oldMigrationsFolder() {
    const folder = await mkdtemp(join(tmpdir(), 'clicker-migrations-'));
    onTestFinished(() => rm(folder, { recursive: true }));
    await cp(new URL('../../server/migrations', import.meta.url), folder, { recursive: true });
    const file = join(folder, 'meta/_journal.json');
    const journal = JSON.parse(await readFile(file, 'utf8'));
    journal.entries.length = FIRST_RELEASE.server;
    await writeFile(file, JSON.stringify(journal));
    return folder;
  }

  async function openOldDatabase() {
    const database = await createTestDatabase();
    const old = drizzle(database.url);
    await migrate(old, { migrationsFolder: await oldMigrationsFolder() });
    for (const [table, rows] of Object.entries(STORED)) {
      const records = rows
        .map((row) =>
          Object.entries({
            ...row,
            scopeId: STORED.schools[0].id,
            version: 0,
            writerId: randomUUID(),
          }),
        )
        .map((fields) =>
          Object.fromEntries(fields.map(([key, value]) => [toSnakeCase(key), value])),
        );
      await old.$client.query(
        `INSERT INTO ${table} SELECT * FROM json_populate_recordset(NULL::${table}, $1)`,
        [JSON.stringify(records)],
      );
    }
    await old.$client.end();

    const { db, close } = await connect(database.url);
    onTestFinished(() => close().then(database.drop));
    return db;
  }

  test('opens whole', async () => {
    const db = await openOldDatabase();

    for (const [table, rows] of Object.entries(STORED)) {
      expect(await readRows(db, rulesByTable[table], undefined)).toMatchObject(rows);
    }
  });
});
