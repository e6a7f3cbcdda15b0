import type { Complaint } from '@clicker/core/rows/question-report';
import type { Store } from '../../store/store';

/** A report is a synced row, so it can be made offline. */
export function reportQuestion(
  store: Store,
  report: Complaint & { bankId: string },
): Promise<void> {
  return store.edit(({ save }) =>
    save('questionReports', [
      { ...report, id: store.newId(), reporterId: store.userId, deletedAt: null },
    ]),
  );
}
