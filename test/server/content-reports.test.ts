import { drawQuestions } from '@clicker/content/bank';
import { seededRandom } from '@clicker/core/random';
import { MAX_REPORTS_PER_ACCOUNT } from '@clicker/core/rows/question-report';
import { questionReports } from '@clicker/server/tables/question-reports';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { inProcess } from '../support/content-in-process';
import { contentTeamOf, downloadPages } from '../support/content-team';
import { aReport, edited, several } from '../support/rows';
import { erase, openClass } from '../support/school';
import { startServer } from '../support/server';
import { signUpStudent, signUpTeacher } from '../support/server-client';
import { csv } from '../support/spreadsheets';

const server = await startServer();
const teacher = await signUpTeacher(server);
const { run, runOn } = contentTeamOf(server, inProcess);
afterAll(server.stop);

beforeEach(async () => {
  await server.db.delete(questionReports);
});

async function report(reporter, changes) {
  const row = aReport(reporter.user, changes);
  await reporter.pushOne('questionReports', row);
  return row;
}

test('reports are grouped under their question, with nothing of who made them', async () => {
  const wanted = { topicIds: ['maths-1-equal-groups'], language: 'en', difficulty: null, count: 1 };
  const [question] = drawQuestions(wanted, [], seededRandom('report'));
  await report(teacher, { bankId: 'gone', reason: 'other', note: null });
  await report(teacher, { bankId: question.bankId });
  await report(await signUpStudent(server), { bankId: question.bankId });

  const { stdout } = await run('reports', '--json');

  const complaint = { reason: 'wrongKey', note: 'B is right too', date: '2025-07-01' };
  expect(JSON.parse(stdout)).toEqual([
    { bankId: question.bankId, question, reports: [complaint, complaint] },
    { bankId: 'gone', question: null, reports: [{ ...complaint, reason: 'other', note: null }] },
  ]);
});

test('an account can make only so many reports', async () => {
  const student = await signUpStudent(server);
  const half = () => several(MAX_REPORTS_PER_ACCOUNT / 2, () => aReport(student.user));
  await student.push({ questionReports: half() });
  await student.push({ questionReports: half() });

  const result = await student.pushOne('questionReports', aReport(student.user));

  expect(result).toMatchObject({ outcome: 'refused', reason: 'tooLarge' });
});

test('an imported question is listed with its text', async () => {
  await runOn(csv('Topic,Question,A,B,Answer', 'maths-2-addition,20 + 30,60,50,A'), 'import');
  const [[{ bankId }]] = await downloadPages(teacher, ['maths-2-addition']);
  await report(teacher, { bankId, note: 'It is 50' });

  const { stdout } = await run('reports');

  expect(stdout.trim().split('\n')).toEqual([
    `${bankId}  20 + 30`,
    '  ✓ A. 60',
    '    B. 50',
    '  2025-07-01  Wrong answer: It is 50',
  ]);
});

test.each([[['reports']], [['reports', '--json']]])(
  'a report cannot drive the terminal through %j',
  async (words) => {
    await report(teacher, { bankId: 'a\x1b[2J', note: 'b\x9b1m\u202Ec' });

    const { stdout } = await run(...words);

    expect(stdout).toMatch(/a\\u001b\[2J.*b\\u009b1m\\u202ec/s);
  },
);

test("a student's report stays theirs in a new school", async () => {
  const { student } = await (await openClass(server)).join();
  const changed = edited(await report(student), { note: 'C is right too' });

  await (await openClass(server)).join(student);
  await student.pushOne('questionReports', changed);

  expect(await student.rows('questionReports')).toEqual([changed]);
});

test("an erased account's reports go with it", async () => {
  const student = await signUpStudent(server);
  await report(student);
  const kept = await report(teacher);

  await erase(student);

  expect(await server.db.select().from(questionReports)).toMatchObject([kept]);
});
