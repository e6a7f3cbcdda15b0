import { addToKit, numberInKit } from '@clicker/core/clickers/kit';
import type { KitClicker } from '@clicker/core/rows/kit';
import { kits } from '../../store/school-tables';
import type { Database, Store } from '../../store/store';

/** A store holds no kit but its own teacher's. */
export async function readKit(db: Database): Promise<KitClicker[]> {
  const [kit] = await db.select().from(kits);
  return kit?.clickers ?? [];
}

export interface Numbering {
  clickerId: string;
  /** Null when the kit is full. */
  number: number | null;
  isNew: boolean;
}

export function numberClicker(
  store: Store,
  { clickerId, firstNumber }: { clickerId: string; firstNumber: number },
): Promise<Numbering> {
  return store.edit(async ({ db, save }) => {
    const before = await readKit(db);
    const clickers = addToKit(before, clickerId, firstNumber);
    const isNew = clickers.length > before.length;
    if (isNew) await save('kits', [{ id: store.userId, clickers, deletedAt: null }]);
    return { clickerId, number: numberInKit(clickers, clickerId), isNew };
  });
}

export function removeFromKit(store: Store, clickerId: string): Promise<void> {
  return store.edit(async ({ db, save }) => {
    const clickers = (await readKit(db)).filter((clicker) => clicker.clickerId !== clickerId);
    await save('kits', [{ id: store.userId, clickers, deletedAt: null }]);
  });
}
