import { groupedBy } from '@clicker/core/grouped';
import {
  assignmentTallies,
  attemptTallies,
  pupilTallies,
  sessionTallies,
} from '@clicker/core/results/activity-tallies';
import { countedSheets } from '@clicker/core/results/merged-sheets';
import type { Sheet } from '@clicker/core/rows/sheet';
import { and, inArray, isNotNull, isNull, or } from 'drizzle-orm';
import { assignmentItems, assignments, attempts } from './homework-tables';
import { practiceSheets } from './practice-tables';
import type { Database } from './store';
import { enrollments, sessions, sheets } from './tables';
import { changedActivities, tallies } from './tally-tables';
import { inPages, insertAll } from './upsert';

/** Bounds the sheets that are in memory at once. */
const ACTIVITIES_PER_PAGE = 25;

type TallyRow = typeof tallies.$inferSelect;

/** Counts each changed activity again, whole. No tally is ever raised or lowered. */
export async function recountChangedActivities(db: Database, userId: string): Promise<void> {
  const changed = await db.select().from(changedActivities);
  for (const page of inPages(changed, ACTIVITIES_PER_PAGE)) {
    const ids = await withFirstSessions(db, page.map(idOf));
    await db.delete(changedActivities).where(inArray(changedActivities.id, ids));
    await db.delete(tallies).where(inArray(tallies.activityId, ids));
    await insertAll(db, tallies, [
      ...(await countSessions(db, ids)),
      ...(await countAssignments(db, ids)),
      ...(await countPractice(db, ids)),
      ...(await countAttempts(db, ids, userId)),
    ]);
  }
}

async function withFirstSessions(db: Database, ids: string[]): Promise<string[]> {
  const { id, firstSessionId } = sessions;
  const parts = await db.select({ firstSessionId }).from(sessions).where(inArray(id, ids));
  return [...ids, ...parts.flatMap((part) => part.firstSessionId ?? [])];
}

async function countSessions(db: Database, ids: string[]): Promise<TallyRow[]> {
  const isPart = or(inArray(sessions.id, ids), inArray(sessions.firstSessionId, ids));
  const found = await db
    .select()
    .from(sessions)
    .where(and(isPart, isNull(sessions.deletedAt)))
    .orderBy(sessions.startedAt);
  const sheetsOf = await loadCountedSheets(db, found.map(idOf));

  const lessons = groupedBy(found, (part) => part.firstSessionId ?? part.id);
  return [...lessons].flatMap(([activityId, parts]) => {
    const heldAt = Math.min(...parts.map(({ startedAt }) => startedAt));
    const counted = sessionTallies(parts, parts.map(idOf).flatMap(sheetsOf));
    return counted.map((tally): TallyRow => ({ ...tally, activityId, kind: 'session', heldAt }));
  });
}

async function countAssignments(db: Database, ids: string[]): Promise<TallyRow[]> {
  const found = await db.select().from(assignments).where(inArray(assignments.id, ids));
  const sheetsOf = await loadCountedSheets(db, found.map(idOf));

  const rows: TallyRow[] = [];
  for (const assignment of found) {
    const { id: activityId, assignedAt: heldAt } = assignment;
    const handedIn = sheetsOf(activityId);
    const isAnswered = inArray(assignmentItems.id, handedIn.map(idOf));
    const items = await db.select().from(assignmentItems).where(isAnswered);
    for (const tally of assignmentTallies(assignment, items, handedIn)) {
      rows.push({ ...tally, activityId, kind: 'assignment', heldAt });
    }
  }
  return rows;
}

async function countPractice(db: Database, ids: string[]): Promise<TallyRow[]> {
  const found = await db
    .select()
    .from(practiceSheets)
    .where(and(inArray(practiceSheets.id, ids), isNull(practiceSheets.deletedAt)));
  return found.flatMap(({ id: activityId, kind, submittedAt: heldAt, studentId, answers }) =>
    pupilTallies(studentId, answers, []).map((tally) => ({ ...tally, activityId, kind, heldAt })),
  );
}

async function countAttempts(db: Database, ids: string[], studentId: string): Promise<TallyRow[]> {
  const found = await db.select().from(attempts).where(inArray(attempts.id, ids));
  return found.flatMap((attempt) => {
    const activity = {
      activityId: attempt.id,
      kind: 'attempt' as const,
      heldAt: attempt.startedAt,
    };
    return attemptTallies(studentId, attempt).map((tally) => ({ ...tally, ...activity }));
  });
}

async function loadCountedSheets(
  db: Database,
  activityIds: string[],
): Promise<(activityId: string) => Sheet[]> {
  if (activityIds.length === 0) return () => [];
  const found = await db
    .select()
    .from(sheets)
    .where(and(inArray(sheets.activityId, activityIds), isNull(sheets.deletedAt)));
  const merged = await db.select().from(enrollments).where(isNotNull(enrollments.mergedIntoId));

  const byActivity = groupedBy(countedSheets(found, merged), (sheet) => sheet.activityId);
  return (activityId) => byActivity.get(activityId) ?? [];
}

function idOf({ id }: { id: string }): string {
  return id;
}
