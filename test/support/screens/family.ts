import { schoolEndpoints } from '@clicker/core/api/school';
import { anAssignment } from '../homework';
import { aClass, anAskedQuestion, anEnrollment } from '../rows';
import { signUpParent, signUpTeacher, signUpWithSlip } from '../server-client';
import { server } from './app-phone';
import { tap, text } from './user';

/** On the server: "6 A", in which Asha Rao has an account and a parent. Bala and Chitra have none. */
export async function aFamilyInAClass() {
  const teacher = await signUpTeacher(server);
  const taught = aClass(teacher.user);
  const roster = ['Asha Rao', 'Bala', 'Chitra'].map((rosterName, index) =>
    anEnrollment(taught, { rosterName, rollNumber: index + 1 }),
  );
  await teacher.push({ classes: [taught], enrollments: roster });
  const { slips } = await teacher.call(schoolEndpoints.issueSlips, {
    classId: taught.id,
    enrollmentId: roster[0].id,
  });
  const student = await signUpWithSlip(server, slips[0].code);
  const parent = await signUpParent(server, student);

  /** "Tables at home": "Sum 1" and "Sum 2", to each of which B is right. */
  async function assign(changes = {}) {
    const questions = ['Sum 1', 'Sum 2'].map((stem) => ({ ...anAskedQuestion(), stem }));
    const assignment = anAssignment(taught, { questions, ...changes });
    await teacher.push({ assignments: [assignment] });
    return assignment;
  }

  return { teacher, taught, roster, student, parent, assign };
}

/** Chooses an option, and waits until it is saved. */
export async function choose(letter: string, questionNumber: number) {
  await text(new RegExp(`^Question ${questionNumber} of`));
  await tap(new RegExp(`^${letter}:`), 'radio');
  await tap(`Question ${questionNumber}, answered`, 'tab');
}

export async function handIn() {
  await tap('Hand in');
  await tap('Yes, hand in');
}
