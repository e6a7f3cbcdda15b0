import { randomUUID } from 'node:crypto';
import { schoolEndpoints } from '@clicker/core/api/school';
import { AccessibilityInfo } from 'react-native';
import { aPerson } from '../support/rows';
import { AppPhone, server } from '../support/screens/app-phone';
import { mailedCode } from '../support/screens/mail';
import { aClassWithResults } from '../support/screens/school';
import { openTab, signIn, spoken, tap, text, type, waitFor } from '../support/screens/user';
import { signUpTeacher, signUpWithSlip } from '../support/server-client';

let phone;

beforeEach(async () => {
  phone = new AppPhone();
  await phone.launch();
});

async function beginAs(role, person = aPerson('Kiran')) {
  await tap('Create account');
  await type('Email', person.email);
  await type('Password', person.password);
  await type('Your name', person.name);
  await tap(role, 'radio');
  await tap('Continue');
}

async function describeSchool() {
  await type('School name', 'Hill School');
  await type('Country', 'Nepal');
  await tap('Board: Choose');
  await tap('CBSE');
}

test('a teacher with a new school lands on Classes', async () => {
  await beginAs('Teacher');
  await describeSchool();
  await tap('Create account');

  expect(await text('No classes yet – create one')).toBeOnTheScreen();
});

test("a principal with a new school gets the principal's tabs", async () => {
  await beginAs('Principal');
  await describeSchool();
  await tap('Create account');
  await openTab('Staff');

  expect(await text('Kiran')).toBeOnTheScreen();
});

test('an invitation decides the school and the role', async () => {
  const host = await signUpTeacher(server);
  const { code } = await host.call(schoolEndpoints.invite, { role: 'teacher' });

  await beginAs('Principal');
  await tap('I was invited', 'radio');
  await type('Invitation code', code.toLowerCase());
  await tap('Create account');
  await openTab('More');

  expect(await text('Teacher · Government High School')).toBeOnTheScreen();
});

describe('a student', () => {
  async function signUpWith(classCode) {
    await beginAs('Student');
    await tap('6', 'radio');
    await tap('Board: Choose');
    await tap('CBSE');
    await type('Class code (optional)', classCode);
    await tap('Create account');
  }

  test('with a class code is in the class at once', async () => {
    await signUpWith((await aClassWithResults()).classCode);
    await tap('My classes and results');

    expect(await text('6 A')).toBeOnTheScreen();
  });

  test('can skip the class code', async () => {
    await signUpWith('');

    expect(await text('Join a class')).toBeOnTheScreen();
  });

  test('is told when the code matches no class', async () => {
    await signUpWith('OOOOOO');

    expect(await text(/That code is wrong/)).toBeOnTheScreen();
  });

  test('with only a slip sees the results from before they had an account', async () => {
    const { ashasSlip } = await aClassWithResults();

    await tap('I have a slip');
    await type('Code on the slip', ashasSlip);
    await type('Username', randomUUID().slice(0, 20));
    await type('Password', 'mango tree');
    await tap('Create account');
    await tap('My classes and results');

    expect(await text('100%')).toBeOnTheScreen();
  });
});

test("a parent with a link code sees their child's results", async () => {
  const child = await signUpWithSlip(server, (await aClassWithResults()).ashasSlip);
  const { code } = await child.call(schoolEndpoints.issueLinkCode, {});

  await beginAs('Parent');
  await type('6-digit link code', code);
  await tap('Create account');
  await tap('Asha Rao');

  expect(await text('100%')).toBeOnTheScreen();
});

test('Android back from the second step keeps the first', async () => {
  await beginAs('Teacher');
  await text('New school');

  phone.pressAndroidBack();

  expect(await spoken('Your name')).toHaveDisplayValue('Kiran');
});

describe('signing in', () => {
  test('with a wrong password is refused in the usual words', async () => {
    const { credentials } = await signUpTeacher(server);

    await signIn({ ...credentials, password: 'not the password' });

    expect(await text('Wrong email or password')).toBeOnTheScreen();
  });

  test('with no network says that it needs one', async () => {
    phone.network.disconnect();

    await signIn(aPerson('Kiran'));

    expect(await text(/needs a connection/)).toBeOnTheScreen();
  });

  test('is possible with a mailed code when the password is forgotten', async () => {
    const { email } = (await signUpTeacher(server)).credentials;

    await tap('Forgot password');
    await type('Email', email);
    await tap('Email me a code');
    await type('New password', 'a new password');
    await type('Code from the email', await mailedCode(email));
    await tap('Save password');

    expect(await text('No classes yet – create one')).toBeOnTheScreen();
  });
});

test('going back to mend the email keeps the school that was typed', async () => {
  await beginAs('Teacher');
  await describeSchool();

  await tap('Back');
  await type('Email', aPerson('Kiran').email);
  await tap('Continue');

  expect(await spoken('School name')).toHaveProp('value', 'Hill School');
});

test('on a full disk, a new account is said to be ready', async () => {
  await beginAs('Teacher');
  await describeSchool();
  await phone.setDiskFull(true);

  await tap('Create account');

  expect(await text(/^Your account is ready/)).toBeOnTheScreen();
});

test('a screen reader is told what is wrong with a form', async () => {
  await type('Email or username', 'kiran@');

  await tap('Sign in');

  await waitFor(() =>
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'Enter your email address or your username',
    ),
  );
});

test('a reset code still works after the app was killed behind the mail', async () => {
  const { email } = (await signUpTeacher(server)).credentials;
  await tap('Forgot password');
  await type('Email', email);
  await tap('Email me a code');
  await text('Choose a new password');

  await phone.killInBackground();
  await tap('Forgot password');
  await type('Email', email);
  await tap('I already have a code');
  await type('Code from the email', await mailedCode(email));
  await type('New password', 'another-password');
  await tap('Save password');

  expect(await text('No classes yet – create one')).toBeOnTheScreen();
});
