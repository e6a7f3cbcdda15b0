import { randomUUID } from 'node:crypto';
import { fileURLToPath } from 'node:url';
import { authEndpoints } from '@clicker/core/api/auth';
import { schoolEndpoints } from '@clicker/core/api/school';
import { TABLE_NAMES, type TableName } from '@clicker/core/rows/tables';
import { maxPushedRowsOf } from '@clicker/core/sync/limits';
import { type Api, createApi } from '@clicker/phone/src/api/api';
import { hasProblem } from '@clicker/phone/src/api/api-error';
import { firstRow } from '@clicker/phone/src/store/first-row';
import { inPages } from '@clicker/phone/src/store/upsert';
import { setPro } from '@clicker/server/admin/pro';
import { issueCodes } from '@clicker/server/codes/codes';
import { attachClip } from '@clicker/server/content-team/attach-clip';
import { withFile } from '@clicker/server/content-team/open-file';
import type { Storage } from '@clicker/server/content-team/storage';
import type { Database } from '@clicker/server/database/connect';
import { type DemoClass, type DemoRows, demoRows } from './rows';

export const DEMO_PASSWORD = 'demo-password';

export const DEMO_LOGINS = {
  teacher: 'teacher@demo.example',
  principal: 'principal@demo.example',
  student: 'student',
  parent: 'parent@demo.example',
};

const TEACHERS_CLASSES: DemoClass[] = [
  { name: '6 A', grade: 6, subject: 'Mathematics' },
  { name: '6 B', grade: 6, subject: 'Science' },
  { name: '7 A', grade: 7, subject: 'Hindi' },
];
const COLLEAGUES_CLASSES: DemoClass[] = [
  { name: '7 B', grade: 7, subject: 'Mathematics' },
  { name: '8 A', grade: 8, subject: 'Science' },
];

const CLIP = fileURLToPath(new URL('number-sequences.mp4', import.meta.url));
const CLIP_TOPIC = 'maths-6-number-sequences';

/** Makes the demo school through the server's own routes, unless it is there already. */
export async function seedDemoSchool(serverUrl: string, storage: Storage): Promise<void> {
  try {
    await createDemoSchool(createApi({ serverUrl, fetch }), storage.db);
    await withFile(CLIP, (file) => attachClip(storage, file, { topicId: CLIP_TOPIC }));
  } catch (error) {
    if (!hasProblem(error, 'emailTaken')) throw error;
  }
}

async function createDemoSchool(api: Api, db: Database): Promise<void> {
  const { user, accessToken } = await api.call(authEndpoints.signUp, {
    email: DEMO_LOGINS.teacher,
    password: DEMO_PASSWORD,
    name: 'Demo Teacher',
    role: 'teacher',
    school: { name: 'Demo Government School', board: 'CBSE', country: 'India' },
  });
  if (!user.schoolId) throw new Error('The demo teacher was given no school.');

  const rows = demoRows(user.id, user.schoolId, TEACHERS_CLASSES);
  await upload(api, accessToken, rows);
  await setPro(db, DEMO_LOGINS.teacher, true);
  await addColleague(api, accessToken, user.schoolId);
  await addPrincipal(api, db, user.schoolId);
  await addFamily(api, accessToken, firstRow(rows.enrollments));
}

async function upload(api: Api, accessToken: string, unstamped: DemoRows): Promise<void> {
  const byTable: Partial<Record<TableName, object[]>> = unstamped;
  for (const table of TABLE_NAMES) {
    for (const page of inPages(byTable[table] ?? [], maxPushedRowsOf(table))) {
      const rows = { [table]: page.map((row) => ({ ...row, updatedAt: Date.now() })) };
      const { results } = await api.push(accessToken, { writerId: randomUUID(), rows });
      const unsaved = results[table]?.find((result) => result.outcome !== 'saved');
      if (unsaved)
        throw new Error(`The server did not take a demo row: ${JSON.stringify(unsaved)}`);
    }
  }
}

/** So that the principal has teachers to compare. */
async function addColleague(api: Api, teacherToken: string, schoolId: string): Promise<void> {
  const { code } = await api.callSignedIn(teacherToken, schoolEndpoints.invite, {
    role: 'teacher',
  });
  const { user, accessToken } = await api.call(authEndpoints.signUp, {
    email: 'colleague@demo.example',
    password: DEMO_PASSWORD,
    name: 'Demo Colleague',
    role: 'teacher',
    invitationCode: code,
  });
  await upload(api, accessToken, demoRows(user.id, schoolId, COLLEAGUES_CLASSES));
  await api.pull(accessToken, { limit: 1 });
}

/** Only an operator can invite a school's first principal, so this one step has no route. */
async function addPrincipal(api: Api, db: Database, schoolId: string): Promise<void> {
  const { code } = firstRow(
    await issueCodes(db, Date.now(), 'invitation', [schoolId], { role: 'principal' }),
  );
  await api.call(authEndpoints.signUp, {
    email: DEMO_LOGINS.principal,
    password: DEMO_PASSWORD,
    name: 'Demo Principal',
    role: 'principal',
    invitationCode: code,
  });
}

async function addFamily(
  api: Api,
  teacherToken: string,
  { id: enrollmentId, classId }: { id: string; classId: string },
): Promise<void> {
  const { slips } = await api.callSignedIn(teacherToken, schoolEndpoints.issueSlips, {
    classId,
    enrollmentId,
  });
  const student = await api.call(authEndpoints.signUpWithSlip, {
    slipCode: firstRow(slips).code,
    username: DEMO_LOGINS.student,
    password: DEMO_PASSWORD,
  });
  const { code } = await api.callSignedIn(student.accessToken, schoolEndpoints.issueLinkCode, {});
  await api.call(authEndpoints.signUp, {
    email: DEMO_LOGINS.parent,
    password: DEMO_PASSWORD,
    name: 'Demo Parent',
    role: 'parent',
    linkCode: code,
  });
}
