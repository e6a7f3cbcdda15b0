import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { aTeacherWithAClass } from './teacher';
import { openTab, tap, text } from './user';

/** Through the operator's own command. */
async function grantPro({ credentials, phone }) {
  const env = { ...process.env, DATABASE_URL: process.env.TEST_DATABASE_URL };
  await promisify(execFile)('npm', ['run', 'admin', '--', 'grant-pro', credentials.email], { env });
  phone.network.connect();
}

export async function openPro() {
  await openTab('More');
  await tap(/^Pro: class kit/);
}

export async function aTeacherWithPro(classroom = {}) {
  const teacher = await aTeacherWithAClass(classroom);
  await grantPro(teacher);
  await openPro();
  await text('Nobody absent');
  return teacher;
}
