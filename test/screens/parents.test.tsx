import { aPracticeSheet } from '../support/practice';
import { aSheet } from '../support/rows';
import { aFamilyInAClass } from '../support/screens/family';
import { answer } from '../support/screens/practice';
import { aPhoneSignedIn } from '../support/screens/teacher';
import { openTab, screen, tap, text, waitFor } from '../support/screens/user';

async function aParentWithTheAppClosed() {
  const family = await aFamilyInAClass();
  const phone = await aPhoneSignedIn(family.parent.credentials);
  await phone.close();
  return { ...family, phone, raised: () => phone.alerts.tray.getState().alerts };
}

describe('an alert', () => {
  test('is raised by the background task', async () => {
    const { phone, assign, raised } = await aParentWithTheAppClosed();
    await assign({ durationMin: 20 });

    await phone.runBackgroundTask();

    expect(raised()).toMatchObject([{ title: 'A test for Asha Rao' }]);
  });

  test('is raised only once', async () => {
    const { phone, assign, raised } = await aParentWithTheAppClosed();
    await assign();
    await phone.runBackgroundTask();

    await phone.launch();
    await text('Up to date');
    await phone.runBackgroundTask();

    expect(raised()).toHaveLength(1);
  });

  test('opens its assignment when it launches the app', async () => {
    const { phone, assign, raised } = await aParentWithTheAppClosed();
    await assign();
    await phone.runBackgroundTask();

    phone.alerts.tap(raised()[0]);
    await phone.launch();

    expect(await text('Homework · 2 questions')).toBeOnTheScreen();
  });
});

describe('with notifications denied for good', () => {
  async function aParentWhoDenied() {
    const family = await aParentWithTheAppClosed();
    family.phone.alerts.state = 'blocked';
    await family.assign();
    await family.phone.launch();
    return family;
  }

  test('new work stays in the inbox', async () => {
    const { raised } = await aParentWhoDenied();

    await openTab('Inbox');

    expect(await text('Homework for Asha Rao')).toBeOnTheScreen();
    expect(raised()).toEqual([]);
  });

  test('a banner leads to the settings', async () => {
    await aParentWhoDenied();

    await tap('Open settings');

    await waitFor(() => expect(screen.queryByText(/Notifications are off/)).not.toBeOnTheScreen());
  });
});

test("a parent sees their child's homework score", async () => {
  const { teacher, parent, roster, assign } = await aFamilyInAClass();
  await teacher.pushOne('sheets', aSheet(await assign(), roster[0]));
  await aPhoneSignedIn(parent.credentials);

  await tap('Asha Rao');

  expect(await text('2 / 2')).toBeOnTheScreen();
});

test("a parent sees their child's latest practice", async () => {
  const { student, parent } = await aFamilyInAClass();
  const sheet = { ...aPracticeSheet(student.user), title: 'Nouns', submittedAt: Date.now() };
  await student.pushOne('practiceSheets', sheet);
  await aPhoneSignedIn(parent.credentials);

  await tap('Asha Rao');

  expect(await text('Nouns')).toBeOnTheScreen();
});

describe('practising together', () => {
  async function takeTheChildsTurn() {
    const family = await aFamilyInAClass();
    const phone = await aPhoneSignedIn(family.parent.credentials);
    await tap('Asha Rao');
    await tap('Practise together');
    await tap('Next up in English');
    await text("Asha Rao's turn");
    await answer('rightly');
    return { ...family, phone };
  }

  test("the parent's turn follows the child's", async () => {
    await takeTheChildsTurn();

    await tap('Next');

    expect(await text("Sunita Rao's turn")).toBeOnTheScreen();
  });

  test('records nothing', async () => {
    const { phone, parent } = await takeTheChildsTurn();

    expect(await phone.storedRows(parent.user, 'practiceSheets')).toEqual([]);
  });
});
