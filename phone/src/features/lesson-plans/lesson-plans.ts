import type { LessonPlan, PlanContent } from '@clicker/core/rows/lesson-plan';
import { eq, isNull } from 'drizzle-orm';
import { lessonPlans } from '../../store/ai-tables';
import { firstRow } from '../../store/first-row';
import { deleteFormDraft } from '../../store/form-drafts';
import type { Database, Store } from '../../store/store';

export type ListedPlan = Pick<LessonPlan, 'id' | 'topic' | 'grade' | 'language'>;

export function readPlans(db: Database): Promise<ListedPlan[]> {
  const { id, topic, grade, language, deletedAt } = lessonPlans;
  return db
    .select({ id, topic, grade, language })
    .from(lessonPlans)
    .where(isNull(deletedAt))
    .orderBy(grade, topic);
}

export async function readPlan(db: Database, planId: string): Promise<LessonPlan> {
  return firstRow(await db.select().from(lessonPlans).where(eq(lessonPlans.id, planId)));
}

/** Returns its id. */
export async function savePlan(store: Store, plan: PlanContent & { id: string }): Promise<string> {
  const { id, topic, grade, language, body } = plan;
  const row = { id, topic, grade, language, body, ownerId: store.userId, deletedAt: null };
  await store.edit(({ save }) => save('lessonPlans', [row]));
  return id;
}

export function deletePlan(store: Store, planId: string): Promise<void> {
  return store.edit(async ({ db, save }) => {
    await save('lessonPlans', [{ ...(await readPlan(db, planId)), deletedAt: store.now() }]);
    await deleteFormDraft(db, planId);
  });
}
