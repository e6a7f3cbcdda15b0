import type { Enrollment } from '@clicker/core/rows/enrollment';
import { eq } from 'drizzle-orm';
import { classKits } from '../../store/classroom-tables';
import type { Database, Store } from '../../store/store';
import { upsert } from '../../store/upsert';
import { historyIdsOf, readTopicRecords } from '../progress/history';
import { readPupils } from '../roster/roster';

export type ClassKit = typeof classKits.$inferSelect;

/** A class as it is in the room. */
export interface Room {
  classId: string;
  absentIds: string[];
}

export interface RatedPupil extends Enrollment {
  /** The mean of their topics' mastery. */
  mastery: number | null;
}

export async function readClassKit(db: Database, classId: string): Promise<ClassKit> {
  const [kit] = await db.select().from(classKits).where(eq(classKits.id, classId));
  return kit ?? { id: classId, pickedIds: [], scores: [0, 0], record: null };
}

/** The change is worked out from what is stored, so that quick taps all count. */
export function changeClassKit(
  store: Store,
  { classId, change }: { classId: string; change: (kit: ClassKit) => Partial<ClassKit> },
): Promise<void> {
  return store.editLocally(async (db) => {
    const kit = await readClassKit(db, classId);
    await upsert(db, classKits, [{ ...kit, ...change(kit) }]);
  });
}

export async function readPresent(
  db: Database,
  { classId, absentIds }: Room,
): Promise<Enrollment[]> {
  return (await readPupils(db, classId)).filter(({ id }) => !absentIds.includes(id));
}

export async function readRatedPupils(db: Database, room: Room): Promise<RatedPupil[]> {
  const rated: RatedPupil[] = [];
  for (const pupil of await readPresent(db, room)) {
    const records = [...(await readTopicRecords(db, historyIdsOf(pupil))).values()];
    const total = records.reduce((sum, { accuracy }) => sum + accuracy, 0);
    rated.push({ ...pupil, mastery: records.length > 0 ? total / records.length : null });
  }
  return rated;
}
