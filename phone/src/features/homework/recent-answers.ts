import type { AskedQuestion } from '@clicker/core/rows/question';
import type { Answer } from '@clicker/core/rows/sheet';
import { and, gte, inArray, isNull } from 'drizzle-orm';
import { assignmentItems, assignments } from '../../store/homework-tables';
import type { Database } from '../../store/store';
import { sessions, sheets } from '../../store/tables';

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
  const papers = [
    ...(await db.select().from(sessions).where(inArray(sessions.id, activityIds))),
    ...(await db.select().from(assignments).where(inArray(assignments.id, activityIds))),
    ...(await db.select().from(assignmentItems).where(inArray(assignmentItems.id, sheetIds))),
  ];
  const questionsByPaper = new Map(
    papers.map(({ id, questions }) => [id, new Map(questions.map((each) => [each.id, each]))]),
  );

  const recent: RecentAnswer[] = [];
  for (const sheet of await db.select().from(sheets).where(isRecent)) {
    const { id, activityId, enrollmentId, answers } = sheet;
    const questions = questionsByPaper.get(id) ?? questionsByPaper.get(activityId);
    for (const answer of answers) {
      const question = questions?.get(answer.questionId);
      if (question && answer.answeredAt >= since) recent.push({ enrollmentId, question, answer });
    }
  }
  return recent;
}
