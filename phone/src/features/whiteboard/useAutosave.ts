import { Mutex } from 'async-mutex';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../device/useDevice';
import { useOnLeavingApp } from '../../device/useOnLeavingApp';
import { useAccountStore } from '../../store/hooks';
import type { Store } from '../../store/store';
import type { Board } from './board';
import { saveBoard } from './notes';

/** Each save also starts a sync, which is too much for every stroke of a word. */
const SAVE_WITHIN_MS = 1000;

interface Autosave {
  /** Storage refused the last save. The next one catches up. */
  isUnsaved: boolean;
  /** Resolves to whether everything is stored. */
  saveNow: () => Promise<boolean>;
}

export function useAutosave(board: Board, noteId: string): Autosave {
  const { t } = useTranslation();
  const { toasts } = useDevice();
  const store = useAccountStore();
  const [isUnsaved, setUnsaved] = useState(false);
  const [saveNow] = useState(() =>
    saverOf(
      store,
      board,
      { noteId, title: t('whiteboard.untitled', { at: store.now() }) },
      setUnsaved,
    ),
  );

  useOnLeavingApp(() => void saveNow());

  const saveOnLeaving = useEffectEvent(async () => {
    if (!(await saveNow())) toasts.error(t('errors.cannotSave'));
  });

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    function save(): void {
      timer = undefined;
      void saveNow();
    }
    const unsubscribe = board.state.subscribe(({ history }, before) => {
      if (history !== before.history) timer ??= setTimeout(save, SAVE_WITHIN_MS);
    });
    return () => {
      unsubscribe();
      clearTimeout(timer);
      void saveOnLeaving();
    };
  }, [board, saveNow]);

  return { isUnsaved, saveNow };
}

function saverOf(
  store: Store,
  board: Board,
  note: { noteId: string; title: string },
  setUnsaved: (isUnsaved: boolean) => void,
): () => Promise<boolean> {
  const saving = new Mutex();
  let stored = board.state.getState().history.present;

  return () =>
    saving.runExclusive(async () => {
      const { present } = board.state.getState().history;
      try {
        if (present !== stored) await saveBoard(store, { ...note, stored, items: present });
        stored = present;
      } catch {
        // The board says so, and keeps what was drawn.
      }
      setUnsaved(stored !== present);
      return stored === present;
    });
}
