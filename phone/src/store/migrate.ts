import type { SqlConnection } from '../device/device';
import { rows } from './migrations/001-rows';
import { sync } from './migrations/002-sync';
import { live } from './migrations/003-live';
import { content } from './migrations/004-content';
import { drafts } from './migrations/005-drafts';
import { pictures } from './migrations/006-pictures';
import { homework } from './migrations/007-homework';
import { tallies } from './migrations/008-tallies';
import { insights } from './migrations/009-insights';
import { ai } from './migrations/010-ai';
import { classroom } from './migrations/011-classroom';
import { formDrafts } from './migrations/012-form-drafts';
import { projector } from './migrations/013-projector';

/** Append only: a file's `user_version` is the number of these that it has had. */
export const MIGRATIONS = [
  rows,
  sync,
  live,
  content,
  drafts,
  pictures,
  homework,
  tallies,
  insights,
  ai,
  classroom,
  formDrafts,
  projector,
];

export async function migrate(connection: SqlConnection): Promise<void> {
  const result = await connection.query('PRAGMA user_version', []);
  const version = Number(result[0]?.[0]);
  if (version > MIGRATIONS.length) {
    throw new Error('This data was stored by a newer version of the app.');
  }
  if (version === MIGRATIONS.length) return;

  await connection.execute(`
    BEGIN;
    ${MIGRATIONS.slice(version).join('\n')}
    PRAGMA user_version = ${MIGRATIONS.length};
    COMMIT;
  `);
}
