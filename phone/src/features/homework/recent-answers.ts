import { activityIdOf } from '@clicker/core/results/activity';
import { correctedQuestions } from '@clicker/core/results/corrections';
import { markAnswer } from '@clicker/core/results/marking';
import type { AskedQuestion } from '@clicker/core/rows/question';
import type { Answer } from '@clicker/core/rows/sheet';
import { and, gte, inArray, isNull } from 'drizzle-orm';
import { readCorrections } from '../../store/activities';
import { assignmentItems, assignments } from '../../store/homework-tables';
import { sessions, sheets } from '../../store/result-tables';
import type { Database } from '../../store/store';

export interface RecentAnswer {
  enrollmentId: string;
  question: AskedQuestion;
  answer: Answer;
}

/** What these pupils have answered in sessions and assignments since a time, with the questions. */
export async function readRecentAnswers(
  db: Database,
  enrollmentIds: string[],
  since: number,
): Promise<RecentAnswer[]> {
  const isRecent = and(
    inArray(sheets.enrollmentId, enrollmentIds),
    gte(sheets.submittedAt, since),
    isNull(sheets.deletedAt),
  );
  const sheetIds = db.select({ id: sheets.id }).from(sheets).where(isRecent);
  const activityIds = db.select({ id: sheets.activityId }).from(sheets).where(isRecent);
  const held = await db.select().from(sessions).where(inArray(sessions.id, activityIds));
  const set = await db.select().from(assignments).where(inArray(assignments.id, activityIds));
  const items = await db
    .select()
    .from(assignmentItems)
    .where(inArray(assignmentItems.id, sheetIds));
  const corrections = await readCorrections(db, activityIds);
  const questionsById = new Map([
    ...held.map(
      (each) =>
        [each.id, correctedQuestions(activityIdOf(each), each.questions, corrections)] as const,
    ),
    ...set.map(
      ({ id, questions }) => [id, correctedQuestions(id, questions, corrections)] as const,
    ),
    ...items.map(
      ({ id, assignmentId, questions }) =>
        [id, correctedQuestions(assignmentId, questions, corrections)] as const,
    ),
  ]);

  const recent: RecentAnswer[] = [];
  for (const { id, activityId, enrollmentId, answers } of await db
    .select()
    .from(sheets)
    .where(isRecent)) {
    const given = new Map(answers.map((answer) => [answer.questionId, answer]));
    for (const question of questionsById.get(id) ?? questionsById.get(activityId) ?? []) {
      const answer = given.get(question.id);
      if (answer && answer.answeredAt >= since)
        recent.push({ enrollmentId, question, answer: markAnswer(answer, question) });
    }
  }
  return recent;
}
