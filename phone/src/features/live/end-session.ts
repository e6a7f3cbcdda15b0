import {
  type LiveAnswer,
  type LivePlan,
  progressOf,
  questionsLeft,
  sessionOf,
  sheetsOf,
  withoutUnansweredLast,
} from '@clicker/core/live/plan';
import { liveAnswers, livePlans, unfinishedQuizzes } from '../../store/live-tables';
import type { Database, Edit } from '../../store/store';

/** Turns the live session into a session and its sheets, queued for upload. */
export async function saveEndedSession(edit: Edit, endedAt: number): Promise<void> {
  const live = await takeLiveSession(edit.db);
  if (!live) return;

  const { plan, answers } = live;
  const { exam, questions, firstSessionId } = plan.session;
  const hasEarlierQuestions = questions.length > 1 || firstSessionId !== null;
  // In an exam, only Next closes a question. The one that it opens must not cost marks on End.
  const asked = exam && hasEarlierQuestions ? withoutUnansweredLast(plan, answers) : plan;
  if (asked.session.questions.length > 0) await saveSession(edit, asked, answers, endedAt);
}

/** Ends a session that was live when the app was killed, and keeps its other questions on offer. */
export async function saveInterruptedSession(edit: Edit): Promise<void> {
  const live = await takeLiveSession(edit.db);
  if (!live) return;

  const plan = withoutUnansweredLast(live.plan, live.answers);
  const { id, classId, quizId, title, exam, secondResponse, showIdk, startedAt } = plan.session;
  const interruptedAt = live.answers.reduce(
    (last, { answeredAt }) => Math.max(last, answeredAt),
    startedAt,
  );
  const askedAnything = plan.session.questions.length > 0;
  if (askedAnything) await saveSession(edit, plan, live.answers, interruptedAt);

  const questions = questionsLeft(live.plan, live.answers);
  if (quizId === null || questions.length === 0) return;
  await edit.db.insert(unfinishedQuizzes).values({
    id,
    classId,
    quizId,
    title,
    firstSessionId: plan.session.firstSessionId ?? (askedAnything ? id : null),
    interruptedAt,
    exam,
    secondResponse,
    showIdk,
    countdownSeconds: plan.countdownSeconds,
    absentIds: plan.absentIds,
    spares: plan.spares,
    askedBefore: progressOf(live.plan).total - questions.length,
    questions,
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
