import { server } from '../support/screens/app-phone';
import { aClassWithResults } from '../support/screens/school';
import { aPhoneSignedIn } from '../support/screens/teacher';
import { openTab, screen, tap, text, type, waitFor } from '../support/screens/user';
import { signUpParent, signUpStudent, signUpWithSlip } from '../support/server-client';

async function openRoster({ credentials }) {
  const phone = await aPhoneSignedIn(credentials);
  await tap('6 A');
  await tap('Pupils', 'tab');
  return phone;
}

async function shownCode() {
  return (await text(/^[A-Z0-9]{3,5} [A-Z0-9]{3,5}$/)).props.children;
}

describe('a pupil who joined by code', () => {
  async function mergeIntoAsha() {
    const { teacher, classCode } = await aClassWithResults();
    const student = await signUpStudent(server, classCode);
    await openRoster(teacher);
    await tap(/Joined by code/);
    await tap('Merge');
    await tap(/^Roster name:/);
    await tap('Asha Rao');
    await tap('Merge');
    await text('2 pupils');
    return student;
  }

  test("gets the roster name's results by a merge", async () => {
    const student = await mergeIntoAsha();

    await aPhoneSignedIn(student.credentials);
    await tap('My classes and results');

    expect(await text('100%')).toBeOnTheScreen();
  });

  test('is listed apart again when the merge is undone', async () => {
    await mergeIntoAsha();

    await tap('Asha Rao');
    await tap('Undo merge');
    await text('No account yet');
    await tap('Back');

    expect(await text('3 pupils')).toBeOnTheScreen();
  });
});

test('a changed class code no longer lets anyone in', async () => {
  const { teacher, classCode } = await aClassWithResults();
  await openRoster(teacher);
  await tap('Class code and slips');
  const before = await shownCode();

  await tap('Change code');
  await tap('Change');
  await waitFor(() => expect(screen.queryByText(before)).not.toBeOnTheScreen());

  await expect(signUpStudent(server, classCode)).rejects.toMatchObject({ problem: 'wrongCode' });
});

test('the code on a printed slip makes an account for the pupil named above it', async () => {
  const phone = await openRoster((await aClassWithResults()).teacher);

  await tap('Class code and slips');
  await tap('Make 2 slips to print');
  await tap('Make slips');
  await waitFor(() => expect(phone.shared).toHaveLength(1));

  const [, code] = phone.shared[0].match(/Bala.*?<code.*?>(.*?)<\/code>/s);
  expect((await signUpWithSlip(server, code)).user.name).toBe('Bala');
});

describe("a teacher resetting a pupil's password", () => {
  async function reset(teacher, pupil) {
    await openRoster(teacher);
    await tap(pupil);
    await tap('Reset password');
    await type('New password', 'a new password');
    await tap('Save password');
  }

  test('lets a pupil with a slip account back in', async () => {
    const { teacher, ashasSlip } = await aClassWithResults();
    const { username } = (await signUpWithSlip(server, ashasSlip)).credentials;
    await reset(teacher, 'Asha Rao');
    await text(new RegExp(username));

    await aPhoneSignedIn({ username, password: 'a new password' });

    expect(await text('Hello, Asha Rao')).toBeOnTheScreen();
  });

  test('is refused for an account with an email', async () => {
    const { teacher, classCode } = await aClassWithResults();
    await signUpStudent(server, classCode);

    await reset(teacher, /Joined by code/);

    expect(await text(/wasn't made with one of your school's slips/)).toBeOnTheScreen();
  });
});

test('a removed pupil keeps their results, without the class', async () => {
  const { teacher, ashasSlip } = await aClassWithResults();
  const asha = await signUpWithSlip(server, ashasSlip);
  const phone = await openRoster(teacher);
  await tap('Asha Rao');
  await tap('Remove from class');
  await tap('Remove');
  await text('1 pupil');
  await phone.launch();
  await text('Up to date');

  await aPhoneSignedIn(asha.credentials);
  await tap('My classes and results');

  expect(await text('100%')).toBeOnTheScreen();
  expect(screen.queryByText('6 A')).toBeNull();
});

test('a slip ties an existing account to its roster name', async () => {
  const { ashasSlip } = await aClassWithResults();
  await aPhoneSignedIn((await signUpStudent(server)).credentials);

  await tap('Join a class');
  await type('Code', ashasSlip);
  await tap('Join');
  await text('Are you Asha Rao?');
  await tap('Yes, join');
  await tap('My classes and results');

  expect(await text('100%')).toBeOnTheScreen();
});

test('an invitation is shared with its code in the message', async () => {
  const phone = await aPhoneSignedIn((await aClassWithResults()).teacher.credentials);

  await openTab('More');
  await tap('Invite a colleague');
  await tap('Make an invitation');
  const code = (await shownCode()).replace(' ', '');
  await tap('Share');

  await waitFor(() => expect(phone.shared).toEqual([expect.stringContaining(code)]));
});

describe('a parent', () => {
  test("adds a second child with the code on that child's screen", async () => {
    const parent = await signUpParent(server, await signUpStudent(server));
    const asha = await signUpWithSlip(server, (await aClassWithResults()).ashasSlip);
    await aPhoneSignedIn(asha.credentials);
    await openTab('More');
    await tap('Parents');
    await tap('Get a link code');
    const code = await shownCode();

    await aPhoneSignedIn(parent.credentials);
    await tap('Add a child');
    await type('6-digit link code', code);
    await tap('Link');

    await waitFor(() => expect(screen.getAllByLabelText(/^Unlink /).length).toBe(2));
  });

  test("has none of a child's sheets left on the phone after unlinking", async () => {
    const asha = await signUpWithSlip(server, (await aClassWithResults()).ashasSlip);
    const parent = await signUpParent(server, asha);
    const phone = await aPhoneSignedIn(parent.credentials);

    await tap('Unlink Asha Rao');
    await tap('End the link');
    await text('No children linked');

    expect(await phone.storedRows(parent.user, 'sheets')).toEqual([]);
  });
});
