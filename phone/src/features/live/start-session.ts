import type { Pairing } from '@clicker/core/clickers/pairing';
import { openNextQuestion } from '@clicker/core/live/plan';
import type { Classroom } from '@clicker/core/live/state';
import { secondsPerQuestion } from '@clicker/core/results/exam';
import { shortened } from '@clicker/core/rows/fields';
import { type AskedQuestion, askedQuestionSchema } from '@clicker/core/rows/question';
import { NO_DETAILS } from '@clicker/core/rows/question-details';
import type { Session } from '@clicker/core/rows/session';
import dayjs from 'dayjs';
import { and, desc, eq, isNull } from 'drizzle-orm';
import { firstRow } from '../../store/first-row';
import { lastCountdowns, livePlans, unfinishedQuizzes } from '../../store/live-tables';
import { sessions, sheets } from '../../store/result-tables';
import type { Database, Edit, Store } from '../../store/store';
import { upsert } from '../../store/upsert';
import { readClass } from '../classes/classes';
import { readKit } from '../clickers/kit';
import { type PairedPupil, readPairedPupils } from '../clickers/pairings';
import { readQuiz, type WholeQuiz } from '../library/quizzes';
import { readPupils } from '../roster/roster';
import { readUser } from '../settings/user';
import { saveInterruptedSession } from './end-session';

const DEFAULT_COUNTDOWN_SECONDS = 30;

export interface QuizChoices {
  countdownSeconds: number | null;
  absentIds: string[];
}

export interface QuizSetup extends QuizChoices {
  className: string;
  quiz: WholeQuiz;
  roster: PairedPupil[];
}

/** What the teacher sees before Start, with the choices filled in from the class's last session. */
export async function readQuizSetup(
  db: Database,
  classId: string,
  quizId: string,
  now: number,
): Promise<QuizSetup> {
  const quiz = await readQuiz(db, quizId);
  return {
    className: (await readClass(db, classId)).name,
    quiz,
    roster: await readPairedPupils(db, classId),
    countdownSeconds: quiz.exam
      ? secondsPerQuestion(quiz.exam, quiz.questionIds.length)
      : await readLastCountdown(db, classId),
    absentIds: await readAbsentToday(db, classId, now),
  };
}

export function startQuiz(
  store: Store,
  start: QuizChoices & { classId: string; quizId: string },
): Promise<void> {
  return store.edit(async (edit) => {
    const quiz = await readQuiz(edit.db, start.quizId);
    const questions = quiz.questions.map((question) => askedQuestionSchema.parse(question));
    const countdown = { id: start.classId, seconds: start.countdownSeconds };
    if (!quiz.exam) await upsert(edit.db, lastCountdowns, [countdown]);
    await goLive(store, edit, {
      ...(await freshStart(store, edit.db)),
      ...start,
      title: quiz.title,
      exam: quiz.exam,
      questions,
    });
    // Starting afresh gives up the rest of an earlier attempt.
    const { classId, quizId } = unfinishedQuizzes;
    await edit.db
      .delete(unfinishedQuizzes)
      .where(and(eq(classId, start.classId), eq(quizId, start.quizId)));
  });
}

export function startPoll(
  store: Store,
  { classId, stem, options }: { classId: string; stem: string; options: string[] },
): Promise<void> {
  return store.edit(async (edit) => {
    await goLive(store, edit, {
      ...(await freshStart(store, edit.db)),
      classId,
      quizId: null,
      title: shortened(stem),
      exam: null,
      questions: [{ id: store.newId(), stem, options, correctIndex: null, ...NO_DETAILS }],
      countdownSeconds: null,
      absentIds: await readAbsentToday(edit.db, classId, store.now()),
    });
  });
}

/** Asks the questions that an earlier session did not reach. */
export function continueQuiz(store: Store, unfinishedId: string): Promise<void> {
  return store.edit(async (edit) => {
    const { db } = edit;
    const rest = firstRow(
      await db.delete(unfinishedQuizzes).where(eq(unfinishedQuizzes.id, unfinishedId)).returning(),
    );
    const isSameDay = dayjs(rest.interruptedAt).isSame(store.now(), 'day');
    const absentToday = isSameDay ? [] : await readAbsentToday(db, rest.classId, store.now());
    await goLive(store, edit, {
      ...rest,
      // Until they press, those who missed the first part are absent, and not present with no marks.
      absentIds: [...new Set([...rest.absentIds, ...absentToday])],
      spares: isSameDay ? rest.spares : [],
    });
  });
}

export async function readClassroom(db: Database): Promise<Classroom> {
  const { plan } = firstRow(await db.select().from(livePlans));
  const pupils = await readPupils(db, plan.session.classId);
  const onPlan = new Set(plan.enrollmentIds);
  return { plan, kit: await readKit(db), roster: pupils.filter((pupil) => onPlan.has(pupil.id)) };
}

/** What a session takes over from the one that it continues. */
interface CarriedOver extends Pick<Session, 'firstSessionId' | 'secondResponse' | 'showIdk'> {
  askedBefore: number;
  spares: Pairing[];
}

interface Start
  extends QuizChoices, CarriedOver, Pick<Session, 'classId' | 'quizId' | 'title' | 'exam'> {
  questions: AskedQuestion[];
}

async function freshStart(store: Store, db: Database): Promise<CarriedOver> {
  const { secondResponse, showIdk } = await readUser(db, store.userId);
  return { firstSessionId: null, secondResponse, showIdk, askedBefore: 0, spares: [] };
}

async function goLive(store: Store, edit: Edit, start: Start): Promise<void> {
  await saveInterruptedSession(edit);

  const { classId, quizId, title, exam, firstSessionId, secondResponse, showIdk } = start;
  const roster = await readPupils(edit.db, classId);
  const plan = openNextQuestion({
    session: {
      id: store.newId(),
      teacherId: store.userId,
      classId,
      quizId,
      title,
      exam,
      firstSessionId,
      secondResponse,
      showIdk,
      questions: [],
      startedAt: store.now(),
    },
    upcoming: start.questions,
    askedBefore: start.askedBefore,
    countdownSeconds: start.countdownSeconds,
    enrollmentIds: roster.map((pupil) => pupil.id),
    absentIds: start.absentIds,
    spares: start.spares,
  });
  await edit.db.insert(livePlans).values({ plan });
}

async function readLastCountdown(db: Database, classId: string): Promise<number | null> {
  const [last] = await db.select().from(lastCountdowns).where(eq(lastCountdowns.id, classId));
  return last ? last.seconds : DEFAULT_COUNTDOWN_SECONDS;
}

export async function readAbsentToday(
  db: Database,
  classId: string,
  now: number,
): Promise<string[]> {
  const [latest] = await db
    .select({ id: sessions.id, startedAt: sessions.startedAt })
    .from(sessions)
    .where(and(eq(sessions.classId, classId), isNull(sessions.deletedAt)))
    .orderBy(desc(sessions.startedAt))
    .limit(1);
  if (!latest || !dayjs(latest.startedAt).isSame(now, 'day')) return [];

  const absent = await db
    .select({ enrollmentId: sheets.enrollmentId })
    .from(sheets)
    .where(and(eq(sheets.activityId, latest.id), eq(sheets.absent, true)));
  return absent.map((sheet) => sheet.enrollmentId);
}
