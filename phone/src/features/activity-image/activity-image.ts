import type { ActivityImage } from '@clicker/core/rows/activity-image';
import { activityImages } from '../../store/classroom-tables';
import type { Database, Store } from '../../store/store';

export type ChosenImage = Pick<ActivityImage, 'builtIn' | 'pictureId'>;

export async function readActivityImage(db: Database): Promise<ChosenImage> {
  const [chosen] = await db.select().from(activityImages);
  return chosen ?? { builtIn: 'shapes', pictureId: null };
}

export function chooseActivityImage(store: Store, chosen: ChosenImage): Promise<void> {
  return store.edit(({ save }) =>
    save('activityImages', [{ ...chosen, id: store.userId, deletedAt: null }]),
  );
}
