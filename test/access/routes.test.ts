import { randomUUID } from 'node:crypto';
import { CODE_SHAPES } from '@clicker/core/accounts/codes';
import { schoolEndpoints } from '@clicker/core/api/school';
import { PROTOCOL_HEADER, PROTOCOL_VERSION } from '@clicker/core/sync/protocol';
import { afterAll, expect, test } from 'vitest';
import { aDoubt } from '../support/ai';
import { aNote } from '../support/notes';
import { aJpeg } from '../support/pictures';
import { aSignUp } from '../support/rows';
import { startServer } from '../support/server';
import { EVERYONE, gatherCast, SIGNED_IN } from './cast';

const server = await startServer({ trustedProxies: ['127.0.0.1'] });
afterAll(server.stop);

const inBothSchools = (...members) => members.flatMap((member) => [member, `outside ${member}`]);
const TEACHERS = inBothSchools('teacher', 'colleague');
const STAFF = inBothSchools('teacher', 'colleague', 'principal');
const STUDENTS = inBothSchools('student', 'classmate');
const PARENTS = inBothSchools('parent');
const WITH_EMAIL = [...STAFF, ...PARENTS, ...inBothSchools('classmate')];

const password = 'a new password';
const nothing = () => ({});
const someJob = () => ({ jobId: crypto.randomUUID() });
const theClass = ({ schoolClass }) => ({ classId: schoolClass.id });
const theEntry = ({ entry }) => ({ enrollmentId: entry.id });
const teachersEmail = ({ teacher }) => ({ email: teacher.credentials.email });
const ownPassword = (_cast, caller) => ({ password: caller?.credentials.password });

async function teachersNote({ teacher }) {
  const note = aNote(teacher.user);
  await teacher.pushOne('notes', note);
  return { noteId: note.id };
}

/**
 * Those who are `allowed` get `outcome`, which is "done" unless it says otherwise. The others are
 * forbidden, or asked to sign in. Ids in a body are the first school's. A route that
 * `spoilsCast` changes who can do what, and is tried on people of its own.
 */
