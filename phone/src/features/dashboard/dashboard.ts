import { weakestFirst } from '@clicker/core/insights/next-steps';
import { and, eq } from 'drizzle-orm';
import type { Database } from '../../store/store';
import { summedTally, syncTimes, tallies } from '../../store/tally-tables';
import type { ListedClass } from '../classes/classes';
import {
  type Counts,
  countsSumOf,
  type Figures,
  isCounted,
  readFigures,
} from '../insights/figures';
import type { Period } from '../insights/period';
import { readSchool } from '../school/staff';

/** Null leaves nothing out. */
export interface Filter {
  period: Period;
  grade: number | null;
  subjectKey: string | null;
  teacherId: string | null;
  classId: string | null;
}

export const NO_FILTER: Filter = {
  period: null,
  grade: null,
  subjectKey: null,
  teacherId: null,
  classId: null,
};

export interface SchoolClass extends ListedClass {
  /** Teachers type their subjects, so "Maths" and "maths" have to be one. */
  subjectKey: string;
  /** Null while the class has no teacher. */
  teacherName: string | null;
  syncedAt: number | null;
}

export interface ClassCounts extends SchoolClass {
  counts: Counts;
}

export interface Dashboard extends Figures {
  allClasses: SchoolClass[];
  /** Those that pass the filter. An archived one is left out unless it has work in the period. */
  classes: ClassCounts[];
}

export async function readDashboard(db: Database, filter: Filter): Promise<Dashboard> {
  const allClasses = await readSchoolClasses(db);
  const shown = allClasses.filter((each) => passes(each, filter));
  const figures = await readFigures(
    db,
    shown.map(({ id }) => id),
    filter.period,
  );
  const classes = shown.map((each) => ({
    ...each,
    counts: figures.counts.get(each.id) ?? countsSumOf([]),
  }));
  const isOfNote = (each: ClassCounts): boolean =>
    each.archivedAt === null || each.counts.asked > 0 || each.id === filter.classId;
  return { ...figures, allClasses, classes: classes.filter(isOfNote) };
}

async function readSchoolClasses(db: Database): Promise<SchoolClass[]> {
  const { staff, classes } = await readSchool(db);
  const times = await db.select().from(syncTimes);
  return classes.map((listed) => ({
    ...listed,
    subjectKey: listed.subject.toLowerCase(),
    teacherName:
      staff.find(({ id, role }) => id === listed.teacherId && role === 'teacher')?.name ?? null,
    syncedAt: times.find(({ id }) => id === listed.teacherId)?.syncedAt ?? null,
  }));
}

function passes({ id, grade, subjectKey, teacherId }: SchoolClass, filter: Filter): boolean {
  return (
    (filter.classId ?? id) === id &&
    (filter.grade ?? grade) === grade &&
    (filter.subjectKey ?? subjectKey) === subjectKey &&
    (filter.teacherId ?? teacherId) === teacherId
  );
}

/** Of these classes, the one that has done worst on a topic. */
export async function readWeakestClassId(
  db: Database,
  classIds: string[],
  topicId: string,
  period: Period,
): Promise<string | undefined> {
  const results = await db
    .select({ ...summedTally, classId: tallies.pupilId })
    .from(tallies)
    .where(and(isCounted(classIds, period), eq(tallies.topicId, topicId)))
    .groupBy(tallies.pupilId);
  return weakestFirst(results)[0]?.classId;
}
