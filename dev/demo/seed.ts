import { randomUUID } from 'node:crypto';
import { authEndpoints } from '@clicker/core/api/auth';
import { createApi } from '@clicker/phone/src/api/api';
import { hasProblem } from '@clicker/phone/src/api/api-error';
import { demoRows } from './rows';

export const DEMO_TEACHER = { email: 'teacher@demo.example', password: 'demo-password' };

/** Makes the demo school through the server's own routes, unless it is there already. */
export async function seedDemoSchool(serverUrl: string): Promise<void> {
  try {
    await createDemoSchool(serverUrl);
  } catch (error) {
    if (!hasProblem(error, 'emailTaken')) throw error;
  }
}

async function createDemoSchool(serverUrl: string): Promise<void> {
  const api = createApi({ serverUrl, fetch });
  const { user, accessToken } = await api.call(authEndpoints.signUp, {
    ...DEMO_TEACHER,
    name: 'Demo Teacher',
    role: 'teacher',
    school: { name: 'Demo Government School', board: 'CBSE', country: 'India' },
  });
  if (!user.schoolId) throw new Error('The demo teacher was given no school.');

  const tables = Object.entries(demoRows(user.id, user.schoolId));
  const updatedAt = Date.now();
  const rows = Object.fromEntries(
    tables.map(([table, list]) => [table, list.map((row) => ({ ...row, updatedAt }))]),
  );
  const { results } = await api.push(accessToken, { writerId: randomUUID(), rows });
  const unsaved = Object.values(results)
    .flat()
    .find((result) => result.outcome !== 'saved');
  if (unsaved) throw new Error(`The server did not take a demo row: ${JSON.stringify(unsaved)}`);
}
