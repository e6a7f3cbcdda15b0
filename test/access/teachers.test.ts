import { afterAll, describe, expect, test } from 'vitest';
import {
  aClass,
  aLesson,
  anEnrollment,
  aQuiz,
  aSession,
  aSheet,
  edited,
  several,
} from '../support/rows';
import { startServer } from '../support/server';
import { signUpColleague, signUpTeacher } from '../support/server-client';

const server = await startServer();
afterAll(server.stop);

const FORBIDDEN = { outcome: 'refused', reason: 'forbidden' };
const FORBIDDEN_UNSEEN = { ...FORBIDDEN, serverRow: null };

async function withLesson(teacher) {
  const lesson = aLesson(teacher.user);
  await teacher.push(lesson);
  return { ...teacher, lesson };
}

const owner = await withLesson(await signUpTeacher(server));

describe.each([
  ['a colleague', await withLesson(await signUpColleague(server, owner))],
  ['a teacher of another school', await withLesson(await signUpTeacher(server))],
])('%s', (_who, other) => {
  const [ownClass] = other.lesson.classes;

  test("pulls none of the owner's rows", async () => {
    const pulled = JSON.stringify(await other.pull());

    const ownersRows = [owner.user, ...Object.values(owner.lesson).flat()];
    expect(ownersRows.filter((row) => pulled.includes(row.id))).toEqual([]);
    expect(pulled).toContain(ownClass.id);
  });

  test.each(Object.keys(owner.lesson))("cannot delete the owner's %s", async (table) => {
    const deleted = edited(owner.lesson[table][0], { deletedAt: 1 });

    expect(await other.pushOne(table, deleted)).toEqual(FORBIDDEN_UNSEEN);
  });

  test.each(Object.keys(owner.lesson))(
    "cannot take over the id of the owner's %s",
    async (table) => {
      const usurper = edited(other.lesson[table][0], { id: owner.lesson[table][0].id });

      expect(await other.pushOne(table, usurper)).toEqual(FORBIDDEN_UNSEEN);
    },
  );

  test.each(Object.keys(owner.lesson))(
    "cannot read the owner's %s by losing to them",
    async (table) => {
      const probe = { id: owner.lesson[table][0].id, updatedAt: 0 };

      expect(await other.pushOne(table, probe)).toEqual(FORBIDDEN_UNSEEN);
    },
  );

  test.each([
    ['rename the owner', 'users', edited(owner.user, { name: 'Someone' })],
    ["make a class in the owner's name", 'classes', aClass(owner.user)],
    ["make a quiz in the owner's name", 'quizzes', aQuiz(owner.user)],
    ["add to the owner's roster", 'enrollments', anEnrollment(owner.lesson.classes[0])],
    [
      "hold a session in the owner's class",
      'sessions',
      aSession(owner.lesson.classes[0], { teacherId: other.user.id }),
    ],
    [
      "write a sheet for the owner's pupil",
      'sheets',
      aSheet(other.lesson.sessions[0], owner.lesson.enrollments[0]),
    ],
    [
      "add a sheet to the owner's session",
      'sheets',
      { ...aSheet(owner.lesson.sessions[0], other.lesson.enrollments[0]), classId: ownClass.id },
    ],
  ])('cannot %s', async (_deed, table, row) => {
    expect(await other.pushOne(table, row)).toEqual(FORBIDDEN_UNSEEN);
  });

  test('cannot give a class to the owner', async () => {
    const given = edited(ownClass, { teacherId: owner.user.id });

    expect(await other.pushOne('classes', given)).toMatchObject(FORBIDDEN);
  });
});

describe('a teacher', () => {
  test('cannot make a class in another school', async () => {
    const teacher = await signUpTeacher(server);
    const planted = aClass(teacher.user, { schoolId: owner.user.schoolId });

    expect(await teacher.pushOne('classes', planted)).toMatchObject(FORBIDDEN);
  });

  test.each(['enrollments', 'sessions', 'sheets'])(
    'cannot move %s between classes',
    async (table) => {
      const secondClass = aClass(owner.user);
      await owner.pushOne('classes', secondClass);
      const moved = edited(owner.lesson[table][0], { classId: secondClass.id });

      expect(await owner.pushOne(table, moved)).toMatchObject(FORBIDDEN);
    },
  );

  test('cannot choose the code of a new class', async () => {
    const { user, pushOne, rows } = await signUpTeacher(server);

    await pushOne('classes', aClass(user, { joinCode: '000000' }));

    expect(await rows('classes')).toMatchObject([{ joinCode: expect.stringMatching(/^[^0]{6}$/) }]);
  });

  test("cannot change a class's code", async () => {
    const { user, pushOne, rows } = await signUpTeacher(server);
    await pushOne('classes', aClass(user));
    const [issued] = await rows('classes');

    await pushOne('classes', edited(issued, { name: '6 B', joinCode: '000000' }));

    expect(await rows('classes')).toEqual([edited(issued, { name: '6 B' })]);
  });
});

test('when schools race for the same ids, each row goes to the one that is told so', async () => {
  const rivals = await Promise.all(several(4, () => signUpTeacher(server)));
  const ids = several(300, () => crypto.randomUUID());

  const replies = await Promise.all(
    rivals.map(({ user, push }, index) => {
      const order = index % 2 === 0 ? ids : ids.toReversed();
      return push({ quizzes: order.map((id) => aQuiz(user, { id })) });
    }),
  );

  const saved = replies.map(({ quizzes }) => quizzes.filter(({ outcome }) => outcome === 'saved'));
  const held = await Promise.all(rivals.map(({ rows }) => rows('quizzes')));
  expect(saved.flat()).toHaveLength(300);
  expect(held.map((rows) => rows.length)).toEqual(saved.map((results) => results.length));
});
