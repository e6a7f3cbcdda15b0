import { TABLE_NAMES } from '@clicker/core/rows/tables';
import { correctionOf } from '@clicker/phone/src/features/review/review';
import { readRow } from '@clicker/server/sync/read-rows';
import { rulesByTable } from '@clicker/server/sync/rules-by-table';
import { sql } from 'drizzle-orm';
import { toCamelCase } from 'drizzle-orm/casing';
import { afterAll, describe, expect, test } from 'vitest';
import { anAssignment, anItem, aStart } from '../support/homework';
import { aNote, aStroke } from '../support/notes';
import { aCertificate, aFlashcard, aPracticeSheet } from '../support/practice';
import {
  aCurriculumEntry,
  aFolder,
  aPlacement,
  aPlan,
  aTutorTurn,
  newRow,
  aLesson,
  aReport,
  aSheet,
  edited,
} from '../support/rows';
import { outcomeOf } from '../support/school';
import { startServer } from '../support/server';
import { signUpParent } from '../support/server-client';
import { gatherCast, MEMBERS, SIGNED_IN, whoOf } from './cast';

// Without a token there is no way to any table: routes.test.ts shows that for push and pull.

const server = await startServer();
afterAll(server.stop);

const cast = await gatherCast(server);
const { people, lesson, schoolClass, entry, classmatesEntry, link, session, sheets } = cast;
const otherParent = await signUpParent(server, people.student);
const [otherLink] = await otherParent.rows('parentLinks');
const change = aCurriculumEntry(schoolClass.schoolId);
await people.teacher.pushOne('curriculumEntries', change);
const folder = aFolder(people.teacher.user);
await people.teacher.pushOne('folders', folder);
const placement = aPlacement(people.teacher.user);
await people.teacher.pushOne('placements', placement);
const assignment = await pushedBy('teacher', 'assignments', anAssignment(schoolClass));
const item = await pushedBy('teacher', 'assignmentItems', anItem(assignment, entry));
const start = await pushedBy('student', 'assignmentStarts', aStart(assignment, entry));
const handedIn = await pushedBy('classmate', 'sheets', aSheet(assignment, classmatesEntry));
const practice = await pushedBy('student', 'practiceSheets', aPracticeSheet(people.student.user));
const card = await pushedBy('student', 'flashcards', aFlashcard(people.student.user));
const certificate = await pushedBy('student', 'certificates', aCertificate(people.student.user));
const turn = await pushedBy('student', 'tutorTurns', aTutorTurn(people.student.user));
const plan = await pushedBy('teacher', 'lessonPlans', aPlan(people.teacher.user));
const note = await pushedBy('teacher', 'notes', aNote(people.teacher.user));
const stroke = await pushedBy('teacher', 'noteShapes', aStroke(note));
await people.teacher.pushOne('activityImages', {
  ...newRow(),
  id: people.teacher.user.id,
  builtIn: 'boat',
  pictureId: null,
});
const correction = { ...correctionOf(session, session.questions[0], 0, 0), updatedAt: 1 };
await people.teacher.pushOne('corrections', correction);

