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
  /** How many questions came before these, in the sessions that this one continues. */
  askedBefore: number;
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

/** The open question's number, and how many there are. */
export function progressOf({ session, upcoming, askedBefore }: LivePlan): {
  number: number;
  total: number;
} {
  const number = askedBefore + session.questions.length;
  return { number, total: number + upcoming.length };
}

/** An open question that nobody has answered does not count as asked. */
export function withoutUnansweredLast(plan: LivePlan, answers: readonly LiveAnswer[]): LivePlan {
  const last = plan.session.questions.at(-1);
  if (!last || isAnswered(last, answers)) return plan;
  return { ...plan, session: { ...plan.session, questions: plan.session.questions.slice(0, -1) } };
}

/** The questions to offer after an interruption. In an exam, the open one must not cost marks. */
export function questionsLeft(
  { session, upcoming }: LivePlan,
  answers: readonly LiveAnswer[],
): AskedQuestion[] {
  const open = session.questions.slice(-1);
  return [
    ...open.filter((question) => session.exam !== null || !isAnswered(question, answers)),
    ...upcoming,
  ];
}

function isAnswered({ id }: AskedQuestion, answers: readonly LiveAnswer[]): boolean {
  return answers.some(({ questionId }) => questionId === id);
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
