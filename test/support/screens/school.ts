import { schoolEndpoints } from '@clicker/core/api/school';
import { aClass, anEnrollment, aSession, aSheet } from '../rows';
import { signUpTeacher } from '../server-client';
import { server } from './app-phone';

/** On the server: a class "6 A" that has done "Times tables". Asha Rao got 100%, and Bala 0%. */
export async function aClassWithResults() {
  const teacher = await signUpTeacher(server);
  const taught = aClass(teacher.user);
  const asha = anEnrollment(taught, { rosterName: 'Asha Rao', rollNumber: 1 });
  const bala = anEnrollment(taught, { rosterName: 'Bala', rollNumber: 2 });
  const session = aSession(taught, { quizId: taught.id });
  await teacher.push({
    classes: [taught],
    enrollments: [asha, bala],
    sessions: [session],
    sheets: [aSheet(session, asha, 1), aSheet(session, bala, 0)],
  });

  const { rows } = await teacher.pull();
  const { slips } = await teacher.call(schoolEndpoints.issueSlips, {
    classId: taught.id,
    enrollmentId: asha.id,
  });
  return { teacher, classCode: rows.classes[0].joinCode, ashasSlip: slips[0].code };
}