// prettier-ignore
const MATRIX = [
  // table              row                    which                        read by                                                     written by
  ['schools',           'the school',          schoolClass.schoolId,        MEMBERS,                                                    []],
  ['users',             'the teacher',         idOf('teacher'),             ['teacher', 'principal'],                                   ['teacher']],
  ['users',             'the principal',       idOf('principal'),           ['principal'],                                              ['principal']],
  ['users',             'the student',         idOf('student'),             ['student', 'parent'],                                      ['student']],
  ['users',             'the parent',          idOf('parent'),              ['student', 'parent'],                                      ['parent']],
  ['users',             'the other parent',    otherParent.user.id,         ['student'],                                                []],
  ['parentLinks',       "the parent's",        link.id,                     ['student', 'parent'],                                      []],
  ['parentLinks',       "the other parent's",  otherLink.id,                ['student'],                                                []],
  ['curriculumEntries', "the school's",        change.id,                   MEMBERS,                                                    ['teacher', 'colleague', 'principal']],
  ['questionReports',   "the teacher's",       await reportBy('teacher'),   ['teacher'],                                                ['teacher']],
  ['questionReports',   "the principal's",     await reportBy('principal'), ['principal'],                                              ['principal']],
  ['questionReports',   "the student's",       await reportBy('student'),   ['student'],                                                ['student']],
  ['questionReports',   "the parent's",        await reportBy('parent'),    ['parent'],                                                 ['parent']],
  ['kits',              "the teacher's",       lesson.kits[0].id,           ['teacher'],                                                ['teacher']],
  ['folders',           "the teacher's",       folder.id,                   ['teacher'],                                                ['teacher']],
  ['placements',        "the teacher's",       placement.id,                ['teacher'],                                                ['teacher']],
  ['questions',         "the teacher's",       lesson.questions[0].id,      ['teacher'],                                                ['teacher']],
  ['quizzes',           "the teacher's",       lesson.quizzes[0].id,        ['teacher'],                                                ['teacher']],
  ['classes',           'the class',           schoolClass.id,              ['teacher', 'principal', 'student', 'classmate', 'parent'], ['teacher']],
  ['enrollments',       "the student's",       entry.id,                    ['teacher', 'principal', 'student', 'parent'],              ['teacher']],
  ['enrollments',       "the classmate's",     classmatesEntry.id,          ['teacher', 'principal', 'classmate'],                      ['teacher']],
  ['enrollments',       'one with no account', cast.names[1].id,            ['teacher', 'principal'],                                   ['teacher']],
  ['sessions',          "the class's",         session.id,                  ['teacher', 'student', 'classmate', 'parent'],              ['teacher']],
  ['sheets',            "the student's",       sheets[0].id,                ['teacher', 'student', 'parent'],                           ['teacher']],
  ['sheets',            "the classmate's",     sheets[1].id,                ['teacher', 'classmate'],                                   ['teacher']],
  ['sheets',            'one with no account', lesson.sheets[1].id,         ['teacher'],                                                ['teacher']],
  ['sheets',            'handed-in homework',  handedIn.id,                 ['teacher', 'classmate'],                                   ['teacher']],
  ['assignments',       "the class's",         assignment.id,               ['teacher', 'student', 'classmate', 'parent'],              ['teacher']],
  ['assignmentItems',   "the student's",       item.id,                     ['teacher', 'student', 'parent'],                           []],
  ['assignmentStarts',  "the student's",       start.id,                    ['teacher', 'student', 'parent'],                           []],
  ['practiceSheets',    "the student's",       practice.id,                 ['teacher', 'student', 'parent'],                           ['student']],
  ['flashcards',        "the student's",       card.id,                     ['student'],                                                ['student']],
  ['certificates',      "the student's",       certificate.id,              ['student', 'parent'],                                      []],
  ['tutorTurns',        "the student's",       turn.id,                     ['student'],                                                ['student']],
  ['lessonPlans',       "the teacher's",       plan.id,                     ['teacher'],                                                ['teacher']],
  ['notes',             "the teacher's",       note.id,                     ['teacher'],                                                ['teacher']],
  ['noteShapes',        "the teacher's",       stroke.id,                   ['teacher'],                                                ['teacher']],
  ['activityImages',    "the teacher's",       idOf('teacher'),             ['teacher'],                                                ['teacher']],
  ['corrections',       "the class's",         correction.id,               ['teacher', 'student', 'classmate', 'parent'],              ['teacher']],
  ['classTallies',      "the class's",         session.id,                  ['principal'],                                              []],
  ['syncTimes',         "the teacher's",       idOf('teacher'),             ['principal'],                                              []],
];

/** Sync neither reads nor writes these, for anyone. */
const SERVER_ONLY = [
  'accounts',
  'aiJobs',
  'attempts',
  'changedActivities',
  'clips',
  'codes',
  'formerTeachers',
  'importedChapters',
  'importedQuestions',
  'inheritingEntries',
  'notifications',
  'pictures',
  'recentLinkCodes',
  'refreshTokens',
  'scopes',
  'syncEpoch',
];

function idOf(who) {
  return people[who].user.id;
}

async function pushedBy(who, table, row) {
  await people[who].pushOne(table, row);
  return row;
}

async function reportBy(who) {
  const report = aReport(people[who].user);
  await people[who].pushOne('questionReports', report);
  return report.id;
}

test('the matrix has every table of the database', async () => {
  const { rows } = await server.db.execute(sql`
    SELECT relname FROM pg_stat_user_tables WHERE schemaname NOT IN ('drizzle', 'graphile_worker')
  `);

  const listed = [...MATRIX.map(([table]) => table), ...SERVER_ONLY];
  expect(new Set(listed)).toEqual(new Set(rows.map(({ relname }) => toCamelCase(relname))));
});

test('the matrix has a row of every table that syncs', () => {
  expect(new Set(MATRIX.map(([table]) => table))).toEqual(new Set(TABLE_NAMES));
});

const pulledBy = {};
for (const who of SIGNED_IN) pulledBy[who] = (await people[who].pull()).rows;

