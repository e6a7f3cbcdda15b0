import { aClass, aKit, anEnrollment, aQuestion, aQuiz } from '../rows';
import { signUpTeacher } from '../server-client';
import { AppPhone, server } from './app-phone';
import { openTab, tap, text, screen, waitFor } from './user';

export function upTo(count: number) {
  return Array.from({ length: count }, (_empty, index) => index + 1);
}

export function clickerId(number: number) {
  return `C00${String(number).padStart(3, '0')}`;
}

/**
 * A teacher, signed in on a fresh install. Their class "6 A" has "Pupil 1" and so on, each with a
 * numbered clicker. In their quiz "Times tables" the options are 54, 56, 58 and 64, and B is right.
 */
export async function aTeacherWithAClass({ pupils = 3, clickers = pupils, questions = 2 } = {}) {
  return aTeacher((user) => {
    const taught = aClass(user);
    const asked = upTo(questions).map((number) =>
      aQuestion(user, { stem: `Sum ${number}`, options: ['54', '56', '58', '64'] }),
    );
    return {
      kits: [
        {
          ...aKit(user),
          clickers: upTo(clickers).map((number) => ({ number, clickerId: clickerId(number) })),
        },
      ],
      classes: [taught],
      enrollments: upTo(pupils).map((rollNumber) =>
        anEnrollment(taught, { rollNumber, rosterName: `Pupil ${rollNumber}` }),
      ),
      questions: asked,
      quizzes: [aQuiz(user, { questionIds: asked.map((question) => question.id) })],
    };
  });
}

export async function aTeacher(rowsOf = () => ({})) {
  const teacher = await signUpTeacher(server);
  await teacher.push(rowsOf(teacher.user));
  return { ...teacher, phone: await aPhoneSignedIn(teacher.credentials) };
}

export async function aPhoneSignedIn(credentials) {
  const phone = new AppPhone();
  await phone.signInUnseen(credentials);
  await phone.launch();
  await text('Up to date');
  return phone;
}

export async function switchOn(setting: RegExp) {
  await openTab('More');
  await tap('Settings');
  await tap(setting, 'switch');
  await screen.findByRole('switch', { name: setting, checked: true });
  await tap('Back');
  await openTab('Classes');
}

export async function getReady() {
  await tap('6 A');
  await tap('Start a quiz');
  await tap('Times tables');
}

/** From the Classes tab to the first question, with the radio listening. */
export async function startQuiz(phone: AppPhone) {
  await getReady();
  await tap('Start');
  await listening(phone, 'Sum 1');
}

export async function listening(phone: AppPhone, onScreen: string | RegExp) {
  await text(onScreen);
  await waitFor(() => expect(phone.radio.isScanning).toBe(true));
}

export async function nextQuestion(stem: string) {
  await tap('Reveal');
  await tap('Next');
  await text(stem);
}

export async function endSession() {
  await tap('End');
  await tap('End session');
  await text('By question');
}
