import { accountEndpoints } from '@clicker/core/api/account';
import { schoolEndpoints } from '@clicker/core/api/school';
import type { Enrollment } from '@clicker/core/rows/enrollment';
import { aLesson, aSession, aSheet, edited } from './rows';
import type { TestServer } from './server';
import { type Client, signUpStudent, signUpTeacher } from './server-client';

/**
 * A class on the server whose three roster names have had one lesson, and what people do in it.
 * Without a teacher, it is in a new school.
 */
export async function openClass(server: TestServer, givenTeacher?: Client) {
  const teacher = givenTeacher ?? (await signUpTeacher(server));
  const lesson = aLesson(teacher.user);
  await teacher.push(lesson);
  const schoolClass = (await teacher.row('classes', lesson.classes[0].id))!;
  const code = schoolClass.joinCode!;

  /** By the class's code. Without a student, a new one joins. */
  async function join(givenStudent?: Client) {
    const student = givenStudent ?? (await signUpStudent(server));
    await student.call(schoolEndpoints.joinClass, { code });
    const entries = await student.rows('enrollments');
    const entry = entries.find((row) => row.classId === schoolClass.id && row.deletedAt === null)!;
    return { student, entry };
  }

  async function slipFor({ id, classId }: Enrollment) {
    const { slips } = await teacher.call(schoolEndpoints.issueSlips, { classId, enrollmentId: id });
    return slips[0].code;
  }

  async function teach(...pupils: Enrollment[]) {
    const session = aSession(schoolClass);
    const sheets = pupils.map((pupil) => aSheet(session, pupil));
    await teacher.push({ sessions: [session], sheets });
    return { session, sheets };
  }

  function merge(entry: Enrollment, into: Enrollment) {
    return teacher.call(schoolEndpoints.merge, { enrollmentId: entry.id, intoId: into.id });
  }

  function remove(entry: Enrollment) {
    return teacher.pushOne('enrollments', edited(entry, { deletedAt: server.clock.now() }));
  }

  const names = lesson.enrollments;
  return { teacher, lesson, schoolClass, code, names, join, slipFor, teach, merge, remove };
}

export async function link(parent: Client, child: Client) {
  const { code } = await child.call(schoolEndpoints.issueLinkCode, {});
  await parent.call(schoolEndpoints.linkChild, { code });
}

export function erase(person: Client) {
  return person.call(accountEndpoints.delete, { password: person.credentials.password });
}

/** "done", or the code that the server refused with. */
export function outcomeOf(request: Promise<unknown>) {
  return request.then(
    () => 'done',
    (error) => error.problem ?? Promise.reject(error),
  );
}
