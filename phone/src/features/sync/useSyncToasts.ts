import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../device/useDevice';
import type { Syncer } from '../../sync/syncer';

/** Says when the last waiting answers have gone up, and when the server refuses something. */
export function useSyncToasts(syncer: Syncer): void {
  const { t } = useTranslation();
  const { toasts } = useDevice();

  useEffect(
    () =>
      syncer.status.subscribe((status, before) => {
        if (status.refusedRows > before.refusedRows) {
          toasts.error(t('sync.refusedRows', { count: status.refusedRows }));
        } else if (before.waitingAnswers > 0 && status.waitingAnswers === 0) {
          toasts.done(t('sync.uploaded'));
        }
      }),
    [syncer, toasts, t],
  );
}
