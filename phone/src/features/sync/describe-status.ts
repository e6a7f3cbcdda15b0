import type { TFunction } from 'i18next';
import type { SyncPhase, SyncStatus } from '../../sync/status';
import { CloudAlert, CloudCheck, CloudOff, type IconShape, RefreshCw } from '../../ui/icons';

const ICONS: Record<SyncPhase, IconShape> = {
  idle: CloudCheck,
  syncing: RefreshCw,
  offline: CloudOff,
  failed: CloudAlert,
  signInNeeded: CloudAlert,
  updateNeeded: CloudAlert,
};

interface Description {
  icon: IconShape;
  text: string;
  /** Whether the user has to do something. Being offline is normal, so that does not count. */
  urgent: boolean;
}

/** The one thing most worth knowing about sync. */
export function describeStatus(status: SyncStatus, t: TFunction): Description {
  const { phase, refusedRows, waitingAnswers, waitingRows } = status;
  const calm = { icon: ICONS[phase], text: t(`sync.phases.${phase}`), urgent: false };

  if (phase === 'signInNeeded' || phase === 'updateNeeded') return { ...calm, urgent: true };
  if (refusedRows > 0) {
    return { icon: CloudAlert, text: t('sync.refusedRows', { count: refusedRows }), urgent: true };
  }
  if (waitingAnswers > 0)
    return { ...calm, text: t('sync.waitingAnswers', { count: waitingAnswers }) };
  if (waitingRows > 0) return { ...calm, text: t('sync.waitingRows', { count: waitingRows }) };
  return calm;
}
