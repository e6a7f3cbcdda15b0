import { schoolEndpoints } from '@clicker/core/api/school';
import { aClass, anEnrollment } from './rows';
import type { TestServer } from './server';
import { callerOf } from './server-caller';
import { signUpTeacher } from './server-client';

export const STUDENT_STEP = { role: 'student', grade: 5, board: 'ICSE' };

/** A new school, with one unused code of each kind that a person can sign up with. */
export async function schoolWithCodes(server: Pick<TestServer, 'url'>) {
  const { call, signUp } = callerOf(server);
  const teacher = await signUpTeacher(server);
  const schoolClass = aClass(teacher.user);
  const enrollment = anEnrollment(schoolClass);
  await teacher.push({ classes: [schoolClass], enrollments: [enrollment] });

  const [{ joinCode }] = await teacher.rows('classes');
  const { accessToken } = teacher;
  const { slips } = await call(
    schoolEndpoints.issueSlips,
    { classId: schoolClass.id },
    accessToken,
  );
  const invitation = await call(schoolEndpoints.invite, { role: 'teacher' }, accessToken);
  const child = await signUp(STUDENT_STEP);
  const link = await child.call(schoolEndpoints.issueLinkCode);

  const codes = {
    classCode: joinCode,
    slipCode: slips[0].code,
    invitationCode: invitation.code,
    linkCode: link.code,
  };
  return { teacher, schoolClass, enrollment, child, codes };
}
