import { NCERT_CHAPTERS } from '@clicker/content/curriculum';
import { DAY } from '@clicker/core/durations';
import { fireEvent } from '@testing-library/react-native';
import { aPracticeSheet } from '../support/practice';
import { anAskedQuestion, aSheet } from '../support/rows';
import { server } from '../support/screens/app-phone';
import { aFamilyInAClass, choose, handIn } from '../support/screens/family';
import {
  answer,
  goHomeFromRound,
  practiseWordClasses,
  WORD_CLASSES,
} from '../support/screens/practice';
import { aPhoneSignedIn } from '../support/screens/teacher';
import { openTab, screen, spoken, tap, text, waitFor } from '../support/screens/user';
import { signUpStudent } from '../support/server-client';

/** In no class, and offline. */
async function aStudent(practice = []) {
  const student = await signUpStudent(server);
  await student.push({
    practiceSheets: practice.map((each) => aPracticeSheet(student.user, each)),
  });
  const phone = await aPhoneSignedIn(student.credentials);
  phone.network.disconnect();
  return { ...student, phone };
}

test('a weak topic is recommended with its reason', async () => {
  await aStudent([{ marks: '00100' }]);

  await tap('Needs work: 1 of the last 5 right');

  expect(await text('Question 1 of 10')).toBeOnTheScreen();
});

test('a streak ends on a screen that stays open', async () => {
  const { phone } = await aStudent([{ at: Date.now() - DAY }]);
  await spoken('1 day streak');

  phone.skipSeconds(24 * 60 * 60);

  expect(await spoken('0 day streak')).toBeOnTheScreen();
});

test('a question is read aloud with its options', async () => {
  const { phone } = await aStudent();
  await practiseWordClasses();

  await tap('Read aloud');

  expect(phone.said).toMatchObject([{ text: expect.stringMatching(/A: .*B: /s), language: 'en' }]);
});

describe('the flashcard of a missed question', () => {
  async function reviewAMiss() {
    const student = await aStudent();
    await practiseWordClasses();
    const { flashcard } = await answer('wrongly');
    await goHomeFromRound();
    await openTab('Practice');
    await tap('1 card to review');
    await tap('Show the answer');
    return { ...student, flashcard };
  }

  test('comes up for review', async () => {
    const { flashcard } = await reviewAMiss();

    expect(await text(flashcard.back)).toBeOnTheScreen();
  });

  test('comes back days after it was remembered', async () => {
    const { phone, flashcard } = await reviewAMiss();
    await tap('Knew it');
    await text('No cards left for today');

    phone.skipSeconds(5 * 24 * 60 * 60);

    expect(await text(flashcard.front)).toBeOnTheScreen();
  });
});

test('a mock test ends in its result', async () => {
  await aStudent();
  await openTab('Practice');
  await tap('Mock test');
  await tap('A Bottle of Dew', 'checkbox');
  await tap('Fewer questions');
  await tap('Start the test');
  await choose('A', 1);

  await handIn();

  expect(await text(/1 of 9 answered$/)).toBeOnTheScreen();
});

describe('a solution', () => {
  async function openSolution() {
    const { teacher, student, roster, assign } = await aFamilyInAClass();
    const details = { solution: ['Seven sevens are 49.', 'Add 7.'], youtubeId: 'abcdefghijk' };
    const assignment = await assign({ questions: [{ ...anAskedQuestion(), ...details }] });
    await teacher.pushOne('sheets', aSheet(assignment, roster[0]));
    const phone = await aPhoneSignedIn(student.credentials);
    await openTab('Homework');
    await tap('Tables at home');
    await tap('Solution');
    return phone;
  }

  test('shows each step only when the one before has been read', async () => {
    const phone = await openSolution();
    await tap('Play the steps aloud');
    expect(screen.queryByText('Add 7.')).toBeNull();

    phone.said[0].finish('done');

    expect(await text('Add 7.')).toBeOnTheScreen();
  });

  test('can be stepped through on a phone with no voice', async () => {
    const phone = await openSolution();
    await tap('Play the steps aloud');
    phone.said[0].finish('failed');

    await tap('Next step');

    expect(await text('Add 7.')).toBeOnTheScreen();
  });

  test("plays the teacher's YouTube link", async () => {
    await openSolution();

    await tap('Watch on YouTube');

    expect(await spoken('YouTube player')).toHaveProp('source', 'abcdefghijk');
  });

  test('says when a video cannot play', async () => {
    await openSolution();
    await tap('Watch on YouTube');

    fireEvent(await spoken('YouTube player'), 'error');

    expect(await text("Couldn't play it. Video needs a connection.")).toBeOnTheScreen();
  });
});

describe('progress', () => {
  const twoDays = [{ marks: '10', at: Date.now() - DAY }, { marks: '11' }];

  test('charts accuracy by day', async () => {
    await aStudent(twoDays);

    await openTab('Progress');

    expect(await spoken(/^50% · .*, 100% · /)).toBeOnTheScreen();
  });

  test('pools accuracy by subject', async () => {
    await aStudent(twoDays);

    await openTab('Progress');

    expect(await spoken('Mathematics, 75%, 4 of 4 answered')).toBeOnTheScreen();
  });
});

describe('a certificate', () => {
  const { topics } = NCERT_CHAPTERS.find(({ name }) => name === 'A Bottle of Dew');

  async function masterTheLastTopic() {
    const student = await aStudent(
      topics.map(({ id }) => ({ topicId: id, marks: id === WORD_CLASSES ? '1111' : '11111' })),
    );
    await practiseWordClasses();
    await answer('rightly');
    await waitFor(() =>
      expect(student.phone.toasts).toEqual(['You earned a certificate! See Progress.']),
    );
    return student;
  }

  test("is shared as a PDF in the student's name", async () => {
    const { phone } = await masterTheLastTopic();
    await goHomeFromRound();
    await openTab('Progress');

    await tap(/Tap to save or share the PDF/);

    await waitFor(() => expect(phone.shared[0]).toMatch(/Asha Rao.*English.*CBSE · Grade 6/s));
  });

  test('stays when mastery falls', async () => {
    const { phone, user } = await masterTheLastTopic();
    const badDay = aPracticeSheet(user, { topicId: WORD_CLASSES, marks: '00000' });
    await phone.plantRows(user, 'practiceSheets', [badDay]);

    await phone.launch();
    await openTab('Progress');

    await spoken('English · Grade 6, 3 / 4');
    expect(await text(/Tap to save or share the PDF/)).toBeOnTheScreen();
  });
});
