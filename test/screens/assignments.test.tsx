import { DAY } from '@clicker/core/durations';
import { fireEvent } from '@testing-library/react-native';
import { anAssignment, anItem } from '../support/homework';
import { aClass, anEnrollment, aQuestion, aQuiz } from '../support/rows';
import { aFamilyInAClass } from '../support/screens/family';
import { aPhoneSignedIn } from '../support/screens/teacher';
import { screen, spoken, tap, text, waitFor } from '../support/screens/user';

async function openAssignments(prepare = () => undefined) {
  const family = await aFamilyInAClass();
  await prepare(family);
  const phone = await aPhoneSignedIn(family.teacher.credentials);
  await tap('6 A');
  await tap('Assignments', 'tab');
  const expectStored = (assignment) =>
    waitFor(async () =>
      expect(await family.student.rows('assignments')).toMatchObject([assignment]),
    );
  return { phone, expectStored };
}

async function openHomework(prepare = ({ assign }) => assign()) {
  const opened = await openAssignments(prepare);
  await tap('Tables at home');
  return opened;
}

describe('assigning', () => {
  test("a teacher's own exam becomes a timed test", async () => {
    const { expectStored } = await openAssignments(({ teacher }) => {
      const question = aQuestion(teacher.user);
      const exam = { durationMin: 40, marks: 25 };
      const quiz = aQuiz(teacher.user, { questionIds: [question.id], exam });
      return teacher.push({ questions: [question], quizzes: [quiz] });
    });

    await tap('Assign work');
    await tap('From my quizzes', 'tab');
    await tap(/^Quiz or exam/);
    await tap('Times tables', 'radio');
    await tap('Preview');
    await tap('Assign');

    await expectStored({ title: 'Times tables', durationMin: 40, marks: 25 });
  });

  test('offline, the work is due in a week, to leave time for a sync', async () => {
    const { phone } = await openAssignments();
    phone.network.disconnect();
    phone.moveApp('active');

    await screen.findByText(/^Offline/, { includeHiddenElements: true });

    await tap('Assign work');

    expect(await screen.findByRole('radio', { name: '1 week', checked: true })).toBeOnTheScreen();
  });

  test('the next class on the same course is offered the same choices', async () => {
    await openAssignments(({ teacher }) => {
      const other = aClass(teacher.user, { name: '6 B' });
      return teacher.push({ classes: [other], enrollments: [anEnrollment(other)] });
    });
    await tap('Assign work');
    await tap(/^Chapter/);
    await tap('Patterns in Mathematics', 'radio');
    await tap('Preview');
    await tap('Assign');
    await text('Share a message');

    for (const step of ['Back', 'Back', '6 B']) await tap(step);
    await tap('Assignments', 'tab');
    await tap('Assign work');

    expect(await spoken('Chapter: Patterns in Mathematics')).toBeOnTheScreen();
  });

  test('a due date in the past is refused', async () => {
    await openAssignments();
    await tap('Assign work');

    await tap(/^Due date/);
    fireEvent(await spoken('Date picker'), 'pick', Date.now() - DAY);
    await tap('Preview');

    expect(await text('The due date must be in the future')).toBeOnTheScreen();
  });

  test('Back from the preview returns to the form as it was', async () => {
    const { phone } = await openAssignments();
    await tap('Assign work');
    await tap(/^Chapter/);
    await tap('Patterns in Mathematics', 'radio');
    await tap('Preview');
    await text('Homework · 10 questions');

    phone.pressAndroidBack();

    expect(await spoken('Chapter: Patterns in Mathematics')).toBeOnTheScreen();
  });
});

describe('an assignment', () => {
  test('can be given a later due date', async () => {
    const { expectStored } = await openHomework();
    const dueAt = Date.now() + 9 * DAY;

    await tap('Print, change or withdraw');
    await tap(/^Due date/);
    fireEvent(await spoken('Date picker'), 'pick', dueAt);
    await tap('Save the due date');

    await expectStored({ dueAt });
  });

  test('can be withdrawn', async () => {
    const { expectStored } = await openHomework();

    await tap('Print, change or withdraw');
    await tap('Withdraw the assignment');
    await tap('Withdraw');

    await expectStored({ withdrawnAt: expect.any(Number) });
  });

  test('has a message to share', async () => {
    const { phone } = await openHomework();

    await tap('Share a message');

    expect(phone.shared[0]).toContain(
      '6 A Mathematics: Tables at home\nHomework · 2 questions\nDue ',
    );
  });

  test('prints its own worksheet for each pupil with no account', async () => {
    const { phone } = await openHomework(({ teacher, taught, roster }) => {
      const assignment = anAssignment(taught, { personalised: true });
      const assignmentItems = roster.map((pupil) => anItem(assignment, pupil));
      assignmentItems[1].questions[0].stem = 'Is 3 < 5?';
      return teacher.push({ assignmentItems, assignments: [assignment] });
    });

    await tap('Print for pupils with no account');

    await waitFor(() =>
      expect(phone.shared[0]).toMatch(/Bala, roll 2.*Is 3 &lt; 5\?.*Chitra, roll 3/s),
    );
    expect(phone.shared[0]).not.toContain('Asha');
  });
});

describe('answers on paper', () => {
  async function enterBalasPaper(changes, beforeSaving = () => undefined) {
    const opened = await openHomework(({ assign }) => assign(changes));
    await tap('Bala');
    await tap('Question 1: B', 'radio');
    await tap('Question 2: A', 'radio');
    await beforeSaving();
    await tap('Save, then next pupil');
    await text('Chitra, roll 3');
    await tap('Back');
    return opened;
  }

  test('are scored', async () => {
    await enterBalasPaper();

    expect(await text('1 / 2')).toBeOnTheScreen();
  });

  test('are not late for being entered late', async () => {
    await enterBalasPaper({ dueAt: Date.now() - DAY });

    await tap('Submitted');

    expect(await text('Bala, roll 2')).toBeOnTheScreen();
  });

  test('outlast a kill before they are saved', async () => {
    const { phone } = await openHomework();
    await tap('Bala');
    await tap('Question 1: B', 'radio');

    await phone.killInBackground();
    await tap('6 A');
    await tap('Assignments', 'tab');
    await tap('Tables at home');
    await tap('Bala');

    expect(
      await screen.findByRole('radio', { name: 'Question 1: B', checked: true }),
    ).toBeOnTheScreen();
  });

  test('can be marked as late', async () => {
    await enterBalasPaper({ dueAt: Date.now() - DAY }, () => tap(/handed in late/, 'switch'));

    expect(await text('Submitted late')).toBeOnTheScreen();
  });

  test("are exported as an exam's marks", async () => {
    const { phone } = await enterBalasPaper({ marks: 25 });

    await tap('Marks (CSV)');

    await waitFor(() =>
      expect(phone.shared[0]).toContain('2,Bala,Submitted,12.5,25\r\n3,Chitra,Assigned,,'),
    );
  });

  test('can be corrected', async () => {
    await enterBalasPaper();
    await tap('1 / 2');

    await tap('Correct the entry');
    await tap('Question 2: B', 'radio');
    await tap('Save');

    expect(await text('2 / 2')).toBeOnTheScreen();
  });
});
