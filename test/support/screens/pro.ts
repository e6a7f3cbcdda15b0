import { aTeacherWithAClass } from './teacher';
import { openTab, tap, text } from './user';

async function grantPro({ credentials, phone }) {
  await fetch(`${process.env.TEST_BACKSTAGE_URL}/pro`, { method: 'POST', body: credentials.email });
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
