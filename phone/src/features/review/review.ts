import type { Activity } from '@clicker/core/results/activity';
import { correctedActivity } from '@clicker/core/results/corrections';
import { type Correction, correctionId } from '@clicker/core/rows/correction';
import type { Enrollment } from '@clicker/core/rows/enrollment';
import type { AskedQuestion, Question } from '@clicker/core/rows/question';
import type { Unstamped } from '@clicker/core/rows/tables';
import { and, eq, isNull } from 'drizzle-orm';
import { readActivities, readCorrections } from '../../store/activities';
import { firstRow } from '../../store/first-row';
import { questions } from '../../store/library-tables';
import { enrollments } from '../../store/school-tables';
import type { Database, Store } from '../../store/store';

export interface Review {
  /** With its corrections made. */
  activity: Activity;
  asAsked: Activity;
  corrections: Correction[];
  /** Everyone who has been in the class, by id. */
  pupils: Map<string, Enrollment>;
}

export async function readReview(db: Database, activityId: string): Promise<Review> {
  const asAsked = firstRow(await readActivities(db, [activityId]));
  const corrections = await readCorrections(db, [activityId]);
  const entries = await db
    .select()
    .from(enrollments)
    .where(eq(enrollments.classId, asAsked.classId));
  return {
    activity: correctedActivity(asAsked, corrections),
    asAsked,
    corrections,
    pupils: new Map(entries.map((entry) => [entry.id, entry])),
  };
}

/** Giving a question the key that it was asked with undoes its correction. Null drops it. */
export function correctionOf(
  { id: activityId, classId }: Activity,
  asked: AskedQuestion,
  correctIndex: number | null,
  now: number,
): Unstamped<Correction> {
  return {
    id: correctionId(activityId, asked.id),
    classId,
    activityId,
    questionId: asked.id,
    correctIndex,
    deletedAt: correctIndex === asked.correctIndex ? now : null,
  };
}

/** The teacher's own question, if it still says what was asked. */
export async function readOriginal(db: Database, asked: AskedQuestion): Promise<Question | null> {
  const [own] = await db
    .select()
    .from(questions)
    .where(and(eq(questions.id, asked.id), isNull(questions.deletedAt)));
  const textOf = ({ stem, options }: AskedQuestion): string => JSON.stringify([stem, options]);
  return own && textOf(own) === textOf(asked) ? own : null;
}

/** `original` is the question in the library, if that is to get the new key too. */
export function saveCorrection(
  store: Store,
  correction: Unstamped<Correction>,
  original: Question | null = null,
): Promise<void> {
  const { correctIndex } = correction;
  return store.edit(async ({ save }) => {
    await save('corrections', [correction]);
    if (!original || correctIndex === null) return;
    // As in the editor, the bank's solution goes with its key, and the teacher's own words stay.
    const solution = original.bankId === null ? original.solution : [];
    await save('questions', [{ ...original, correctIndex, solution, mistakes: [], bankId: null }]);
  });
}
