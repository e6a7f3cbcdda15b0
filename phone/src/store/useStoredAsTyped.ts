import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { useAccountStore } from './hooks';
import type { Store } from './store';

const TYPING_PAUSE_MS = 300;

interface Storing {
  /** Stores what is still unstored. Call it before saving, so that no draft is written after. */
  flush: () => void;
  /** Storage refused it, so leaving now would lose the typing. */
  failed: boolean;
}

/** Writes a changed form at each pause in typing, on leaving the app, and on leaving the screen. */
export function useStoredAsTyped<Form>(
  form: Form,
  write: (store: Store, form: Form) => Promise<void>,
): Storing {
  const store = useAccountStore();
  const queries = useQueryClient();
  const stored = useRef(form);
  const [failed, setFailed] = useState(false);

  function flush(): void {
    if (form === stored.current && !failed) return;
    stored.current = form;
    write(store, form).then(
      () => setFailed(false),
      () => setFailed(true),
    );
  }
  const flushLatest = useEffectEvent(flush);

  useEffect(() => {
    const timer = setTimeout(() => flushLatest(), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [form]);

  useEffect(() => {
    const appState = AppState.addEventListener('change', () => flushLatest());
    return () => {
      appState.remove();
      flushLatest();
      // Other screens list drafts, but need not read them again at every keystroke.
      void queries.invalidateQueries();
    };
  }, [queries]);

  return { flush, failed };
}
