import { answerNextAiRequest, overhearNextAiRequest } from '../support/screens/ai';
import {
  aClass,
  anAskedQuestion,
  anEnrollment,
  aPlan,
  aSession,
  aSheet,
  edited,
} from '../support/rows';
import { aClassWithResults } from '../support/screens/school';
import { aPhoneSignedIn, aTeacher } from '../support/screens/teacher';
import {
  doubleTap,
  openTab,
  screen,
  spoken,
  tap,
  text,
  type,
  waitFor,
} from '../support/screens/user';

async function order(topic = 'Fractions') {
  await type('Topic', topic);
  await tap('6', 'radio');
}

describe('the quiz assistant', () => {
  async function openAssistant() {
    await openTab('Library');
    await tap(/^AI assistant/);
  }

  async function aTeacherAboutToAsk() {
    const teacher = await aTeacher();
    await openAssistant();
    await order();
    return teacher;
  }

  test('marks the draft on which the second solving disagrees', async () => {
    await aTeacherAboutToAsk();

    await tap('Draft the questions');

    expect(await text(/^Check this key/)).toHaveTextContent(/the AI chose “34”/);
  });

  async function askOffline() {
    const { phone } = await aTeacherAboutToAsk();
    phone.network.disconnect();
    await tap('Draft the questions');
    await text(/^Can't reach the server/);
    return phone;
  }

  test('keeps the input when it is offline', async () => {
    await askOffline();

    expect(await spoken('Topic')).toHaveDisplayValue('Fractions');
  });

  test('can try again once it is connected', async () => {
    const phone = await askOffline();

    phone.network.connect();
    await tap('Try again');

    expect(await text('Save 5 questions')).toBeVisible();
  });

  test('says when the AI is busy', async () => {
    const { phone } = await aTeacherAboutToAsk();
    answerNextAiRequest(phone, { state: 'failed', failure: 'busy' });

    await tap('Draft the questions');

    expect(await text(/^The AI is busy/)).toBeVisible();
  });

  test('keeps the input when it is cancelled halfway', async () => {
    const { phone } = await aTeacherAboutToAsk();
    answerNextAiRequest(phone, { state: 'running', progress: 0.5 });
    let answerPoll;
    const poll = new Promise((resolve) => (answerPoll = resolve));
    phone.network.onNext('/ai/job', () => poll);
    await tap('Draft the questions');
    await text('50% done…');

    await tap('Cancel');
    await text('Draft the questions');
    answerPoll(new Response('{}'));

    expect(await spoken('Topic')).toHaveDisplayValue('Fractions');
  });

  test('still has the drafts after the app was killed', async () => {
    const { phone } = await aTeacherAboutToAsk();
    await tap('Draft the questions');
    await text('Save 5 questions');
    phone.network.disconnect();

    await phone.launch();
    await openAssistant();

    expect(await text('Save 5 questions')).toBeVisible();
  });

  test('says so when the server has no AI', async () => {
    const { phone } = await aTeacher();
    phone.network.onNext('/ai/status', async () => new Response('{"isSetUp":false}'));

    await openAssistant();

    expect(await text(/^AI isn't set up/)).toBeVisible();
  });
});

describe('lesson plans', () => {
  async function openPlans() {
    await openTab('Library');
    await tap('Lesson plans');
  }

  async function aTeacherReading(changes = {}) {
    const teacher = await aTeacher((user) => ({ lessonPlans: [aPlan(user, changes)] }));
    teacher.phone.network.disconnect();
    await openPlans();
    await tap(/Adding fractions/);
    return teacher;
  }

  test('a draft is saved only when the teacher says so', async () => {
    const { phone, user } = await aTeacher();
    await openPlans();
    await tap('New lesson plan');
    await order();
    await tap('Draft the plan');
    await text('Explain Fractions in their own words.');
    expect(await phone.storedRows(user, 'lessonPlans')).toEqual([]);

    await tap('Save');

    await text('Share as a PDF');
    expect(await phone.storedRows(user, 'lessonPlans')).toMatchObject([
      { topic: 'Fractions', grade: 6 },
    ]);
  });

  test('an unsaved edit is there again after a restart', async () => {
    const { phone } = await aTeacherReading();
    await tap('Edit the plan');
    await type('Activity', 'Fold paper strips');

    await phone.killInBackground();
    await openPlans();
    await tap(/Adding fractions/);
    await tap('Edit the plan');

    expect(await screen.findByDisplayValue('Fold paper strips')).toBeOnTheScreen();
  });

  test('an edit is warned of a change that arrives from another device', async () => {
    const teacher = await aTeacherReading();
    await tap('Edit the plan');
    await type('Activity', 'Fold paper strips');

    const [plan] = await teacher.rows('lessonPlans');
    await teacher.pushOne('lessonPlans', edited(plan, { topic: 'Unlike fractions' }));
    teacher.phone.network.connect();

    expect(await text(/changed on another device/)).toBeOnTheScreen();
  });

  test("a plan can be built on a class's weak topics", async () => {
    await aTeacher((user) => {
      const taught = aClass(user);
      const pupil = anEnrollment(taught);
      const question = { ...anAskedQuestion(), topicId: 'decimals', topicName: 'Decimals' };
      const session = aSession(taught, { questions: [question] });
      return {
        classes: [taught],
        enrollments: [pupil],
        sessions: [session],
        sheets: [aSheet(session, pupil, 0)],
      };
    });
    await openPlans();
    await tap('New lesson plan');

    await tap(/^Build on a class's weak topics/);
    await tap(/^6 A/, 'radio');
    await text('Decimals');
    await tap('Draft the plan');

    expect(await text('5 min: go over Decimals again.')).toBeVisible();
  });

  test('a plan can be edited offline', async () => {
    await aTeacherReading();

    await tap('Edit the plan');
    await type('Activity', 'Fold paper.\n\nCompare the halves.');
    await tap('Save');

    expect(await text('Compare the halves.')).toBeVisible();
  });

  test("the PDF has the plan's words as text", async () => {
    const lines = ['<script>1 < 2</script>'];
    const { phone } = await aTeacherReading({
      body: { objectives: lines, steps: lines, activity: lines, check: lines },
    });

    await tap('Share as a PDF');

    await waitFor(() => expect(phone.shared[0]).toContain('<li>&lt;script&gt;1 &lt; 2'));
  });
});

describe('summaries', () => {
  async function aTeacherInInsights() {
    const { teacher } = await aClassWithResults();
    const phone = await aPhoneSignedIn(teacher.credentials);
    await openTab('Insights');
    await tap(/^6\s*6 A|6 A/);
    return phone;
  }

  test("a class's names pupils, though no name left the phone", async () => {
    const phone = await aTeacherInInsights();
    const sent = overhearNextAiRequest(phone);

    await tap(/^AI summary/);
    await tap('Write a summary');

    await text('Sit with Bala for five minutes.');
    expect(sent).toMatchObject({ about: 'class', accuracy: 50 });
    expect(JSON.stringify(sent)).not.toMatch(/Asha|Bala|6 A/);
  });

  test('one is kept when a double tap asks for another that never comes', async () => {
    const phone = await aTeacherInInsights();
    await tap(/^AI summary/);
    await tap('Write a summary');
    await text('Sit with Bala for five minutes.');
    phone.network.disconnect();

    await doubleTap('Write it again');

    await text('Try again');
    expect(screen.getByText('Sit with Bala for five minutes.')).toBeOnTheScreen();
  });

  test("a pupil's rests on that pupil's figures", async () => {
    await aTeacherInInsights();
    await tap('Pupils', 'tab');
    await tap(/Asha Rao/);

    await tap(/^AI summary/);
    await tap('Write a summary');

    expect(await text(/Accuracy is 100%/)).toBeVisible();
  });
});
