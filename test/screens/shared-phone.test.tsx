import { server } from '../support/screens/app-phone';
import {
  aPhoneSignedIn,
  aTeacherWithAClass,
  endSession,
  startQuiz,
  upTo,
} from '../support/screens/teacher';
import { openTab, screen, signIn, spoken, tap, text, type, waitFor } from '../support/screens/user';
import { signUpStudent, signUpTeacher } from '../support/server-client';

async function addAccount({ credentials }) {
  await tap('Add an account');
  await signIn(credentials);
}

async function handOver() {
  await openTab('More');
  await tap('Switch or add account');
}

async function setPin(pin) {
  await type('New PIN', pin);
  await type('The same PIN again', pin);
  await tap('Save PIN');
}

async function rename(name) {
  await openTab('More');
  await tap('Account');
  await tap('Edit profile');
  await type('Your name', name);
  await tap('Save');
  await text('Your data');
  await tap('Back');
  await tap('Back');
}

async function nameOnServer(client) {
  return (await client.pull()).rows.users[0].name;
}

test("two siblings' offline work uploads under each one's own name", async () => {
  const [elder, younger] = [await signUpStudent(server), await signUpStudent(server)];
  const phone = await aPhoneSignedIn(elder.credentials);
  await handOver();
  await addAccount(younger);
  await text('Up to date');

  phone.network.disconnect();
  await rename('Younger');
  await tap('Switch account');
  await text('Younger');
  await tap(elder.user.name);
  await rename('Elder');
  phone.network.connect();

  await waitFor(async () =>
    expect([await nameOnServer(elder), await nameOnServer(younger)]).toEqual(['Elder', 'Younger']),
  );
});

describe("a teacher's account, on a phone that a pupil also uses", () => {
  async function pupilHasThePhone() {
    const teacher = await aTeacherWithAClass();
    await handOver();
    await setPin('2468');
    await addAccount(await signUpStudent(server));
    await text('Up to date');
    teacher.phone.network.disconnect();
    await tap('Switch account');
    await tap(teacher.user.name);
    return teacher;
  }

  async function tryPin(pin) {
    await type('PIN', pin);
    await tap('Unlock');
  }

  test('opens with its PIN, offline', async () => {
    await pupilHasThePhone();

    await tryPin('2468');

    expect(await text('6 A')).toBeOnTheScreen();
  });

  test('stays shut to a wrong PIN', async () => {
    await pupilHasThePhone();

    await tryPin('1111');

    expect(await text('Wrong PIN')).toBeOnTheScreen();
  });

  test('makes a guesser wait, even across a restart', async () => {
    const { phone, user } = await pupilHasThePhone();
    for (const guess of upTo(5)) {
      await tryPin(`000${guess}`);
      await waitFor(() => expect(screen.getByLabelText('PIN')).toHaveDisplayValue(''));
    }

    await phone.launch();
    await tap(user.name);
    await tryPin('2468');

    expect(await text(/Wait a minute/)).toBeOnTheScreen();
  });

  test('is locked again at the next launch', async () => {
    const { phone } = await pupilHasThePhone();
    await tryPin('2468');
    await text('6 A');

    await phone.launch();

    expect(await text('Who is using the phone?')).toBeOnTheScreen();
  });

  test('is locked again after time in the background', async () => {
    const { phone } = await pupilHasThePhone();
    await tryPin('2468');
    await text('6 A');

    phone.moveApp('background');
    phone.skipSeconds(120);
    phone.moveApp('active');
    await text('Enter your PIN');

    expect(screen.queryByText('6 A')).toBeNull();
  });

  test('shows no open picker above its lock', async () => {
    const { phone } = await pupilHasThePhone();
    await tryPin('2468');
    await openTab('Library');
    await tap('More for Times tables');
    await tap('Move to a folder');
    await spoken('Close');

    phone.moveApp('background');
    phone.skipSeconds(120);
    phone.moveApp('active');
    await text('Enter your PIN');

    expect(screen.queryByLabelText('Close', { includeHiddenElements: true })).toBeNull();
  });

  test('is offered the rest of a quiz that was left from the lock', async () => {
    const { phone, user } = await pupilHasThePhone();
    await tryPin('2468');
    await startQuiz(phone);
    phone.moveApp('background');
    phone.skipSeconds(120);
    phone.moveApp('active');

    await tap('Switch account');
    await tap(user.name);
    await tryPin('2468');

    expect(await text('Ask the rest')).toBeOnTheScreen();
  });

  test('opens with the password when the PIN is forgotten', async () => {
    const { credentials, phone } = await pupilHasThePhone();
    phone.network.connect();

    await tap('Use my password instead');
    await signIn(credentials);
    await setPin('1357');

    expect(await text('6 A')).toBeOnTheScreen();
  });

  test('uploads its lesson while it is locked', async () => {
    const teacher = await pupilHasThePhone();
    await tryPin('2468');
    await startQuiz(teacher.phone);
    await endSession();
    await teacher.phone.launch();
    await text('Who is using the phone?');

    teacher.phone.network.connect();

    await waitFor(async () => expect((await teacher.pull()).rows.sheets).toHaveLength(3));
  });
});

test("an adult who signs in on a pupil's phone must first set a PIN", async () => {
  await aPhoneSignedIn((await signUpStudent(server)).credentials);
  await handOver();

  await addAccount(await signUpTeacher(server));

  expect(await text('Set a PIN')).toBeOnTheScreen();
});

describe('with a sibling on the phone', () => {
  async function theYoungerHasThePhone() {
    const phone = await aPhoneSignedIn((await signUpStudent(server)).credentials);
    await handOver();
    await addAccount(await signUpStudent(server));
    await rename('Younger');
    return phone;
  }

  test('a pupil can put their talks with the tutor behind a PIN', async () => {
    const phone = await theYoungerHasThePhone();
    await openTab('Tutor');
    await tap('Set a PIN');
    await setPin('2468');
    await text('Ask a question');

    await phone.launch();
    await tap('Younger');

    expect(await text('Enter your PIN')).toBeOnTheScreen();
  });

  test('a full disk does not keep a pupil from handing it over', async () => {
    const phone = await theYoungerHasThePhone();
    await phone.setDiskFull(true);

    await tap('Switch account');

    expect(await text('Who is using the phone?')).toBeOnTheScreen();
  });
});

describe("a pupil's PIN", () => {
  async function reopenedByAPupilWithAPin() {
    const student = await signUpStudent(server);
    const phone = await aPhoneSignedIn(student.credentials);
    await openTab('More');
    await tap('Account');
    await tap('Set a PIN');
    await setPin('2468');
    await text('Your data');
    await phone.launch();
    await tap(student.user.name);
    return student;
  }

  test('is asked for though no other account is on the phone', async () => {
    await reopenedByAPupilWithAPin();

    expect(await text('Enter your PIN')).toBeOnTheScreen();
  });

  test('is set afresh after the password has been used instead', async () => {
    const { credentials } = await reopenedByAPupilWithAPin();

    await tap('Use my password instead');
    await signIn(credentials);

    expect(await spoken('New PIN')).toBeOnTheScreen();
  });
});

test('a damaged account does not keep the app from opening once the others have left', async () => {
  const damaged = await signUpStudent(server);
  const phone = await aPhoneSignedIn(damaged.credentials);
  await phone.close();
  await phone.signInUnseen((await signUpStudent(server)).credentials);
  phone.damageFileOf(damaged.user);
  await phone.launch();

  await openTab('More');
  await tap('Sign out');
  await tap('Sign out now');
  await text('Forgot password');
  await phone.launch();

  expect(await text('Forgot password')).toBeOnTheScreen();
});
