import { contentEndpoints } from '@clicker/core/api/content';
import { importedChapters } from '@clicker/server/tables/imported-chapters';
import { importedQuestions } from '@clicker/server/tables/imported-questions';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { inProcess } from '../support/content-in-process';
import { contentTeamOf, downloadPages } from '../support/content-team';
import { startServer } from '../support/server';
import { signUpTeacher } from '../support/server-client';
import { csv, xlsx } from '../support/spreadsheets';

const server = await startServer();
const teacher = await signUpTeacher(server);
const { run, runOn } = contentTeamOf(server, inProcess);
afterAll(server.stop);

beforeEach(async () => {
  await server.db.delete(importedQuestions);
  await server.db.delete(importedChapters);
});

const TOPIC = 'maths-1-adding-to-20';
const HEADER = 'Topic,Question,Option A,Option B,Answer,Solution';

const importRows = (...rows) =>
  runOn(csv(HEADER, ...rows.map((row) => `${TOPIC},${row}`)), 'import');
const download = async (topicId = TOPIC) => (await downloadPages(teacher, [topicId])).flat();

describe('import', () => {
  test("a workbook's question reaches a phone", async () => {
    await runOn(
      xlsx(HEADER.split(','), ['Adding up to 20', '7 + 8', '14', '15', 'B', 'Make ten.']),
      'import',
    );

    expect(await download()).toMatchObject([
      {
        topicId: TOPIC,
        stem: '7 + 8',
        options: ['14', '15'],
        correctIndex: 1,
        solution: ['Make ten.'],
      },
    ]);
  });

  test('a second run adds nothing', async () => {
    await importRows('7 + 8,14,15,B');

    expect(await importRows('7 + 8,14,15,B')).toMatchObject({
      code: 0,
      stdout: '0 added, 0 updated, 1 unchanged, 0 repeated, 0 skipped.\n',
    });
  });

  test('a question that comes again many rows later is loaded once', async () => {
    const between = Array.from({ length: 2500 }, (_empty, index) => `Is ${index} big?,Yes,No,A`);

    const { stdout } = await importRows('7 + 8,14,15,B', ...between, '7 + 8,15,14,A');

    expect(stdout).toBe('2,501 added, 0 updated, 0 unchanged, 1 repeated, 0 skipped.\n');
  });

  test('a correction updates the question under its id', async () => {
    await importRows('7 + 8,14,15,A');
    const [{ bankId }] = await download();

    const { stdout } = await importRows('7 + 8,14,15,B,Make ten.');

    expect(stdout).toContain('0 added, 1 updated');
    expect(await download()).toMatchObject([{ bankId, correctIndex: 1, solution: ['Make ten.'] }]);
  });

  test('a bad row costs only itself', async () => {
    const { code, stdout } = await importRows('7 + 7,14,15,C', '7 + 8,14,15,B');

    expect(code).toBe(1);
    expect(stdout).toMatch(/^Row 2: The answer "C"/);
    expect(await download()).toMatchObject([{ stem: '7 + 8' }]);
  });

  test('rows that disagree on a key are all skipped', async () => {
    const { stdout } = await importRows('7 + 8,14,15,B', '7 + 8,15,14,B');

    expect(stdout).toMatch(/^Row 2: .*row 3.*\nRow 3: .*row 2.*\n.* 2 skipped/);
    expect(await download()).toEqual([]);
  });

  test('a file that breaks far down loads nothing', async () => {
    const rows = Array.from(
      { length: 5000 },
      (_empty, index) => `${TOPIC},Is ${index} big?,Yes,No,A`,
    );

    const { stderr } = await runOn(
      Buffer.concat([csv(HEADER, ...rows), Buffer.of(0xe9)]),
      'import',
    );

    expect(stderr).toContain('not UTF-8');
    expect(await download()).toEqual([]);
  });

  test('a file that is not there is named', async () => {
    expect(await run('import', 'nowhere.csv')).toEqual({
      code: 1,
      stdout: '',
      stderr: '"nowhere.csv" does not exist, or may not be read.\n',
    });
  });
});

