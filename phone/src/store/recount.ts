import { activityIdOf } from '@clicker/core/results/activity';
import {
  activityTallies,
  attemptTallies,
  practiceTallies,
} from '@clicker/core/results/activity-tallies';
import { correctedActivity } from '@clicker/core/results/corrections';
import { type Topic, topicsOf } from '@clicker/core/results/topics';
import { and, inArray, isNull } from 'drizzle-orm';
import { readActivities, readCorrections } from './activities';
import { attempts } from './homework-tables';
import { practiceSheets } from './practice-tables';
import { sessions } from './result-tables';
import type { Database } from './store';
import { changedActivities, classTallies, tallies, topicNames } from './tally-tables';
import { inPages, insertAll, upsert } from './upsert';

/** Bounds the sheets that are in memory at once. */
const ACTIVITIES_PER_PAGE = 25;

type TallyRow = typeof tallies.$inferSelect;

/** Counts each changed activity again, whole. No tally is ever raised or lowered. */
export async function recountChangedActivities(db: Database, userId: string): Promise<void> {
  const changedIds = (await db.select().from(changedActivities)).map(({ id }) => id);
  for (const page of inPages(changedIds, ACTIVITIES_PER_PAGE)) {
    const ids = await withFirstSessions(db, page);
    await db.delete(changedActivities).where(inArray(changedActivities.id, ids));
    await db.delete(tallies).where(inArray(tallies.activityId, ids));
    await insertAll(db, tallies, [
      ...(await countClassWork(db, ids)),
      ...(await copyClassTallies(db, ids)),
      ...(await countPractice(db, ids)),
      ...(await countAttempts(db, ids, userId)),
    ]);
  }
}

async function withFirstSessions(db: Database, ids: string[]): Promise<string[]> {
  const { id, firstSessionId } = sessions;
  const parts = await db.select({ id, firstSessionId }).from(sessions).where(inArray(id, ids));
  return [...ids, ...parts.map(activityIdOf)];
}

async function countClassWork(db: Database, ids: string[]): Promise<TallyRow[]> {
  const activities = await readActivities(db, ids);
  const corrections = await readCorrections(db, ids);
  await noteNames(
    db,
    activities.flatMap((activity) => [...topicsOf(activity).values()]),
  );

  return activities.flatMap((activity) => {
    const { id: activityId, kind, heldAt } = activity;
    const counted = activityTallies(correctedActivity(activity, corrections));
    return counted.map((tally) => ({ ...tally, activityId, kind, heldAt }));
  });
}

async function copyClassTallies(db: Database, ids: string[]): Promise<TallyRow[]> {
  const found = await db.select().from(classTallies).where(inArray(classTallies.id, ids));
  const undated = { localDate: null, firstAt: null, lastAt: null, marks: '' };
  const rows = found.flatMap(({ id: activityId, kind, heldAt, classId, topics }) =>
    topics.map((topic) => ({ ...topic, ...undated, activityId, kind, heldAt, pupilId: classId })),
  );
  await noteNames(
    db,
    rows.flatMap(({ topicId: id, name }) => (id && name ? { id, name } : [])),
  );
  return rows;
}

async function countPractice(db: Database, ids: string[]): Promise<TallyRow[]> {
  const found = await db
    .select()
    .from(practiceSheets)
    .where(and(inArray(practiceSheets.id, ids), isNull(practiceSheets.deletedAt)));
  return found.flatMap(({ id: activityId, kind, submittedAt: heldAt, studentId, answers }) =>
    practiceTallies(studentId, answers).map((tally) => ({ ...tally, activityId, kind, heldAt })),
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

function noteNames(db: Database, topics: Topic[]): Promise<void> {
  return upsert(db, topicNames, [...new Map(topics.map((topic) => [topic.id, topic])).values()]);
}
