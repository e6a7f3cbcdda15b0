import { act } from '@testing-library/react-native';
import { aJpeg } from '../support/pictures';
import { answerNextAiRequest, overhearNextAiRequest } from '../support/screens/ai';
import { server } from '../support/screens/app-phone';
import { aFamilyInAClass } from '../support/screens/family';
import { answer, practiseWordClasses } from '../support/screens/practice';
import { aPhoneSignedIn } from '../support/screens/teacher';
import { openTab, screen, spoken, tap, text, type, waitFor } from '../support/screens/user';
import { signUpStudent } from '../support/server-client';

const LAST_STEP = 'Add the numerators to get three quarters.';

async function aPupilAtTheTutor() {
  const student = await signUpStudent(server);
  const phone = await aPhoneSignedIn(student.credentials);
  await openTab('Tutor');
  await tap('Ask a question');
  return { student, phone };
}

async function ask(question = 'Half plus a quarter?') {
  await type('Your question', question);
  await tap('Send');
}

function replyOf(kind, steps) {
  return { state: 'done', result: { kind, steps, photoText: '' } };
}

test('steps appear one at a time', async () => {
  await aPupilAtTheTutor();
  await ask();

  await tap('Step 2 of 3');
  expect(screen.queryByText(LAST_STEP)).toBeNull();
  await tap('Step 3 of 3');

  expect(await text(LAST_STEP)).toBeVisible();
});

test('a follow-up goes with what was said before', async () => {
  const { phone } = await aPupilAtTheTutor();
  await ask();
  await text(/It is reply 1/);
  const sent = overhearNextAiRequest(phone);

  await ask('Why?');

  await text(/It is reply 2/);
  expect(sent.earlier).toMatchObject([{ question: 'Half plus a quarter?' }]);
});

test('history reads offline on another phone', async () => {
  const { student } = await aPupilAtTheTutor();
  await ask();
  await waitFor(async () => expect(await student.rows('tutorTurns')).toHaveLength(1));

  const other = await aPhoneSignedIn(student.credentials);
  other.network.disconnect();
  await openTab('Tutor');
  await tap(/^Half plus a quarter/);

  expect(await text(LAST_STEP)).toBeVisible();
});

test('a question that could not be sent outlasts a kill', async () => {
  const { phone } = await aPupilAtTheTutor();
  phone.network.disconnect();
  await ask();
  await text('Try again');

  phone.network.connect();
  await phone.launch();
  await openTab('Tutor');
  await tap(/^Half plus a quarter/);
  await tap('Try again');

  expect(await text(/It is reply 1/)).toBeVisible();
});

test('a photo with no words shows what the tutor read in it', async () => {
  const { phone } = await aPupilAtTheTutor();
  phone.nextPicture = { outcome: 'picked', base64: Buffer.from(aJpeg()).toString('base64') };

  await tap('Camera');
  await spoken('Your photo');
  await tap('Send');

  expect(await text('A sample reading of the photo.')).toBeVisible();
});

test('"Ask the tutor" takes a solved question along', async () => {
  const phone = await aPhoneSignedIn((await signUpStudent(server)).credentials);
  await practiseWordClasses();
  const { stem } = await answer('wrongly');
  const sent = overhearNextAiRequest(phone);

  await tap('Ask the tutor');
  await tap('Send');

  await text(/It is reply 1/);
  expect(sent.material).toContain(stem);
});

test.each([
  ['seems in distress', replyOf('distress', [])],
  ["meets the provider's own filter", { state: 'failed', failure: 'refused' }],
])('a child who %s is sent to a trusted adult', async (_what, reply) => {
  const { phone } = await aPupilAtTheTutor();
  answerNextAiRequest(phone, reply);

  await ask('I am scared to go home');

  expect(await text(/another adult you trust today/)).toBeVisible();
});

test('a message that is off topic is turned back to schoolwork', async () => {
  const { phone } = await aPupilAtTheTutor();
  answerNextAiRequest(phone, replyOf('offTopic', []));

  await ask('Who won the match?');

  expect(await text(/^I can only help with schoolwork/)).toBeVisible();
});