describe('withdraw', () => {
  test('removes the question whose id was found', async () => {
    await importRows('7 + 7,14,15,A', '7 + 8,14,15,B');
    const [bankId] = (await run('find', '+ 7')).stdout.split(' ');

    await run('withdraw', bankId);

    expect(await download()).toMatchObject([{ stem: '7 + 8' }]);
  });

  test('fails on an unknown id', async () => {
    expect(await run('withdraw', 'imported:none')).toMatchObject({ code: 1, stdout: '' });
  });
});

describe('import-chapters', () => {
  const importChapters = (...rows) =>
    runOn(csv('Board,Grade,Subject,Chapter,Topics', ...rows), 'import-chapters');
  const chaptersOf = async (board) =>
    (await teacher.call(contentEndpoints.chapters, { board })).chapters;
  const namesOf = async (board) => (await chaptersOf(board)).map(({ name }) => name);

  test("a board's chapters come in the file's order, however its name is typed", async () => {
    await importChapters('Kenya CBC,1,Mathematics,Sums,', 'Kenya CBC,1,Mathematics,Money,');

    expect(await namesOf('kenya cbc')).toEqual(['Sums', 'Money']);
  });

  test('only the courses in the file are replaced', async () => {
    await importChapters(
      'BSEB,1,Mathematics,Sums,',
      'BSEB,2,Mathematics,Money,',
      'JAC,1,Mathematics,Shapes,',
    );

    await importChapters('BSEB,1,Maths,Adding,');

    expect([await namesOf('BSEB'), await namesOf('JAC')]).toEqual([
      ['Adding', 'Money'],
      ['Shapes'],
    ]);
  });

  test('a second run leaves the chapters as they were', async () => {
    await importChapters('BSEB,1,Mathematics,Sums,Sorting; Abacus');
    const before = await chaptersOf('BSEB');

    const { code } = await importChapters('BSEB,1,Mathematics,Sums,Sorting; Abacus');

    expect(code).toBe(0);
    expect(await chaptersOf('BSEB')).toEqual(before);
  });

  test('questions can be imported to a new topic', async () => {
    await importChapters('BSEB,1,Mathematics,Sums,Abacus; Sorting');

    await runOn(csv(HEADER, 'Abacus,How many beads?,9,10,B'), 'import');

    const [{ topics }] = await chaptersOf('BSEB');
    expect(await download(topics[0].id)).toMatchObject([{ stem: 'How many beads?' }]);
  });

  test('a new topic is listed', async () => {
    await importChapters('BSEB,1,Mathematics,Sums,Abacus');

    expect((await run('topics')).stdout).toContain('Mathematics, grade 1: Abacus');
  });

  test('a chapter with one topic loads with a warning', async () => {
    expect(await importChapters('BSEB,1,Mathematics,Sums,Sorting')).toEqual({
      code: 0,
      stdout: 'BSEB, grade 1, Mathematics: 1 chapter\n',
      stderr: expect.stringContaining('fewer than 2 topics'),
    });
  });

  test('a bad row leaves the list as it was', async () => {
    await importChapters('BSEB,1,Mathematics,Sums,');

    const { stdout } = await importChapters(
      'BSEB,1,Mathematics,Money,',
      'BSEB,one,Mathematics,Sums,',
    );

    expect(stdout).toMatch(/^Row 3: The grade "one"/);
    expect(await namesOf('BSEB')).toEqual(['Sums']);
  });
});

test.each([[[]], [['publish']], [['import']], [['attach-clip', 'clip.mp4']]])(
  '%j is answered with the usage',
  async (words) => {
    expect(await contentTeamOf(server).run(...words)).toEqual({
      code: 2,
      stdout: '',
      stderr: expect.stringContaining('Usage: npm run content'),
    });
  },
);
