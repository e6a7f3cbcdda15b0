import { useQuery } from '@tanstack/react-query';
import { eq } from 'drizzle-orm';
import { useId, useRef, useState } from 'react';
import { formDrafts } from './draft-tables';
import { useAccountStore } from './hooks';
import type { Database, Store } from './store';
import { upsert } from './upsert';
import { useStoredAsTyped } from './useStoredAsTyped';

type DraftKey = Pick<typeof formDrafts.$inferSelect, 'id' | 'kind'>;

export interface FormDraft<Form> {
  /** Null while nothing has been typed. */
  value: Form | null;
  set: (value: Form | null) => void;
  /** For when the screen closes, and what was typed has been saved or given up. */
  discard: () => void;
}

/** A form's state, which is there again when the form next opens after a kill or a fault. */
export function useFormDraft<Form>(kind: DraftKey['kind'], id: string = kind): FormDraft<Form> {
  const store = useAccountStore();
  const [typed, setTyped] = useState<{ value: Form | null }>();
  const isDiscarded = useRef(false);
  const { data: earlier = null } = useQuery({
    queryKey: [useId()],
    queryFn: () => store.read((db) => readDraft<Form>(db, id)),
    staleTime: 'static',
  });

  useStoredAsTyped(typed, async () => {
    if (typed && !isDiscarded.current) await writeDraft(store, { id, kind }, typed.value);
  });

  return {
    value: typed ? typed.value : earlier,
    set: (value) => setTyped({ value }),
    discard() {
      isDiscarded.current = true;
      // On a full disk it stays, and is offered once more.
      writeDraft(store, { id, kind }, null).catch(() => undefined);
    },
  };
}

async function readDraft<Form>(db: Database, id: string): Promise<Form | null> {
  const [draft] = await db.select().from(formDrafts).where(eq(formDrafts.id, id));
  // An id is only ever used by one form.
  return (draft?.form ?? null) as Form | null;
}

function writeDraft(store: Store, key: DraftKey, form: unknown): Promise<void> {
  const draft = { ...key, editedAt: store.now(), form };
  return store.write(async (db) => {
    if (form === null) await db.delete(formDrafts).where(eq(formDrafts.id, key.id));
    else await upsert(db, formDrafts, [draft]);
  });
}