const MATRIX = {
  'GET /health': { allowed: EVERYONE },
  'GET /openapi.json': { allowed: EVERYONE },
  'POST /auth/signup': { allowed: EVERYONE, body: () => aSignUp() },
  'POST /auth/signout': { allowed: EVERYONE, body: () => ({ refreshToken: 'guessed' }) },
  'POST /auth/forgot-password': { allowed: EVERYONE, body: () => ({ email: aSignUp().email }) },

  // These go by a secret in the body, and nobody's token stands in for it.
  'POST /auth/signin': {
    allowed: EVERYONE,
    body: (cast) => ({ ...teachersEmail(cast), password }),
    outcome: 'wrongCredentials',
  },
  'POST /auth/signup-with-slip': {
    allowed: EVERYONE,
    body: () => ({ slipCode: '0000000000', username: 'asha', password }),
    outcome: 'wrongCode',
  },
  'POST /auth/refresh': {
    allowed: EVERYONE,
    body: (_cast, caller) => ({ refreshToken: caller?.accessToken ?? '' }),
    outcome: 'signInNeeded',
  },
  'POST /auth/reset-password': {
    allowed: EVERYONE,
    body: (cast) => ({ ...teachersEmail(cast), code: '00000000', password }),
    outcome: 'wrongCode',
  },
  'POST /account/export': {
    allowed: EVERYONE,
    body: ({ student }) => ({ userId: student.user.id, password }),
    outcome: 'wrongPassword',
  },

  'GET /changes': { allowed: SIGNED_IN },
  'GET /inbox': { allowed: PARENTS },
  'POST /sync': { allowed: SIGNED_IN, body: () => ({ writerId: crypto.randomUUID(), rows: {} }) },

  // pictures.test.ts shows who sees which picture.
  'POST /pictures/look-up': { allowed: SIGNED_IN, body: () => ({ ids: [] }) },
  'GET /pictures/:id': { allowed: SIGNED_IN, outcome: 'notFound' },
  'POST /pictures/:id': { allowed: TEACHERS, jpeg: aJpeg() },

  'POST /content/chapters': { allowed: SIGNED_IN, body: () => ({ board: 'CBSE' }) },
  'POST /content/questions': { allowed: SIGNED_IN, body: () => ({ topicIds: [], after: null }) },
  'POST /content/clips': { allowed: SIGNED_IN, body: () => ({ topicIds: [] }) },
  'GET /clips/:id': { allowed: EVERYONE, outcome: 'notFound' },

  'POST /ai/status': { allowed: [...TEACHERS, ...STUDENTS], body: nothing },
  'POST /ai/start': {
    allowed: STUDENTS,
    body: () => ({ ...someJob(), request: { task: 'tutorSteps', input: aDoubt() } }),
  },
  'POST /ai/job': { allowed: [...TEACHERS, ...STUDENTS], body: someJob, outcome: 'notFound' },
  'POST /ai/remove': { allowed: [...TEACHERS, ...STUDENTS], body: someJob },

  'POST /notes/share': { allowed: ['teacher'], body: teachersNote },
  'POST /notes/stop-sharing': { allowed: ['teacher'], body: teachersNote },
  'POST /notes/open': {
    allowed: [...TEACHERS, ...STUDENTS],
    body: () => ({ code: 'AAAAAAAA', after: null }),
    outcome: 'wrongCode',
  },
  'POST /notes/picture': {
    allowed: [...TEACHERS, ...STUDENTS],
    body: () => ({ code: 'AAAAAAAA', pictureId: randomUUID() }),
    outcome: 'wrongCode',
  },

  'POST /account/details': { allowed: SIGNED_IN, body: nothing },
  'POST /account/send-verification': { allowed: WITH_EMAIL, body: nothing },
  'POST /account/verify-email': {
    allowed: SIGNED_IN,
    body: () => ({ code: 'AAAAAA' }),
    outcome: 'wrongCode',
  },
  'POST /account/change-password': {
    allowed: SIGNED_IN,
    body: (cast, caller) => ({ ...ownPassword(cast, caller), newPassword: password }),
    spoilsCast: true,
  },
  'POST /account/delete': { allowed: SIGNED_IN, body: ownPassword, spoilsCast: true },

  'POST /invitations': { allowed: STAFF, body: () => ({ role: 'teacher' }) },
  'POST /classes/hand-over': {
    allowed: ['principal'],
    body: (cast) => ({ ...theClass(cast), teacherId: cast.colleague.user.id }),
    spoilsCast: true,
  },
  'POST /staff/remove': {
    allowed: ['principal'],
    body: ({ colleague }) => ({ userId: colleague.user.id }),
    spoilsCast: true,
  },
  'POST /staff/join': {
    allowed: STAFF,
    body: () => ({ code: 'A'.repeat(CODE_SHAPES.invitation.length) }),
    outcome: 'wrongCode',
  },
  'POST /classes/look-up': { allowed: STUDENTS, body: ({ code }) => ({ code }) },
  'POST /classes/join': { allowed: STUDENTS, body: ({ code }) => ({ code }), spoilsCast: true },
  'POST /classes/change-code': { allowed: ['teacher'], body: theClass, spoilsCast: true },
  'POST /classes/slips': { allowed: ['teacher'], body: theClass },
  'POST /enrollments/merge': {
    allowed: ['teacher'],
    body: ({ classmatesEntry, names }) => ({
      enrollmentId: classmatesEntry.id,
      intoId: names[1].id,
    }),
  },
  'POST /enrollments/undo-merge': {
    allowed: ['teacher'],
    body: ({ classmatesEntry }) => ({ enrollmentId: classmatesEntry.id }),
  },
  'POST /enrollments/untie-account': { allowed: ['teacher'], body: theEntry, spoilsCast: true },
  'POST /enrollments/reset-password': {
    allowed: ['teacher'],
    body: (cast) => ({ ...theEntry(cast), password }),
    spoilsCast: true,
  },

  'POST /parent-links/code': { allowed: STUDENTS, body: nothing },
  'POST /parent-links': {
    allowed: PARENTS,
    body: ({ classmate }) => classmate.call(schoolEndpoints.issueLinkCode, {}),
    spoilsCast: true,
  },
  'POST /parent-links/remove': {
    allowed: ['student', 'parent'],
    body: ({ link }) => ({ linkId: link.id }),
    spoilsCast: true,
  },
};

const sharedCast = await gatherCast(server);

/** Each caller has an address of their own, so that one's wrong guesses do not limit the next. */
async function outcomeFor(who, cast, route) {
  const [method, path] = route.split(' ');
  const { body, jpeg } = MATRIX[route];
  const caller = cast.people[who];
  const response = await fetch(server.url + path.replace(':id', crypto.randomUUID()), {
    method,
    headers: {
      ...(caller && { authorization: `Bearer ${caller.accessToken}` }),
      'content-type': jpeg ? 'image/jpeg' : 'application/json',
      'x-forwarded-for': `192.0.2.${EVERYONE.indexOf(who)}`,
      [PROTOCOL_HEADER]: PROTOCOL_VERSION,
    },
    body: jpeg ?? JSON.stringify(await body?.(cast, caller)),
  });
  const reply = await response.json();
  return response.ok ? 'done' : reply.code;
}

test('the matrix has every route of the server', () => {
  expect(Object.keys(MATRIX).sort()).toEqual(server.routes.toSorted());
});

test.each(Object.keys(MATRIX))('%s', async (route) => {
  const { allowed, outcome = 'done', spoilsCast } = MATRIX[route];
  const cast = spoilsCast ? await gatherCast(server) : sharedCast;

  // The refused go first, while everything that they ask for is still there to be had.
  for (const who of EVERYONE.filter((caller) => !allowed.includes(caller))) {
    const refusal = who === 'no token' ? 'signInNeeded' : 'forbidden';
    expect.soft(await outcomeFor(who, cast, route), who).toBe(refusal);
  }
  for (const who of allowed) expect.soft(await outcomeFor(who, cast, route), who).toBe(outcome);
});
