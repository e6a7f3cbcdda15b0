import { firstRow } from '../../store/first-row';
import { projector } from '../../store/live-tables';
import type { Database, Store } from '../../store/store';

export async function readProjector(db: Database): Promise<{ isOn: boolean }> {
  return firstRow(await db.select().from(projector));
}

export function setProjector(store: Store, isOn: boolean): Promise<void> {
  return store.editLocally((db) => db.update(projector).set({ isOn }));
}
