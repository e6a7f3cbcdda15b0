import { TABLE_NAMES } from '@clicker/core/rows/tables';
import type { SyncedRow } from '@clicker/core/sync/protocol';
import { readRefusals } from '@clicker/phone/src/sync/refusals';
import { expect } from 'vitest';
import type { Phone, World } from './world';

export async function expectEachAnswerStoredOrRefused({ teacher, teachersPhones, taught }: World) {
  const refusals = await Promise.all(teachersPhones.map(({ store }) => store.read(readRefusals)));
  const refused = refusals.flat().flatMap(({ table, row }) => (table === 'sheets' ? row : []));
  const sheets = [...(await teacher.rows('sheets')), ...refused];

  for (const { activityId, enrollmentId, answers } of taught) {
    const copies = sheets.filter(
      (sheet) => sheet.activityId === activityId && sheet.enrollmentId === enrollmentId,
    );
    expect(copies.map((copy) => copy.answers)).toEqual([answers]);
  }
}

/** Apart from the rows that it shows as refused, a phone holds just what a new one would be sent. */
export async function expectToMatchServer(world: World, phone: Phone) {
  expect(phone.status()).toMatchObject({ phase: 'idle', waitingRows: 0 });
  const owner = phone === world.familyPhone ? world.familyMember : world.teacher;
  const readable = await owner.pull();
  const refusedIds = (await phone.store.read(readRefusals)).map(({ rowId }) => rowId);

  function byId(rows: SyncedRow[] = []) {
    const settled = rows.filter(({ id }) => !refusedIds.includes(id));
    return Object.fromEntries(settled.map((row) => [row.id, row]));
  }

  for (const table of TABLE_NAMES) {
    expect(byId(await phone.rows(table)), table).toEqual(byId(readable.rows[table]));
  }
}
