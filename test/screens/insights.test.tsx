import { schoolEndpoints } from '@clicker/core/api/school';
import { SEQUENCES } from '../support/homework';
import {
  aClass,
  anAskedQuestion,
  anEnrollment,
  aQuestion,
  aSession,
  aSheet,
} from '../support/rows';
import { server } from '../support/screens/app-phone';
import { aPhoneSignedIn, aTeacher } from '../support/screens/teacher';
import { spoken, tap, text, waitFor } from '../support/screens/user';
import { signUpParent, signUpWithSlip } from '../support/server-client';
import { aStaff } from '../support/staff';

/** Long ago, "Times tables" had the key A. Asha and Bala pressed B, and Chitra A. */
async function openAClassThatDidBadly(questionDetails = [{}], { hasQuiz = false } = {}) {
  const { teacher, principal } = await aStaff(server);
  const taught = aClass(teacher.user);
  const enrollments = ['Asha', 'Bala', 'Chitra'].map((rosterName, index) =>
    anEnrollment(taught, { rosterName, rollNumber: index + 1 }),
  );
  const questions = questionDetails.map((details) => ({
    ...anAskedQuestion(),
    correctIndex: 0,
    ...details,
  }));
  const session = aSession(taught, { quizId: taught.id, questions });
  const sheets = [1, 1, 0].map((choice, index) => aSheet(session, enrollments[index], choice));
  const inLibrary = hasQuiz ? questions.map((asked) => aQuestion(teacher.user, asked)) : [];
  await teacher.push({
    classes: [taught],
    enrollments,
    questions: inLibrary,
    sessions: [session],
    sheets,
  });

  const phone = await aPhoneSignedIn(teacher.credentials);
  await tap('6 A');
  return { teacher, principal, phone, asha: enrollments[0] };
}

async function openNextSteps(questionDetails, library) {
  const school = await openAClassThatDidBadly(questionDetails, library);
  await tap('Times tables');
  await tap('What to teach next');
  return school;
}

async function chooseCorrection(choice) {
  await tap('Questions', 'tab');
  await tap(/^1\. What is/);
  await tap('Correct or drop');
  await tap(choice, 'radio');
}

describe('when a key is corrected from A to B', () => {
  async function correctTheKey() {
    const school = await openNextSteps();
    await chooseCorrection('B');
    await tap('Change every score');
    await waitFor(async () => expect(await school.teacher.rows('corrections')).toHaveLength(1));
    for (let screens = 0; screens < 3; screens++) await tap('Back');
    return school;
  }

  test('the preview says what will change', async () => {
    await openNextSteps();

    await chooseCorrection('B');

    expect(await text('Class accuracy goes from 33% to 67%.')).toBeOnTheScreen();
  });

  test('insights show 67%', async () => {
    await correctTheKey();

    await tap('Class insights');

    expect(await spoken('Accuracy: 67%')).toBeOnTheScreen();
  });

  test('the CSV follows', async () => {
    const { phone } = await correctTheKey();

    await tap('Class insights');
    await tap('Export');
    await tap('Spreadsheet (CSV)');

    await waitFor(() => expect(phone.shared[0]).toMatch(/Asha,100.*Bala,100.*Chitra,0/s));
  });

  test('the principal sees 67%', async () => {
    const { principal } = await correctTheKey();

    await aPhoneSignedIn(principal.credentials);

    expect(await spoken('Accuracy: 67%')).toBeOnTheScreen();
  });

  test("Asha's parent sees that she was right", async () => {
    const { teacher, asha } = await correctTheKey();
    const { slips } = await teacher.call(schoolEndpoints.issueSlips, {
      classId: asha.classId,
      enrollmentId: asha.id,
    });
    const parent = await signUpParent(server, await signUpWithSlip(server, slips[0].code));

    await aPhoneSignedIn(parent.credentials);
    await tap('Asha');

    expect(await text('100%')).toBeOnTheScreen();
  });

  test("the marks on the server's sheets follow", async () => {
    const { teacher } = await correctTheKey();

    const answers = (await teacher.rows('sheets')).flatMap((sheet) => sheet.answers);

    expect(answers.filter(({ correct }) => correct)).toHaveLength(2);
  });
});

