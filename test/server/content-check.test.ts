import { expect, test } from 'vitest';
import { inProcess } from '../support/content-in-process';
import { contentTeamOf } from '../support/content-team';
import { csv } from '../support/spreadsheets';

const NO_SERVER = { databaseUrl: '', filesFolder: '' };

const { runOn } = contentTeamOf(NO_SERVER, inProcess);
const throughNpm = contentTeamOf(NO_SERVER);

const file = csv(
  '1. Which floats? a) Iron b) Cork ✅',
  '2. Which sinks? a) Iron b) Cork',
  '3. Why?',
);

test('as JSON, a question with no key is listed among the skipped', async () => {
  const { stdout } = await throughNpm.runOn(file, 'check', '--json');

  expect(JSON.parse(stdout)).toEqual({
    questions: [{ stem: 'Which floats?', options: ['Iron', 'Cork'], correctIndex: 1 }],
    skipped: [
      { place: 'line 2', reason: 'no key' },
      { place: 'line 3', reason: 'under 2 options' },
    ],
  });
});

test('a file that can be read passes, whatever it skips', async () => {
  expect(await runOn(file, 'check')).toMatchObject({
    code: 0,
    stdout: expect.stringContaining('1 complete, 2 skipped.'),
  });
});

test('a file of the wrong kind is refused with its cause', async () => {
  expect(await runOn(csv('%PDF-1.7'), 'check', '--json')).toMatchObject({
    code: 1,
    stdout: '',
    stderr: expect.stringContaining('PDF'),
  });
});
