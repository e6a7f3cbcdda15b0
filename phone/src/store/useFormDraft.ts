import { useQuery } from '@tanstack/react-query';
import { useId, useRef, useState } from 'react';
import { type DraftKey, readFormDraft, writeFormDraft } from './form-drafts';
import { useAccountStore } from './hooks';
import { useStoredAsTyped } from './useStoredAsTyped';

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
    queryFn: () => store.read((db) => readFormDraft<Form>(db, id)),
    staleTime: 'static',
  });

  useStoredAsTyped(typed, async () => {
    if (typed && !isDiscarded.current) await writeFormDraft(store, { id, kind }, typed.value);
  });

  return {
    value: typed ? typed.value : earlier,
    set: (value) => setTyped({ value }),
    discard() {
      isDiscarded.current = true;
      // On a full disk it stays, and is offered once more.
      writeFormDraft(store, { id, kind }, null).catch(() => undefined);
    },
  };
}
