import { randomUUID } from 'node:crypto';
import {
  createDatabaseIfMissing,
  developmentDatabaseUrl,
  dropDatabase,
  siblingDatabaseUrl,
} from '../../dev/server/database';

/** An empty database of its own, on the server that `DATABASE_URL` names. */
export async function createTestDatabase() {
  const name = `clicker_test_${randomUUID().replaceAll('-', '')}`;
  const url = siblingDatabaseUrl(developmentDatabaseUrl(), name);
  await createDatabaseIfMissing(url);
  return { url, drop: () => dropDatabase(url) };
}
