import type { AiRequest, AiResults, AiTask } from '@clicker/core/ai/tasks';
import { eq } from 'drizzle-orm';
import { aiJobs } from '../../store/ai-tables';
import type { Database, Store } from '../../store/store';

type Row = typeof aiJobs.$inferSelect;

export type Job<Task extends AiTask = AiTask> = Omit<Row, 'task' | 'input' | 'result'> &
  AiRequest<Task> & { result: AiResults[Task] | null };

export async function readJob<Task extends AiTask>(
  db: Database,
  slot: string,
): Promise<Job<Task> | null> {
  const [job] = await db.select().from(aiJobs).where(eq(aiJobs.slot, slot));
  // A slot is only ever used for one task.
  return (job ?? null) as Job<Task> | null;
}

export function isUnderWay(job: Job | null | undefined): boolean {
  return job?.result === null && job.problem === null;
}

/** Replaces the slot's job. */
export function startJob(
  store: Store,
  { names = [], ...request }: AiRequest & { slot: string; names?: string[] },
): Promise<void> {
  return store.editLocally(async (db) => {
    const [last] = await db.delete(aiJobs).where(eq(aiJobs.slot, request.slot)).returning();
    // It may have reached the server though no reply came back, and need not be paid for twice.
    const isResent =
      last && !last.isOnServer && JSON.stringify(last.input) === JSON.stringify(request.input);
    const id = isResent ? last.id : store.newId();
    await db
      .insert(aiJobs)
      .values({ ...request, id, names, createdAt: store.now(), isOnServer: false });
  });
}

export function updateJob(store: Store, id: string, changes: Partial<Row>): Promise<void> {
  return store.editLocally((db) => db.update(aiJobs).set(changes).where(eq(aiJobs.id, id)));
}

export function dropJob(store: Store, slot: string): Promise<void> {
  return store.editLocally((db) => deleteJob(db, slot));
}

export async function deleteJob(db: Database, slot: string): Promise<void> {
  await db.delete(aiJobs).where(eq(aiJobs.slot, slot));
}

/** Moves a slot's job to another, in place of the one that is there, if it has its result. */
export function moveFinishedJob(
  store: Store,
  { from, to }: { from: string; to: string },
): Promise<void> {
  return store.editLocally(async (db) => {
    const job = await readJob(db, from);
    if (!job?.result) return;
    await deleteJob(db, to);
    await db.update(aiJobs).set({ slot: to }).where(eq(aiJobs.slot, from));
  });
}
