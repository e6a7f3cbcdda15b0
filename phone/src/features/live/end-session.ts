import {
  type LiveAnswer,
  type LivePlan,
  progressOf,
  questionsLeft,
  sessionOf,
  sheetsOf,
  withoutUnansweredLast,
} from '@clicker/core/live/plan';
import type { AskedQuestion } from '@clicker/core/rows/question';
import { liveAnswers, livePlans, unfinishedQuizzes } from '../../store/live-tables';
import type { Database, Edit } from '../../store/store';

/** Turns the live session into a session and its sheets, queued for upload. */
export async function saveEndedSession(edit: Edit, endedAt: number): Promise<void> {
  const live = await takeLiveSession(edit.db);
  if (!live) return;

  const { plan, answers } = live;
  const { exam, questions, firstSessionId } = plan.session;
  const hasEarlierQuestions = questions.length > 1 || firstSessionId !== null;
  const isCutShort = exam !== null || plan.upcoming.length > 0;
  // A question that Next opened just before the bell must cost no marks, and is offered again.
  const asked = isCutShort && hasEarlierQuestions ? withoutUnansweredLast(plan, answers) : plan;
  if (asked.session.questions.length > 0) await saveSession(edit, asked, answers, endedAt);

  const isFalseStart = answers.length === 0 && firstSessionId === null;
  const left = [...questions.slice(asked.session.questions.length), ...plan.upcoming];
  if (!isFalseStart) await offerTheRest(edit.db, { plan, asked, left, stoppedAt: endedAt });
}

/** Ends a session that was live when the app was killed. */
export async function saveInterruptedSession(edit: Edit): Promise<void> {
  const live = await takeLiveSession(edit.db);
  if (!live) return;

  const { plan, answers } = live;
  const asked = withoutUnansweredLast(plan, answers);
  const stoppedAt = answers.reduce(
    (last, { answeredAt }) => Math.max(last, answeredAt),
    plan.session.startedAt,
  );
  if (asked.session.questions.length > 0) await saveSession(edit, asked, answers, stoppedAt);
  await offerTheRest(edit.db, { plan, asked, left: questionsLeft(plan, answers), stoppedAt });
}

interface Stopped {
  plan: LivePlan;
  /** The plan with only the questions that count as asked. */
  asked: LivePlan;
  left: AskedQuestion[];
  stoppedAt: number;
}

async function offerTheRest(
  db: Database,
  { plan, asked, left, stoppedAt }: Stopped,
): Promise<void> {
  const { id, classId, quizId, title, exam, secondResponse, showIdk, firstSessionId } =
    plan.session;
  if (quizId === null || left.length === 0) return;

  await db.insert(unfinishedQuizzes).values({
    id,
    classId,
    quizId,
    title,
    firstSessionId: firstSessionId ?? (asked.session.questions.length > 0 ? id : null),
    interruptedAt: stoppedAt,
    exam,
    secondResponse,
    showIdk,
    countdownSeconds: plan.countdownSeconds,
    absentIds: plan.absentIds,
    spares: plan.spares,
    askedBefore: progressOf(plan).total - left.length,
    questions: left,
  });
}

async function takeLiveSession(
  db: Database,
): Promise<{ plan: LivePlan; answers: LiveAnswer[] } | null> {
  const [live] = await db.delete(livePlans).returning();
  if (!live) return null;
  const rows = await db.delete(liveAnswers).returning();
  const answers = rows.flatMap(({ id, choice, ...answer }) =>
    choice === null ? [] : [{ ...answer, choice }],
  );
  return { plan: live.plan, answers };
}

async function saveSession(
  { save }: Edit,
  plan: LivePlan,
  answers: LiveAnswer[],
  endedAt: number,
): Promise<void> {
  await save('sessions', [sessionOf(plan, endedAt)]);
  await save('sheets', sheetsOf(plan, answers, endedAt));
}
