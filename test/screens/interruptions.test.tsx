import {
  aTeacherWithAClass,
  clickerId,
  endSession,
  getReady,
  listening,
  nextQuestion,
  startQuiz,
  upTo,
} from '../support/screens/teacher';
import { screen, spoken, tap, text, waitFor } from '../support/screens/user';

describe('after the app is killed', () => {
  test('all 30 presses made before it are queued', async () => {
    const { phone } = await aTeacherWithAClass({ pupils: 30 });
    phone.network.disconnect();
    await startQuiz(phone);
    for (const number of upTo(30)) phone.clicker(clickerId(number)).press('B');
    await spoken('30 of 30 answered');

    await phone.launch();

    expect(await text('30 answers waiting to upload')).toBeOnTheScreen();
  });

  test('a question that nobody had answered yet is offered again', async () => {
    const { phone } = await aTeacherWithAClass({ questions: 3 });
    await startQuiz(phone);
    phone.clicker(clickerId(1)).press('B');
    await spoken('1 of 3 answered');
    await nextQuestion('Sum 2');

    await phone.launch();

    expect(await text(/2 questions are left/)).toBeOnTheScreen();
  });

  test('absentees stay absent for the remaining questions', async () => {
    const { phone } = await aTeacherWithAClass();
    await getReady();
    await tap('Pupil 2, roll 2: Present');
    await tap('Start');
    await text('Sum 1');

    await phone.launch();
    await tap('Ask the rest');

    expect(await spoken('0 of 2 answered')).toBeOnTheScreen();
  });

  test('marks for the remaining questions pool with the earlier ones', async () => {
    const { phone } = await aTeacherWithAClass({ pupils: 1, questions: 2 });
    await startQuiz(phone);
    phone.clicker(clickerId(1)).press('B');
    await spoken('1 of 1 answered');
    phone.clicker(clickerId(1)).switchOff();

    await phone.launch();
    await tap('Ask the rest');
    await listening(phone, 'Sum 2');
    phone.clicker(clickerId(1)).press('A');
    await endSession();

    expect(await text('2 of 2 answered')).toBeOnTheScreen();
    expect(await text('50%')).toBeOnTheScreen();
  });
});

describe('with a full disk', () => {
  async function pressWithFullDisk() {
    const teacher = await aTeacherWithAClass();
    await startQuiz(teacher.phone);
    await teacher.phone.setDiskFull(true);
    teacher.phone.clicker(clickerId(1)).press('B');
    await spoken('1 of 3 answered');
    return teacher;
  }

  test('the lesson goes on under a warning', async () => {
    await pressWithFullDisk();

    expect(await text(/can't be stored/)).toBeOnTheScreen();
  });

  test('the answers are saved once there is room', async () => {
    const { phone, user } = await pressWithFullDisk();
    await tap('End');
    await tap('End session');
    await waitFor(() => expect(phone.toasts).toContain("Couldn't save. Is storage full?"));

    await phone.setDiskFull(false);
    await endSession();

    expect(await phone.storedAnswers(user)).toHaveLength(1);
  });
});

test("a phone call does not use up the pupils' time", async () => {
  const { phone } = await aTeacherWithAClass();
  await startQuiz(phone);

  phone.moveApp('background');
  phone.skipSeconds(300);
  phone.moveApp('active');

  expect(await spoken('Resume the countdown')).toBeOnTheScreen();
});

test('Android back asks before it ends the session', async () => {
  const { phone } = await aTeacherWithAClass();
  await startQuiz(phone);

  phone.pressAndroidBack();

  expect(await text('End this session?')).toBeOnTheScreen();
});

test('the screen stays on only while the session is live', async () => {
  const { phone } = await aTeacherWithAClass();
  await startQuiz(phone);
  expect(phone.keptAwake).toBe(1);

  await endSession();

  expect(phone.keptAwake).toBe(0);
});

describe('the rest of a quiz that was ended early', () => {
  async function endAfterOneAnswer(beforeStarting = () => undefined) {
    const { phone } = await aTeacherWithAClass();
    await getReady();
    await beforeStarting();
    await tap('Start');
    await listening(phone, 'Sum 1');
    phone.clicker(clickerId(1)).press('B');
    await spoken(/^1 of \d answered/);
    await endSession();
    await tap('Back');
    return phone;
  }

  test('goes on from the next question', async () => {
    await endAfterOneAnswer();

    await tap('Ask the rest');

    expect(await text('Question 2 of 2')).toBeOnTheScreen();
  });

  test("keeps the first day's absentees absent until they press", async () => {
    const phone = await endAfterOneAnswer(() => tap('Pupil 2, roll 2: Present'));
    phone.skipSeconds(24 * 60 * 60);

    await tap('Ask the rest');

    expect(await spoken('0 of 2 answered')).toBeOnTheScreen();
  });

  test('is given up when the quiz is started afresh', async () => {
    await endAfterOneAnswer();
    for (const step of ['Start a quiz', 'Times tables', 'Start']) await tap(step);
    await endSession();

    await tap('Back');
    await text('Start a quiz');

    expect(screen.queryByText('Ask the rest')).toBeNull();
  });
});
