import { DAY } from '@clicker/core/durations';
import { aPracticeSheet } from '../support/practice';
import { server } from '../support/screens/app-phone';
import { answer, goHomeFromRound, practiseWordClasses } from '../support/screens/practice';
import { aPhoneSignedIn } from '../support/screens/teacher';
import { spoken } from '../support/screens/user';
import { signUpStudent } from '../support/server-client';

async function answerAfterABrokenStreakOfThree(how) {
  const student = await signUpStudent(server);
  const practiceSheets = [4, 3, 2].map((daysAgo) =>
    aPracticeSheet(student.user, { at: Date.now() - daysAgo * DAY }),
  );
  await student.push({ practiceSheets });
  await aPhoneSignedIn(student.credentials);
  await spoken('3 coins');

  await practiseWordClasses();
  await answer(how);
  await goHomeFromRound();
}

test('a right answer starts the streak again with one more coin', async () => {
  await answerAfterABrokenStreakOfThree('rightly');

  expect(await spoken('1 day streak')).toBeOnTheScreen();
  expect(await spoken('4 coins')).toBeOnTheScreen();
});

test('a wrong answer starts it again with no coin', async () => {
  await answerAfterABrokenStreakOfThree('wrongly');

  expect(await spoken('1 day streak')).toBeOnTheScreen();
  expect(await spoken('3 coins')).toBeOnTheScreen();
});
