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
import { screen, spoken, tap, text, type } from '../support/screens/user';

describe('the projector view', () => {
  async function tenOfFiftyFiveAnswered() {
    const { phone } = await aTeacherWithAClass({ pupils: 55 });
    await startQuiz(phone);
    await tap('Projector view');
    for (const number of upTo(10)) phone.clicker(clickerId(number)).press('B');
    await spoken('10 of 55 answered');
    return phone;
  }

  test('shows the options with no bars or key while the question is open', async () => {
    await tenOfFiftyFiveAnswered();

    const options = screen.getAllByLabelText(/^[A-D]: /).map((row) => row.props['aria-label']);
    expect(options).toEqual(['A: 54', 'B: 56', 'C: 58', 'D: 64']);
  });

  test('gives nothing away when Android back closes it', async () => {
    const phone = await tenOfFiftyFiveAnswered();

    phone.pressAndroidBack();
    await text('Mark by hand');

    expect(screen.queryByLabelText(/10 pupils/)).toBeNull();
  });

  test('is still on for the rest of a quiz after a kill', async () => {
    const { phone } = await aTeacherWithAClass();
    await startQuiz(phone);
    await tap('Projector view');
    await spoken('Leave projector view');

    await phone.launch();
    await tap('Ask the rest');

    expect(await spoken('Leave projector view')).toBeOnTheScreen();
  });

  test('shows who has answered', async () => {
    await tenOfFiftyFiveAnswered();

    expect(screen.getAllByLabelText(/: Answered$/)).toHaveLength(10);
  });

  test('shows the results after Reveal', async () => {
    await tenOfFiftyFiveAnswered();

    await tap('Reveal');

    expect(await spoken('B: 56, 10 pupils, correct answer')).toBeOnTheScreen();
  });
});

describe('the countdown', () => {
  async function timeIsUp() {
    const teacher = await aTeacherWithAClass();
    await startQuiz(teacher.phone);
    teacher.phone.skipSeconds(40);
    await text("Time's up");
    return teacher;
  }

  test('closes the question at zero', async () => {
    const { phone, user } = await timeIsUp();

    phone.clicker(clickerId(1)).press('B');
    await endSession();

    expect(await phone.storedAnswers(user)).toEqual([]);
  });

  test('reopens it when time is added', async () => {
    const { phone } = await timeIsUp();

    await tap('Add 15 seconds');
    phone.clicker(clickerId(1)).press('B');

    expect(await spoken('1 of 3 answered')).toBeOnTheScreen();
  });
});

describe('attendance', () => {
  test('leaves absentees out of the count', async () => {
    await aTeacherWithAClass();
    await getReady();

    await tap('Pupil 2, roll 2: Present');
    await tap('Start');

    expect(await spoken('0 of 2 answered')).toBeOnTheScreen();
  });

  test('is not thrown away by Back without a question', async () => {
    const { phone } = await aTeacherWithAClass();
    await getReady();
    await tap('Pupil 2, roll 2: Present');

    phone.pressAndroidBack();

    expect(await text('Leave without saving?')).toBeOnTheScreen();
  });

  test('starts afresh on a screen that was left open overnight', async () => {
    const { phone } = await aTeacherWithAClass();
    await getReady();
    await tap('Pupil 2, roll 2: Present');
    await text('2 present, 1 absent');

    phone.skipSeconds(24 * 60 * 60);

    expect(await text('3 present, 0 absent')).toBeOnTheScreen();
  });

  test('can be taken with the clickers', async () => {
    const { phone } = await aTeacherWithAClass();
    await getReady();
    await listening(phone, '3 present, 0 absent');

    phone.clicker(clickerId(3)).press('A');
    await tap('Mark the 2 not heard absent');

    expect(await text('1 present, 2 absent')).toBeOnTheScreen();
  });

  test('by clicker leaves a pupil who has none present', async () => {
    const { phone } = await aTeacherWithAClass({ clickers: 2 });
    await getReady();
    await listening(phone, '1 pupil has no clicker');

    phone.clicker(clickerId(1)).press('A');
    await tap('Mark the 1 not heard absent');

    expect(await spoken('Pupil 3, roll 3: Present')).toBeOnTheScreen();
  });

  test("carries over to the class's next session that day", async () => {
    await aTeacherWithAClass();
    await getReady();
    await tap('Pupil 2, roll 2: Present');
    await tap('Start');
    await endSession();

    await tap('Back');
    await tap('Quick poll');
    await tap('Yes or no');

    expect(await spoken('0 of 2 answered')).toBeOnTheScreen();
  });
});

