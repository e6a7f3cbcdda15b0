import { DAY } from '@clicker/core/durations';
import { aFamilyInAClass, choose, handIn } from '../support/screens/family';
import { aPhoneSignedIn } from '../support/screens/teacher';
import { openTab, tap, text, waitFor } from '../support/screens/user';

async function submitOverdueWork() {
  const { teacher, student, assign } = await aFamilyInAClass();
  await assign({ dueAt: Date.now() - DAY });
  const phone = await aPhoneSignedIn(student.credentials);

  await openTab('Homework');
  await tap('Overdue');
  await tap('Start');
  await choose('B', 1);
  await handIn();
  return { teacher, phone };
}

test('work that is handed in after its due time is scored as late', async () => {
  await submitOverdueWork();

  expect(await text('Submitted late')).toBeOnTheScreen();
  expect(await text('1 / 2')).toBeOnTheScreen();
});

test('the teacher sees the same', async () => {
  const { teacher, phone } = await submitOverdueWork();
  await waitFor(() => expect(phone.toasts).toContain('Results uploaded'));

  await aPhoneSignedIn(teacher.credentials);
  await tap('6 A');
  await tap('Assignments', 'tab');
  await tap('Tables at home');

  expect(await text('Submitted late')).toBeOnTheScreen();
  expect(await text('1 / 2')).toBeOnTheScreen();
});
