import { randomUUID } from 'node:crypto';
import { contentTeamOf } from '../support/content-team';
import { aClass } from '../support/rows';
import { aTeacher, upTo } from '../support/screens/teacher';
import { openTab, tap, text } from '../support/screens/user';

const MORE_THAN_A_PAGE = 120;

const { run, runOn } = contentTeamOf({
  databaseUrl: process.env.TEST_DATABASE_URL,
  filesFolder: process.env.TEST_FILES_FOLDER,
});

const csv = (...lines) => Buffer.from(lines.join('\n'));

/** The content team loads a new board with one chapter, and a teacher of that board downloads it. */
async function downloadChapter() {
  const name = randomUUID().slice(0, 8);
  const rows = upTo(MORE_THAN_A_PAGE).map((number) => `${name},${name} ${number}?,Yes,No,A`);
  await runOn(
    csv('Board,Grade,Subject,Chapter,Topics', `${name},6,Chess,Openings,${name}`),
    'import-chapters',
  );
  await runOn(csv('Topic,Question,Option A,Option B,Answer', ...rows), 'import');

  const { phone } = await aTeacher((user) => ({ classes: [aClass(user, { board: name })] }));
  await openTab('Library');
  for (const step of ['Question bank', 'Chess', 'Openings', 'Download more questions'])
    await tap(step);
  await text(/^120 are on this phone/);
  return { phone, name };
}

test('a downloaded chapter makes a quiz with no network', async () => {
  const { phone } = await downloadChapter();
  phone.network.disconnect();
  await phone.launch();

  await openTab('Library');
  for (const step of ['Question bank', 'Chess', 'Openings', 'Make quiz']) await tap(step);
  await text('Your quizzes');

  expect(await text(/^10 questions/)).toBeOnTheScreen();
});

test('a withdrawn question leaves the phone at the next download', async () => {
  const { name } = await downloadChapter();
  const [bankId] = (await run('find', `${name} 7?`)).stdout.split(' ');
  await run('withdraw', bankId);

  await tap('Download more questions');

  expect(await text(/^119 are on this phone/)).toBeOnTheScreen();
});
