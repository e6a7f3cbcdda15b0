import { aiEndpoints, MAX_DAILY_AI_REQUESTS } from '@clicker/core/api/ai';
import { DAY, MINUTE } from '@clicker/core/durations';
import { takeNextJob } from '@clicker/server/ai/held-jobs';
import { buildServer } from '@clicker/server/build-server';
import { prune } from '@clicker/server/jobs/prune';
import { aiJobs } from '@clicker/server/tables/ai-jobs';
import { describe, expect, onTestFinished, test } from 'vitest';
import { cannedAi } from '../../dev/server/canned-ai';
import { aPlanOrder, jobOutcome, PLAN, startJob } from '../support/ai';
import { modelAnswering } from '../support/model-server';
import { syncedPhoneOf } from '../support/phone';
import { aLesson, several } from '../support/rows';
import { erase, outcomeOf } from '../support/school';
import { startServer } from '../support/server';
import { signUpColleague, signUpStudent, signUpTeacher } from '../support/server-client';

const PATIENTLY = { timeout: 30_000 };

/** It takes jobs in, and runs none. */
const IDLE = { ...cannedAi, concurrency: 0 };

async function serverWith(ai, options = {}) {
  const server = await startServer({ ai, ...options });
  onTestFinished(server.stop);
  return { server, teacher: await signUpTeacher(server) };
}

async function serverAnswering(answers, environment, options) {
  const { ai, requests } = await modelAnswering('openai-compatible', answers, environment);
  return { ...(await serverWith(ai, options)), requests };
}

async function anotherProcessOf(server, ai) {
  const other = buildServer({ ...server.services, ai });
  await other.ready();
  onTestFinished(() => other.close());
  return { close: () => other.close() };
}

test('a result waits for a phone that lost its connection', async () => {
  const { teacher } = await serverAnswering([{ json: PLAN }]);
  const job = await startJob(teacher);
  await jobOutcome(teacher, job);

  expect(await jobOutcome(teacher, job)).toEqual({ state: 'done', result: PLAN });
});

test('a request that is sent several times reaches the model once', async () => {
  const { teacher, requests } = await serverAnswering([{ json: PLAN }]);
  const job = { jobId: crypto.randomUUID(), request: { task: 'lessonPlan', input: aPlanOrder() } };

  await Promise.all(several(3, () => teacher.call(aiEndpoints.start, job)));
  await jobOutcome(teacher, job);

  expect(requests).toHaveLength(1);
});

test('a job that a restart cuts short is finished afterwards', async () => {
  const { server, teacher } = await serverWith(IDLE);
  const { ai, requests } = await modelAnswering('anthropic', ['silence', { json: PLAN }]);
  const job = await startJob(teacher);
  const first = await anotherProcessOf(server, ai);
  await expect.poll(() => requests, PATIENTLY).toHaveLength(1);

  await first.close();
  await anotherProcessOf(server, ai);

  expect(await jobOutcome(teacher, job)).toEqual({ state: 'done', result: PLAN });
});

test('the job of a process that was killed is taken up by another', async () => {
  const { server, teacher } = await serverWith(IDLE);
  const job = await startJob(teacher);
  await takeNextJob(server.services);

  server.clock.moveBy(MINUTE);
  await anotherProcessOf(server, cannedAi);

  expect(await jobOutcome(teacher, job)).toMatchObject({ state: 'done' });
});

test('someone with nothing running goes ahead of someone who has', async () => {
  const { server, teacher } = await serverWith(IDLE);
  const other = await signUpTeacher(server);
  await startJob(teacher);
  await startJob(teacher);
  await takeNextJob(server.services);

  const { jobId } = await startJob(other);

  expect((await takeNextJob(server.services)).id).toBe(jobId);
});

test('cancelling a job frees the model for the next', async () => {
  const { teacher, requests } = await serverAnswering(['silence', { json: PLAN }], {
    AI_CONCURRENCY: '1',
  });
  const stuck = await startJob(teacher);
  await expect.poll(() => requests, PATIENTLY).toHaveLength(1);
  const next = await startJob(teacher);

  await teacher.call(aiEndpoints.remove, stuck);

  expect(await jobOutcome(teacher, next)).toMatchObject({ state: 'done' });
});

