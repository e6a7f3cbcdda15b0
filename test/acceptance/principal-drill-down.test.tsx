import { aClass, anEnrollment, aSession, aSheet } from '../support/rows';
import { server } from '../support/screens/app-phone';
import { aPhoneSignedIn } from '../support/screens/teacher';
import { openTab, screen, spoken, tap, text, waitFor } from '../support/screens/user';
import { aStaff } from '../support/staff';

/** "6 A" got 67% in Mathematics, and "7 A" 0% in Science. */
async function aSchoolWithTwoClasses() {
  const staff = await aStaff(server);
  for (const [details, choices] of [
    [{}, [1, 1, 0]],
    [{ name: '7 A', grade: 7, subject: 'Science' }, [0]],
  ]) {
    const taught = aClass(staff.teacher.user, details);
    const enrollments = choices.map(() => anEnrollment(taught));
    const session = aSession(taught);
    const sheets = enrollments.map((pupil, index) => aSheet(session, pupil, choices[index]));
    await staff.teacher.push({ classes: [taught], enrollments, sessions: [session], sheets });
  }
  return { ...staff, phone: await aPhoneSignedIn(staff.principal.credentials) };
}

async function filterByGradeSixOffline() {
  const school = await aSchoolWithTwoClasses();
  school.phone.network.disconnect();
  await spoken('Accuracy: 50%');
  await tap('Grade: All grades');
  await tap('Grade 6', 'radio');
  await spoken('Accuracy: 67%');
  return school;
}

test('filtering by grade 6 shows only its classes', async () => {
  await filterByGradeSixOffline();

  expect(await text('6 A · Mathematics')).toBeOnTheScreen();
  expect(screen.queryByText('7 A · Science')).toBeNull();
});

test("a class's average matches its teacher's insights", async () => {
  const { teacher } = await filterByGradeSixOffline();
  await tap(/^6 A · Mathematics/);
  await text('Grade 6 · Mathematics · CBSE');
  expect(await spoken('Accuracy: 67%')).toBeOnTheScreen();

  await aPhoneSignedIn(teacher.credentials);
  await tap('6 A');
  await tap('Class insights');

  expect(await spoken('Accuracy: 67%')).toBeOnTheScreen();
});

test("a teacher's classes are pooled, not averaged", async () => {
  await aSchoolWithTwoClasses();

  await tap('Teachers', 'tab');

  expect(await spoken(/^Imran Khan, 50%, 8 of 8 answered/)).toBeOnTheScreen();
});

test("the principal's phone holds no sheets", async () => {
  const { phone, principal } = await aSchoolWithTwoClasses();
  await spoken('Accuracy: 50%');

  expect(await phone.storedRows(principal.user, 'sheets')).toEqual([]);
});

test('a class can be handed to another teacher', async () => {
  const { colleague } = await aSchoolWithTwoClasses();
  await tap(/^6 A · Mathematics/);

  await tap('Hand to another teacher');
  await tap(/^New teacher/);
  await tap('Imran Khan', 'radio');
  await tap('Hand over');

  await waitFor(async () =>
    expect(await colleague.rows('classes')).toMatchObject([{ name: '6 A' }]),
  );
});

test("a removed teacher's classes wait for another", async () => {
  const { colleague, dismiss, phone } = await aSchoolWithTwoClasses();
  await dismiss(colleague);
  phone.moveApp('active');
  await openTab('Staff');

  await tap('Remove Imran Khan');
  await tap('Remove from staff');
  await openTab('School');

  expect(await spoken(/^6 A · Mathematics.*No teacher/s)).toBeOnTheScreen();
});
