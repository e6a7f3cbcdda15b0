import { eq } from 'drizzle-orm';
import { formDrafts } from './draft-tables';
import type { Database, Store } from './store';
import { upsert } from './upsert';

export type DraftKey = Pick<typeof formDrafts.$inferSelect, 'id' | 'kind'>;

export async function readFormDraft<Form>(db: Database, id: string): Promise<Form | null> {
  const [draft] = await db.select().from(formDrafts).where(eq(formDrafts.id, id));
  // An id is only ever used by one form.
  return (draft?.form ?? null) as Form | null;
}

/** Null deletes it. */
export function writeFormDraft(store: Store, key: DraftKey, form: unknown): Promise<void> {
  const draft = { ...key, editedAt: store.now(), form };
  return store.write((db) =>
    form === null ? deleteFormDraft(db, key.id) : upsert(db, formDrafts, [draft]),
  );
}

export async function deleteFormDraft(db: Database, id: string): Promise<void> {
  await db.delete(formDrafts).where(eq(formDrafts.id, id));
}
