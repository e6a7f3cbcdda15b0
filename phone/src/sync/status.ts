import { count, isNotNull, isNull, sum } from 'drizzle-orm';
import { ApiError } from '../api/api-error';
import type { Database } from '../store/store';
import { pendingSync, syncState } from '../store/sync-tables';
import { countWaitingPictures } from './pictures/queue';

/** `failed` is a fault on the server, or on the phone, such as a full disk. */
export type SyncPhase = 'idle' | 'syncing' | 'offline' | 'failed' | 'signInNeeded' | 'updateNeeded';

export interface SyncStatus {
  phase: SyncPhase;
  /** Rows and pictures still to upload. Refused rows are counted apart. */
  waitingRows: number;
  waitingAnswers: number;
  refusedRows: number;
  /** By this phone's clock. */
  lastSyncedAt: number | null;
}

export const INITIAL_STATUS: SyncStatus = {
  phase: 'syncing',
  waitingRows: 0,
  waitingAnswers: 0,
  refusedRows: 0,
  lastSyncedAt: null,
};

export async function readStoredStatus(db: Database): Promise<Omit<SyncStatus, 'phase'>> {
  const [waiting] = await db
    .select({ rows: count(), answers: sum(pendingSync.answerCount).mapWith(Number) })
    .from(pendingSync)
    .where(isNull(pendingSync.refusal));
  const [refused] = await db
    .select({ rows: count() })
    .from(pendingSync)
    .where(isNotNull(pendingSync.refusal));
  const [state] = await db.select().from(syncState);

  return {
    waitingRows: (waiting?.rows ?? 0) + (await countWaitingPictures(db)),
    waitingAnswers: waiting?.answers ?? 0,
    refusedRows: refused?.rows ?? 0,
    lastSyncedAt: state?.lastSyncedAt ?? null,
  };
}

export function phaseAfter(error: unknown): SyncPhase {
  if (!(error instanceof ApiError)) return 'failed';
  switch (error.problem) {
    case 'offline':
    case 'timeout':
      return 'offline';
    case 'signInNeeded':
    case 'updateNeeded':
      return error.problem;
    default:
      return 'failed';
  }
}
