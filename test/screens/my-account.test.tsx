import { accountEndpoints } from '@clicker/core/api/account';
import { mailedCode } from '../support/screens/mail';
import {
  aTeacher,
  aTeacherWithAClass,
  clickerId,
  endSession,
  startQuiz,
} from '../support/screens/teacher';
import { openTab, signIn, tap, text, type, waitFor } from '../support/screens/user';

async function open(row) {
  await openTab('More');
  await tap('Account');
  await tap(row);
}

test('an email is verified with the mailed code', async () => {
  const { credentials } = await aTeacher();

  await open('Verify your email');
  await type('Code from the email', await mailedCode(credentials.email));
  await tap('Verify');

  expect(await text('Verified')).toBeOnTheScreen();
});

test('a phone that changed the password goes on syncing', async () => {
  const { phone, credentials } = await aTeacher();

  await open('Change password');
  await type('Current password', credentials.password);
  await type('New password', 'another password');
  await tap('Save password');
  await text('Your data');
  await phone.launch();

  expect(await text('Up to date')).toBeOnTheScreen();
});

test('a phone signed out from elsewhere keeps teaching, and uploads after signing in again', async () => {
  const teacher = await aTeacherWithAClass();
  const { phone, credentials } = teacher;
  const newPassword = 'another password';
  await teacher.call(accountEndpoints.changePassword, {
    password: credentials.password,
    newPassword,
  });

  await startQuiz(phone);
  phone.clicker(clickerId(1)).press('B');
  await endSession();
  await tap('Sign in again to sync');
  await tap('Sign in again');
  await signIn({ ...credentials, password: newPassword });

  await waitFor(() => expect(phone.toasts).toEqual(['Results uploaded']));
});

describe('an export', () => {
  async function exportWith(password) {
    await open('Export my data');
    await type('Password', password);
    await tap('Export');
  }

  test('holds the account and its rows', async () => {
    const { phone, credentials } = await aTeacherWithAClass({ pupils: 1 });

    await exportWith(credentials.password);
    await waitFor(() => expect(phone.shared).toHaveLength(1));

    expect(JSON.parse(phone.shared[0])).toMatchObject({
      account: { email: credentials.email },
      enrollments: [{ rosterName: 'Pupil 1' }],
    });
  });

  test('needs the password', async () => {
    const { phone } = await aTeacher();

    await exportWith('a guess');
    await text('Wrong password');

    expect(phone.shared).toEqual([]);
  });
});

describe('deleting the account', () => {
  async function deleteWith(password) {
    await open('Delete account');
    await type('Password', password);
    await tap('Delete my account for good');
  }

  test('needs the password', async () => {
    await aTeacher();

    await deleteWith('a guess');

    expect(await text('Wrong password')).toBeOnTheScreen();
  });

  test('removes its file from the phone', async () => {
    const { phone, credentials } = await aTeacherWithAClass();

    await deleteWith(credentials.password);

    await waitFor(() => expect(phone.files()).toEqual([]));
  });

  test('ends signing in', async () => {
    const { credentials } = await aTeacher();
    await deleteWith(credentials.password);
    await text('Forgot password');

    await signIn(credentials);

    expect(await text('Wrong email or password')).toBeOnTheScreen();
  });
});

test('erasing from the phone warns of work that is not uploaded', async () => {
  const { phone } = await aTeacherWithAClass();
  phone.network.disconnect();
  await startQuiz(phone);
  await endSession();
  await phone.launch();
  await text('4 changes waiting to upload');

  await open('Erase from this phone');

  expect(await text(/4 changes have not been uploaded/)).toBeOnTheScreen();
});

test('work that was unsent at sign-out uploads at the next sign-in', async () => {
  const teacher = await aTeacherWithAClass();
  const { phone } = teacher;
  phone.network.disconnect();
  await startQuiz(phone);
  phone.clicker(clickerId(1)).press('B');
  await endSession();
  await phone.launch();
  await openTab('More');
  await tap('Sign out');
  await tap('Sign out now');
  await text('Forgot password');

  phone.network.connect();
  await signIn(teacher.credentials);
  await text('Up to date');

  expect((await teacher.pull()).rows.sheets.flatMap((sheet) => sheet.answers)).toHaveLength(1);
});

test('a reinstalled app starts signed out', async () => {
  const { phone } = await aTeacher();

  await phone.reinstall();

  expect(await text('Forgot password')).toBeOnTheScreen();
});

test('an account can be erased from a full disk', async () => {
  const { phone } = await aTeacher();
  await phone.setDiskFull(true);

  await openTab('More');
  await tap('Account');
  await tap(/^Erase from this phone/);
  await tap('Erase');

  await waitFor(() => expect(phone.files()).toEqual([]));
});
