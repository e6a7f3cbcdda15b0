import type { Pairing } from '../clickers/pairing';
import { markAnswers, type UnmarkedAnswer } from '../results/marking';
import type { AskedQuestion } from '../rows/question';
import type { Session } from '../rows/session';
import { classSheetId, type Sheet } from '../rows/sheet';
import type { Unstamped } from '../rows/tables';

/** A session that is live. With its answers, it is all that is needed to end the session. */
export interface LivePlan {
  /** Its questions are the ones opened so far. */
  session: Omit<Unstamped<Session>, 'deletedAt' | 'endedAt'>;
  upcoming: AskedQuestion[];
  countdownSeconds: number | null;
  enrollmentIds: string[];
  absentIds: string[];
  spares: Pairing[];
}

export interface LiveAnswer extends UnmarkedAnswer {
  enrollmentId: string;
}

export function openNextQuestion(plan: LivePlan): LivePlan {
  const questions = [...plan.session.questions, ...plan.upcoming.slice(0, 1)];
  return { ...plan, session: { ...plan.session, questions }, upcoming: plan.upcoming.slice(1) };
}

/** When the app was killed before anyone answered the open question, that question is still to ask. */
export function withoutUnansweredLast(plan: LivePlan, answers: readonly LiveAnswer[]): LivePlan {
  const last = plan.session.questions.at(-1);
  if (!last || answers.some((answer) => answer.questionId === last.id)) return plan;
  return {
    ...plan,
    session: { ...plan.session, questions: plan.session.questions.slice(0, -1) },
    upcoming: [last, ...plan.upcoming],
  };
}

export function sessionOf(plan: LivePlan, endedAt: number): Unstamped<Session> {
  return { ...plan.session, endedAt, deletedAt: null };
}

/** One sheet for each pupil on the roster, absent or not. */
export function sheetsOf(
  plan: LivePlan,
  answers: readonly LiveAnswer[],
  endedAt: number,
): Unstamped<Sheet>[] {
  const { id: activityId, classId, questions } = plan.session;
  const absentIds = new Set(plan.absentIds);
  const answersByPupil = new Map<string, UnmarkedAnswer[]>(
    plan.enrollmentIds.map((id) => [id, []]),
  );
  for (const { enrollmentId, ...answer } of answers) answersByPupil.get(enrollmentId)?.push(answer);

  return Array.from(answersByPupil, ([enrollmentId, own]) => ({
    id: classSheetId(activityId, enrollmentId),
    activityId,
    classId,
    enrollmentId,
    absent: absentIds.has(enrollmentId) && own.length === 0,
    answers: markAnswers(own, questions),
    submittedAt: endedAt,
    deletedAt: null,
  }));
}