test('a report of a reply reaches the server', async () => {
  const { student } = await aPupilAtTheTutor();
  await ask();

  await tap('Report this reply');
  await tap('It is unsuitable', 'radio');
  await tap('Send report');

  await waitFor(async () =>
    expect(await student.rows('tutorTurns')).toMatchObject([
      { complaint: { reason: 'unsuitable' } },
    ]),
  );
});

test('deleting a conversation erases its words on the server', async () => {
  const { student } = await aPupilAtTheTutor();
  await ask();
  await text(/It is reply 1/);

  await tap('Delete this conversation');
  await tap('Delete');

  await waitFor(async () =>
    expect(await student.rows('tutorTurns')).toMatchObject([{ question: null, steps: [] }]),
  );
});

test('the tutor is closed while a timed test runs', async () => {
  const { student, assign } = await aFamilyInAClass();
  await assign({ durationMin: 10 });
  const phone = await aPhoneSignedIn(student.credentials);
  await tap(/^Tables at home/);
  await tap(/^Start/);
  await text(/^Question 1 of/);

  await phone.launch();
  await openTab('Tutor');

  expect(await text('The tutor is closed during a timed test')).toBeVisible();
});

describe('by voice', () => {
  async function say(phone, words, turn = 0) {
    await waitFor(() => expect(phone.listened).toHaveLength(turn + 1));
    await act(async () => phone.listened[turn].hear(words));
  }

  async function aTutorSpeaking() {
    const { phone } = await aPupilAtTheTutor();
    await tap('Talk to the tutor');
    await say(phone, 'half plus a quarter');
    await waitFor(() => expect(phone.said).toHaveLength(1));
    return phone;
  }

  test('the tutor reads each step, and then listens again', async () => {
    const phone = await aTutorSpeaking();

    for (const step of [0, 1, 2]) await act(async () => phone.said[step].finish('done'));
    await say(phone, 'why', 1);

    expect(phone.said[2].text).toBe(LAST_STEP);
    await text(/It is reply 2/);
  });

  test('the pupil can interrupt', async () => {
    const phone = await aTutorSpeaking();

    await tap('Interrupt');

    await text('Listening…');
    expect(phone.said).toHaveLength(1);
  });

  test("it listens and speaks in the pupil's language", async () => {
    const { phone } = await aPupilAtTheTutor();
    await tap(/^Language/);
    await type(/language/, 'Kannada');
    await tap(/Kannada/);

    await tap('Talk to the tutor');
    await say(phone, 'ಅರ್ಧ ಎಂದರೇನು');

    await waitFor(() =>
      expect([phone.listened[0].language, phone.said[0].language]).toEqual(['kn', 'kn']),
    );
  });

  test('leaving the app turns the microphone off', async () => {
    const { phone } = await aPupilAtTheTutor();
    await tap('Talk to the tutor');
    await text('Listening…');

    await act(async () => phone.moveApp('background'));

    expect(phone.listened[0].signal.aborted).toBe(true);
  });

  test.each(['denied', 'blocked'])(
    'with the microphone %s, the pupil can still type',
    async (permission) => {
      const { phone } = await aPupilAtTheTutor();
      phone.microphone = permission;
      await tap('Talk to the tutor');
      await text(/Type your question instead/);

      await ask();

      expect(await text(/It is reply 1/)).toBeVisible();
    },
  );
});

test('an unsent question is there again after a restart', async () => {
  const { phone } = await aPupilAtTheTutor();
  await type('Your question', 'Why is the sky blue?');

  await phone.killInBackground();
  await openTab('Tutor');
  await tap(/^Why is the sky blue/);

  expect(await screen.findByDisplayValue('Why is the sky blue?')).toBeOnTheScreen();
});

test('an unsent photo is there again after a restart', async () => {
  const { phone } = await aPupilAtTheTutor();
  phone.nextPicture = { outcome: 'picked', base64: Buffer.from(aJpeg()).toString('base64') };
  await tap('Camera');
  await spoken('Remove the picture');

  await phone.killInBackground();
  await openTab('Tutor');
  await tap('Your photo');

  expect(await spoken('Remove the picture')).toBeOnTheScreen();
});