test('a pupil who gets a spare at question 4 keeps their earlier answers', async () => {
  const { phone, user } = await aTeacherWithAClass({ pupils: 1, questions: 4 });
  await startQuiz(phone);
  for (const next of ['Sum 2', 'Sum 3', 'Sum 4']) {
    phone.clicker(clickerId(1)).press('B');
    await spoken('1 of 1 answered');
    await nextQuestion(next);
  }

  phone.clicker('ABCDEF').press('B');
  await tap('Clicker ABCDEF is unpaired');
  await tap('Pupil 1');
  await endSession();

  const sheets = await phone.storedRows(user, 'sheets');
  expect(sheets.map((sheet) => sheet.answers.length)).toEqual([4]);
});

test('a BTHome clicker answers once the class has had time to get ready', async () => {
  const { phone } = await aTeacherWithAClass();
  await startQuiz(phone);

  phone.skipSeconds(2);
  phone.clicker(clickerId(1), { format: 'bthome' }).press('C');

  expect(await spoken('C: 58, 1 pupil')).toBeOnTheScreen();
});

test('a low battery is named', async () => {
  const { phone } = await aTeacherWithAClass();
  await startQuiz(phone);

  phone.clicker(clickerId(2), { battery: 8 }).press('A');

  expect(await text('Low battery: Pupil 2, roll 2')).toBeOnTheScreen();
});

test('a show of hands takes a tap for each exception, and one for the rest', async () => {
  const { phone } = await aTeacherWithAClass({ pupils: 55 });
  await startQuiz(phone);

  await tap('Mark by hand', 'tab');
  await tap('Pupil 7, roll 7: No answer');
  await spoken('Pupil 7, roll 7: A');
  await tap('B: 56', 'radio');
  await tap('The rest: B');
  await tap('Answers', 'tab');

  expect(await spoken('B: 56, 54 pupils')).toBeOnTheScreen();
});

test('tapping a marked pupil again takes the mark back', async () => {
  const { phone, user } = await aTeacherWithAClass();
  await startQuiz(phone);

  await tap('Mark by hand', 'tab');
  await tap('Pupil 1, roll 1: No answer');
  await tap('Pupil 1, roll 1: A');
  await endSession();

  expect(await phone.storedAnswers(user)).toEqual([]);
});

describe('a quick poll', () => {
  async function startPoll() {
    const teacher = await aTeacherWithAClass();
    await tap('6 A');
    await tap('Quick poll');
    await tap('Yes or no');
    await listening(teacher.phone, 'Question 1');
    return teacher;
  }

  test("can have the teacher's own options", async () => {
    await aTeacherWithAClass();
    await tap('6 A');
    await tap('Quick poll');

    await type('Or your own options', 'Zoo\n\nMuseum');
    await tap('Start');

    expect(await spoken(/^B: Museum/)).toBeOnTheScreen();
  });

  test('is live two taps from its class', async () => {
    const { phone } = await startPoll();

    phone.clicker(clickerId(1)).press('A');

    expect(await spoken('A: Yes, 1 pupil')).toBeOnTheScreen();
  });

  test('stores answers that are neither right nor wrong', async () => {
    const { phone, user } = await startPoll();

    phone.clicker(clickerId(1)).press('A');
    await endSession();

    expect(await phone.storedAnswers(user)).toMatchObject([{ correct: null }]);
  });

  test('can go on to another question', async () => {
    await startPoll();

    await tap('Reveal');
    await tap('Ask another');

    expect(await text('Question 2')).toBeOnTheScreen();
  });
});

test('the list of quizzes says which the class has had', async () => {
  const { phone } = await aTeacherWithAClass();
  await startQuiz(phone);
  await endSession();

  await tap('Back');
  await tap('Start a quiz');

  expect(await text(/Asked in this class on/)).toBeOnTheScreen();
});

test('a past session can be deleted', async () => {
  const { phone } = await aTeacherWithAClass();
  await startQuiz(phone);
  await endSession();

  await tap('Delete session');
  await tap('Delete');

  expect(await text('No sessions yet')).toBeOnTheScreen();
});