test('sync completes while 200 jobs are blocked', async () => {
  const { server, teacher, requests } = await serverAnswering(['silence'], {
    AI_CONCURRENCY: '200',
  });
  for (const asker of await Promise.all(several(20, () => signUpColleague(server, teacher)))) {
    await Promise.all(several(10, () => startJob(asker)));
  }
  await expect.poll(() => requests.length, PATIENTLY).toBe(200);
  const lesson = aLesson(teacher.user);

  await teacher.push(lesson);
  const phone = await syncedPhoneOf(server, teacher);

  expect(await phone.rows('sheets')).toHaveLength(lesson.sheets.length);
});

describe("a colleague who knows a job's id", () => {
  test.each(['job', 'start'])('cannot read it through %s', async (endpoint) => {
    const { server, teacher } = await serverWith(cannedAi);
    const job = await startJob(teacher);
    await jobOutcome(teacher, job);
    const colleague = await signUpColleague(server, teacher);

    expect(await outcomeOf(colleague.call(aiEndpoints[endpoint], job))).toBe('notFound');
  });

  test('cannot remove it', async () => {
    const { server, teacher } = await serverWith(cannedAi);
    const job = await startJob(teacher);

    await (await signUpColleague(server, teacher)).call(aiEndpoints.remove, job);

    expect(await jobOutcome(teacher, job)).toMatchObject({ state: 'done' });
  });
});

describe('limits', () => {
  test("a request past one person's daily limit is refused", async () => {
    const { teacher } = await serverWith(IDLE);
    for (let made = 0; made < MAX_DAILY_AI_REQUESTS; made++) {
      await teacher.call(aiEndpoints.remove, await startJob(teacher));
    }

    expect(await outcomeOf(startJob(teacher))).toBe('tooManyAttempts');
  });

  test("a new account does not get round the server's daily limit", async () => {
    const { server, teacher } = await serverWith({ ...IDLE, dailyRequests: 1 });
    await startJob(teacher);

    expect(await outcomeOf(startJob(await signUpTeacher(server)))).toBe('tooManyAttempts');
  });

  test('a request that found the provider busy does not count', async () => {
    const { teacher } = await serverAnswering([{ status: 529 }], { AI_DAILY_REQUESTS: '1' });
    await jobOutcome(teacher, await startJob(teacher));

    expect(await outcomeOf(startJob(teacher))).toBe('done');
  });

  test('a request of a megabyte is refused', async () => {
    const { teacher } = await serverWith(cannedAi);
    const request = { task: 'lessonPlan', input: aPlanOrder({ topic: 'x'.repeat(1e6) }) };

    expect(await outcomeOf(startJob(teacher, request))).toBe('tooLarge');
  });

  test("a student cannot use a teacher's tasks", async () => {
    const { server } = await serverWith(cannedAi);

    expect(await outcomeOf(startJob(await signUpStudent(server)))).toBe('forbidden');
  });
});

test('with no provider, a request is told that AI is not set up', async () => {
  const { teacher } = await serverWith(undefined);

  expect(await outcomeOf(startJob(teacher))).toBe('aiNotSetUp');
});

async function logAfterAWrongKey() {
  const lines = [];
  const { teacher } = await serverAnswering(
    [{ status: 401 }],
    {},
    { log: { write: (line) => lines.push(line) } },
  );

  await jobOutcome(teacher, await startJob(teacher));
  return lines.join();
}

test('the log says that the key is wrong', async () => {
  expect(await logAfterAWrongKey()).toContain('Check AI_API_KEY');
});

test("the log holds none of the user's text", async () => {
  expect(await logAfterAWrongKey()).not.toContain('fractions');
});

describe('what is kept', () => {
  test('the request is erased once it is answered', async () => {
    const { server, teacher } = await serverWith(cannedAi);

    await jobOutcome(teacher, await startJob(teacher));

    expect(await server.db.select().from(aiJobs)).toMatchObject([{ request: null }]);
  });

  test('a job goes after a week', async () => {
    const { server, teacher } = await serverWith(IDLE);
    await startJob(teacher);

    server.clock.moveBy(7 * DAY);
    await prune(server.services);

    expect(await server.db.$count(aiJobs)).toBe(0);
  });

  test('a job goes with its account', async () => {
    const { server, teacher } = await serverWith(IDLE);
    await startJob(teacher);

    await erase(teacher);

    expect(await server.db.$count(aiJobs)).toBe(0);
  });
});
