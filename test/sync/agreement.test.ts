import { schoolEndpoints } from '@clicker/core/api/school';
import { accuracyOf, sumOf } from '@clicker/core/results/tally';
import { NO_FILTER, readDashboard } from '@clicker/phone/src/features/dashboard/dashboard';
import { readClassInsights } from '@clicker/phone/src/features/insights/class-insights';
import { classCsv } from '@clicker/phone/src/features/reports/class-reports';
import { deleteSession, readSummary } from '@clicker/phone/src/features/results/sessions';
import { correctionOf, saveCorrection } from '@clicker/phone/src/features/review/review';
import { readStudentWork } from '@clicker/phone/src/features/student/student-work';
import { i18n } from '@clicker/phone/src/i18n/i18n';
import Papa from 'papaparse';
import { afterAll, expect, test } from 'vitest';
import { anAssignment, anItem, doHomework } from '../support/homework';
import { syncedPhoneOf, syncInTurn } from '../support/phone';
import { anAskedQuestion, aSession, aSheet, several } from '../support/rows';
import { openClass } from '../support/school';
import { startServer } from '../support/server';
import { signUpParent } from '../support/server-client';
import { aStaff } from '../support/staff';
import { Dice } from './convergence/dice';

const server = await startServer();
afterAll(server.stop);

const TOPICS = ['Area', 'Angles'];
const FIRST_SEED = Number(process.env.SEED ?? 1);
const SEEDS = Array.from(
  { length: Number(process.env.AGREEMENT_SEEDS ?? 3) },
  (_empty, index) => FIRST_SEED + index,
);

async function openWorld(seed) {
  const { principal, teacher } = await aStaff(server);
  const room = await openClass(server, teacher);
  const { student, entry } = await room.join();
  const people = { teacher, student, principal, parent: await signUpParent(server, student) };
  const phones = {};
  for (const [role, person] of Object.entries(people))
    phones[role] = await syncedPhoneOf(server, person);
  return { ...room, entry, phones, dice: new Dice(seed), activities: [...room.lesson.sessions] };
}

function someQuestions({ dice }) {
  return several(3, () => ({ ...anAskedQuestion(), topicName: dice.pick(TOPICS) }));
}

function someSheet({ dice }, activity, pupil) {
  const sheet = aSheet(activity, pupil, dice.below(3));
  return {
    ...sheet,
    answers: sheet.answers.slice(dice.below(3)),
    submittedAt: 1000 + (pupil.rollNumber ?? 0),
  };
}

const MOVES = {
  async lesson(world) {
    const session = aSession(world.schoolClass, { questions: someQuestions(world) });
    const sheets = [...world.names, world.entry].map((pupil) => {
      const sheet = someSheet(world, session, pupil);
      return world.dice.below(5) === 0 ? { ...sheet, absent: true, answers: [] } : sheet;
    });
    await world.phones.teacher.save({ sessions: [session], sheets });
    world.activities.push(session);
  },

  async homework(world) {
    const { phones, names, entry, dice } = world;
    const assignment = anAssignment(world.schoolClass, {
      questions: someQuestions(world),
      personalised: true,
    });
    const assignmentItems = [{ ...anItem(assignment, entry), questions: someQuestions(world) }];
    await phones.teacher.save({
      assignmentItems,
      assignments: [assignment],
      sheets: [someSheet(world, assignment, names[1])],
    });
    await syncInTurn(phones.teacher, phones.student);
    await doHomework(phones.student, assignment, dice.below(4));
    world.activities.push(assignment, { ...assignment, questions: assignmentItems[0].questions });
  },

  correction({ dice, activities, phones }) {
    const activity = dice.pick(activities);
    // The app never lets the last question be dropped.
    const question = dice.pick(activity.questions.slice(1));
    return saveCorrection(
      phones.teacher.store,
      correctionOf(activity, question, dice.pick([0, 1, 2, null]), 1),
    );
  },

  deletion({ dice, activities, phones }) {
    return deleteSession(
      phones.teacher.store,
      dice.pick(activities.filter((each) => 'endedAt' in each)).id,
    );
  },

  merge: ({ merge, entry, names }) => merge(entry, names[0]),
  undoMerge: ({ teacher, entry }) =>
    teacher.call(schoolEndpoints.undoMerge, { enrollmentId: entry.id }),
  sync: ({ dice, phones }) => dice.pick(Object.values(phones)).sync(),
};

