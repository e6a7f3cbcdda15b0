import type { AuthorizedApi } from '../api/authorized';
import type { Store } from '../store/store';
import type { BatchSize } from './batch-size';

/** What an upload or a download works with. */
export interface Transfer {
  store: Store;
  server: AuthorizedApi;
  size: BatchSize;
  writerId: string;
  /** Called after each committed step that changed rows or the queue. */
  onProgress: () => Promise<void>;
}