describe.each(MATRIX)('%s: %s', (table, _row, id, readers, writers) => {
  const readStored = () => readRow(server.db, rulesByTable[table], id);

  test('is pulled by its readers', () => {
    const pulls = (who) => pulledBy[who][table]?.some((row) => row.id === id);

    expect(SIGNED_IN.filter(pulls)).toEqual(readers);
  });

  test('comes back from a losing push only to its readers', async () => {
    async function isSentBack(who) {
      const { serverRow } = await people[who].pushOne(table, { id, updatedAt: 0 });
      return serverRow !== null;
    }

    expect(await whoOf(SIGNED_IN, isSentBack)).toEqual(readers);
  });

  test('is changed only by its writers', async () => {
    async function changes(who) {
      const before = await readStored();
      await people[who].pushOne(table, edited(before, {}));
      return (await readStored()).updatedAt !== before.updatedAt;
    }

    expect(await whoOf(SIGNED_IN, changes)).toEqual(writers);
  });
});

test.each(SERVER_ONLY)('%s takes no push', async (table) => {
  async function isHeard(who) {
    return (await outcomeOf(people[who].pushOne(table, { id: idOf(who) }))) !== 'invalidRequest';
  }

  expect(await whoOf(SIGNED_IN, isHeard)).toEqual([]);
});

test.each([
  ['a pull', (person) => person.pull()],
  ['a losing push', (person) => person.pushOne('classes', { id: schoolClass.id, updatedAt: 0 })],
  ['an invalid push', (person) => person.pushOne('classes', { id: schoolClass.id, name: '' })],
])("%s shows the class's code only to its teacher and principal", async (_path, ask) => {
  const seesCode = async (who) => JSON.stringify(await ask(people[who])).includes(`"${cast.code}"`);

  expect(await whoOf(SIGNED_IN, seesCode)).toEqual(['teacher', 'principal']);
});

test.each([
  ['assignmentItems', anItem, ['teacher']],
  ['assignmentStarts', aStart, ['student']],
  ['sheets', aSheet, ['teacher', 'student']],
])("who adds to a pupil's homework in %s", async (table, make, writers) => {
  async function adds(who) {
    const fresh = await pushedBy('teacher', 'assignments', anAssignment(schoolClass));
    return (await people[who].pushOne(table, make(fresh, entry))).outcome === 'saved';
  }

  expect(await whoOf(SIGNED_IN, adds)).toEqual(writers);
});

describe('new rows in their own name', () => {
  test.each(Object.keys(lesson))('only teachers add %s', async (table) => {
    async function adds(who) {
      const own = aLesson({ ...people[who].user, schoolId: schoolClass.schoolId });
      const kits = [{ ...own.kits[0], updatedAt: server.clock.now() }];
      const results = await people[who].push({ ...own, kits });
      return results[table][0].outcome === 'saved';
    }

    expect(await whoOf(MEMBERS, adds)).toEqual(['teacher', 'colleague']);
  });

  test('only teachers add folders', async () => {
    async function adds(who) {
      return (await people[who].pushOne('folders', aFolder(people[who].user))).outcome === 'saved';
    }

    expect(await whoOf(MEMBERS, adds)).toEqual(['teacher', 'colleague']);
  });

  test("only a school's staff add to its curriculum", async () => {
    async function adds(who) {
      const added = aCurriculumEntry(schoolClass.schoolId, [`The board of the ${who}`]);
      return (await people[who].pushOne('curriculumEntries', added)).outcome === 'saved';
    }

    expect(await whoOf(SIGNED_IN, adds)).toEqual(['teacher', 'colleague', 'principal']);
  });

  test("a curriculum entry cannot take the id of another school's", async () => {
    const { id } = aCurriculumEntry(cast.otherSchool.schoolClass.schoolId);

    const result = await people.teacher.pushOne('curriculumEntries', { ...change, id });

    expect(result).toMatchObject({ outcome: 'refused', reason: 'forbidden' });
  });

  test('nobody takes over a report by naming themselves in it', async () => {
    const id = await reportBy('student');
    async function takes(who) {
      const taken = edited(aReport(people[who].user), { id });
      return (await people[who].pushOne('questionReports', taken)).outcome === 'saved';
    }

    expect(await whoOf(SIGNED_IN, takes)).toEqual(['student']);
  });

  test.each(['schools', 'users', 'parentLinks'])('nobody adds %s', async (table) => {
    const [model] = await people.parent.rows(table);
    async function adds(who) {
      const { outcome } = await people[who].pushOne(table, { ...model, id: crypto.randomUUID() });
      return outcome === 'saved';
    }

    expect(await whoOf(SIGNED_IN, adds)).toEqual([]);
  });
});