test("a corrected key goes into the teacher's quiz too", async () => {
  const { teacher } = await openNextSteps([{}], { hasQuiz: true });
  await chooseCorrection('B');
  await text('Fix the key in my quiz too');

  await tap('Change every score');

  await waitFor(async () =>
    expect(await teacher.rows('questions')).toMatchObject([{ correctIndex: 1 }]),
  );
});

test("a dropped question leaves the session's summary", async () => {
  await openNextSteps([{}, { correctIndex: 1 }]);
  await chooseCorrection('Drop the question');

  await tap('Change every score');
  await text(/This question is dropped/);
  for (let screens = 0; screens < 3; screens++) await tap('Back');

  expect(await text(/3 of 3 answered/)).toBeOnTheScreen();
});

test("a session's marks can be exported", async () => {
  const { phone } = await openAClassThatDidBadly();
  await tap('Times tables');

  await tap('By pupil', 'tab');
  await tap('Marks (CSV)');

  await waitFor(() =>
    expect(phone.shared[0]).toContain('2,Bala,Present,0,1\r\n3,Chitra,Present,1,1'),
  );
});

test("a pupil's insights give an exam's marks", async () => {
  await aTeacher((user) => {
    const taught = aClass(user);
    const pupil = anEnrollment(taught);
    const session = aSession(taught, { quizId: taught.id, exam: { durationMin: 10, marks: 20 } });
    const sheet = aSheet(session, pupil);
    const sheets = [{ ...sheet, answers: sheet.answers.slice(1) }];
    return { classes: [taught], enrollments: [pupil], sessions: [session], sheets };
  });
  await tap('6 A');
  await tap('Class insights');

  await tap('Pupils', 'tab');
  await tap(/Pooja Kumari/);

  expect(await text('10 / 20')).toBeOnTheScreen();
});

describe('next steps', () => {
  const onSequences = [{ topicId: SEQUENCES, topicName: 'Number sequences' }];

  test('name the commonest mistake', async () => {
    await openNextSteps([{ mistakes: [{ option: 1, id: 'added', text: 'Added the numbers.' }] }]);

    expect(await text('Added the numbers.')).toBeOnTheScreen();
  });

  test('lead to a pupil who needs help', async () => {
    await openNextSteps();

    await tap(/^Bala, 0%/);

    expect(await text('Bala, roll 2')).toBeOnTheScreen();
  });

  test("make a follow-up quiz of fresh questions on a bank's topic", async () => {
    const { phone, teacher } = await openNextSteps(onSequences);

    await tap('Follow-up quiz');

    await text('Follow-up: Number sequences');
    expect(await phone.storedRows(teacher.user, 'questions')).toMatchObject(
      Array(5).fill({ topicId: SEQUENCES }),
    );
  });

  test("ask the teacher's own questions again where the bank has none", async () => {
    const { phone, teacher } = await openNextSteps();

    await tap('Follow-up quiz');

    await text('Follow-up: Times tables');
    expect(await phone.storedRows(teacher.user, 'questions')).toMatchObject([
      { stem: 'What is 7 × 8?' },
    ]);
  });

  test('lead to personalised homework on the same topic', async () => {
    await openNextSteps(onSequences);

    await tap('Set homework');
    await tap('Preview');

    expect(await text('10 × Number sequences')).toBeOnTheScreen();
  });
});

describe('class insights', () => {
  test('say when mastery rests on too few answers', async () => {
    await openAClassThatDidBadly();
    await tap('Class insights');

    await tap('Mastery', 'tab');

    expect(await spoken(/^Chitra.*1 of 1 right · too few answers to be sure/)).toBeOnTheScreen();
  });

  test('leave out what is outside the chosen dates', async () => {
    await openAClassThatDidBadly();
    await tap('Class insights');

    await tap('Dates: All time');
    await tap('Last 7 days', 'radio');

    expect(await text('No results yet')).toBeOnTheScreen();
  });
});