async function pullEveryPage(client) {
  const rows = {};
  let page;
  do {
    page = await client.pull({ since: page?.cursor });
    for (const [table, more] of Object.entries(page.rows))
      rows[table] = [...(rows[table] ?? []), ...more];
  } while (page.hasMore);
  return rows;
}

/** One tally for each question put to each pupil, from the server's rows and with none of the app's rules. */
async function recount({ teacher }) {
  const {
    sessions,
    sheets,
    enrollments,
    assignments = [],
    assignmentItems = [],
    corrections = [],
  } = await pullEveryPage(teacher);
  const papers = [...sessions, ...assignments, ...assignmentItems];
  const pupilOf = (sheet) =>
    enrollments.find(({ id }) => id === sheet.enrollmentId).mergedIntoId ?? sheet.enrollmentId;
  const isFirst = (sheet) =>
    !sheets.some(
      (other) =>
        other.activityId === sheet.activityId &&
        pupilOf(other) === pupilOf(sheet) &&
        other.submittedAt < sheet.submittedAt,
    );

  return sheets
    .filter((sheet) => sheet.deletedAt === null && !sheet.absent && isFirst(sheet))
    .flatMap((sheet) => {
      const { questions } =
        papers.find(({ id }) => id === sheet.id) ??
        papers.find(({ id }) => id === sheet.activityId);
      return questions.flatMap((question) => {
        const { correctIndex } =
          corrections.find((each) => each.questionId === question.id && each.deletedAt === null) ??
          question;
        if (correctIndex === null) return [];
        const answer = sheet.answers.find(({ questionId }) => questionId === question.id);
        const answered = answer ? 1 : 0;
        const correct = answer?.choice === correctIndex ? 1 : 0;
        return {
          pupilId: pupilOf(sheet),
          topic: question.topicName,
          asked: 1,
          answered,
          marked: answered,
          correct,
        };
      });
    });
}

async function tallyShownToParent(db, studentId) {
  const tallies = [];
  for (const result of (await readStudentWork(db, studentId)).results) {
    const { tally } =
      result.work ?? (await readSummary(db, result.sessionId)).pupils.get(result.enrollmentId);
    tallies.push(tally);
  }
  return sumOf(tallies);
}

test.each(SEEDS)('every view agrees with a recount of the sheets, from seed %i', async (seed) => {
  const world = await openWorld(seed);
  const { phones, dice, schoolClass, entry } = world;
  const moves = [...Object.values(MOVES), MOVES.lesson, MOVES.correction, MOVES.sync];
  for (let count = 0; count < 30; count++) await dice.pick(moves)(world);
  await syncInTurn(phones.student, phones.teacher, phones.parent, phones.principal);

  const counted = await recount(world);
  const insights = await phones.teacher.store.read((db) =>
    readClassInsights(db, schoolClass.id, null),
  );
  const csv = await phones.teacher.store.read((db) =>
    classCsv(db, { classId: schoolClass.id, period: null, now: Date.now() }, i18n.t),
  );
  const csvRows = Papa.parse(csv.content.trim(), { header: true, dynamicTyping: true }).data;
  const dashboard = await phones.principal.store.read((db) => readDashboard(db, NO_FILTER));
  const parentsView = await phones.parent.store.read((db) =>
    tallyShownToParent(db, entry.studentId),
  );

  expect(insights.total).toMatchObject(sumOf(counted));
  expect(dashboard).toMatchObject({ total: insights.total, topics: insights.topics });
  for (const [index, { pupil, counts }] of insights.pupils.entries()) {
    const own = counted.filter(({ pupilId }) => pupilId === pupil.id);
    expect(counts).toMatchObject(sumOf(own));
    if (pupil.studentId) expect(parentsView).toEqual(sumOf(own));
    for (const name of TOPICS) {
      expect(csvRows[index][`${name} %`] ?? null).toBe(
        accuracyOf(sumOf(own.filter(({ topic }) => topic === name))),
      );
    }
  }
});
