import { sql } from 'drizzle-orm';
import { afterAll, expect, test } from 'vitest';
import { aQuiz } from '../support/rows';
import { startServer } from '../support/server';
import { signUpTeacher } from '../support/server-client';

let log = '';
const server = await startServer({ log: { write: (line) => (log += line) } });
afterAll(server.stop);

test('a failed query is logged without its rows', async () => {
  const teacher = await signUpTeacher(server);
  await server.db.execute(sql`ALTER TABLE quizzes ADD CHECK (title::integer > 0)`);

  const pushing = teacher.pushOne('quizzes', aQuiz(teacher.user, { title: 'Confidential' }));

  await expect(pushing).rejects.toMatchObject({ problem: 'serverError' });
  expect(log).toContain('SQLSTATE 22P02');
  expect(log).not.toContain('Confidential');
});

test('the server outlives the loss of its database connections', async () => {
  const dropping = server.db.execute(
    sql`SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database()`,
  );
  await expect(dropping).rejects.toThrow();

  await expect
    .poll(async () => (await fetch(`${server.url}/health`)).status, { timeout: 30_000 })
    .toBe(200);
});

test('an unknown address answers like any other error', async () => {
  const response = await fetch(`${server.url}/nowhere`);

  expect(response.status).toBe(404);
  expect(await response.json()).toEqual({ code: 'notFound', message: expect.any(String) });
});
