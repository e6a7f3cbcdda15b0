import { correctedQuestions, markerOf } from '@clicker/core/results/corrections';
import { countedSheets } from '@clicker/core/results/merged-sheets';
import { type SessionResults, sessionResults } from '@clicker/core/results/session-results';
import { inRollOrder } from '@clicker/core/roster/order';
import type { Enrollment } from '@clicker/core/rows/enrollment';
import type { Session } from '@clicker/core/rows/session';
import type { Sheet } from '@clicker/core/rows/sheet';
import { and, desc, eq, inArray, isNull, max, or } from 'drizzle-orm';
import { readCorrections } from '../../store/activities';
import { firstRow } from '../../store/first-row';
import { unfinishedQuizzes } from '../../store/live-tables';
import { sessions, sheets } from '../../store/result-tables';
import { enrollments } from '../../store/school-tables';
import type { Database, Store } from '../../store/store';
import { pendingSync } from '../../store/sync-tables';

export type ListedSession = Pick<Session, 'id' | 'quizId' | 'title' | 'startedAt'>;

/** Newest first. A session that continued another is listed as part of it. */
export function readSessions(db: Database, classId: string): Promise<ListedSession[]> {
  const { id, quizId, title, startedAt } = sessions;
  return db
    .select({ id, quizId, title, startedAt })
    .from(sessions)
    .where(
      and(
        eq(sessions.classId, classId),
        isNull(sessions.firstSessionId),
        isNull(sessions.deletedAt),
      ),
    )
    .orderBy(desc(startedAt));
}

/** Null if the class has not had the quiz, or if no class is given. */
export async function readLastAskedAt(
  db: Database,
  quizId: string,
  classId: string | undefined,
): Promise<number | null> {
  if (classId === undefined) return null;
  const [last] = await db
    .select({ at: max(sessions.startedAt) })
    .from(sessions)
    .where(
      and(eq(sessions.classId, classId), eq(sessions.quizId, quizId), isNull(sessions.deletedAt)),
    );
  return last?.at ?? null;
}

export interface Summary extends SessionResults {
  session: Session;
  /** Those who were in the class at the time, including any who have left it since. */
  roster: Enrollment[];
  /** False while the session or any of its sheets waits in the upload queue. */
  synced: boolean;
}

export async function readSummary(db: Database, sessionId: string): Promise<Summary> {
  const rows = await readSessionRows(db, sessionId);
  const rowIds = [...rows.parts, ...rows.sheets].map((row) => row.id);
  const waiting = await db
    .select({ id: pendingSync.id })
    .from(pendingSync)
    .where(
      and(
        inArray(pendingSync.tableName, ['sessions', 'sheets']),
        inArray(pendingSync.rowId, rowIds),
      ),
    )
    .limit(1);
  const session = firstRow(rows.parts);
  const everyone = await db
    .select()
    .from(enrollments)
    .where(eq(enrollments.classId, session.classId));
  const corrections = await readCorrections(db, [sessionId]);
  const parts = rows.parts.map((part) => ({
    ...part,
    questions: correctedQuestions(sessionId, part.questions, corrections),
  }));
  const mark = markerOf(parts.flatMap(({ questions }) => questions));
  const marked = countedSheets(rows.sheets, everyone).map((sheet) => ({
    ...sheet,
    answers: mark(sheet.answers),
  }));
  const results = sessionResults(parts, marked);
  return {
    ...results,
    session,
    roster: inRollOrder(everyone.filter(({ id }) => results.pupils.has(id))),
    synced: waiting.length === 0,
  };
}

export function deleteSession(store: Store, sessionId: string): Promise<void> {
  return store.edit(async ({ db, save }) => {
    const rows = await readSessionRows(db, sessionId);
    const deletedAt = store.now();
    await save(
      'sessions',
      rows.parts.map((part) => ({ ...part, deletedAt })),
    );
    await save(
      'sheets',
      rows.sheets.map((sheet) => ({ ...sheet, deletedAt })),
    );
    await db.delete(unfinishedQuizzes).where(eq(unfinishedQuizzes.firstSessionId, sessionId));
  });
}

async function readSessionRows(
  db: Database,
  sessionId: string,
): Promise<{ parts: Session[]; sheets: Sheet[] }> {
  const parts = await db
    .select()
    .from(sessions)
    .where(or(eq(sessions.id, sessionId), eq(sessions.firstSessionId, sessionId)))
    .orderBy(sessions.startedAt);
  const partIds = parts.map((part) => part.id);
  return {
    parts,
    sheets: await db.select().from(sheets).where(inArray(sheets.activityId, partIds)),
  };
}
