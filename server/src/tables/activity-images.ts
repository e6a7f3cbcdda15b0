import { type ActivityImage, BUILT_IN_IMAGES } from '@clicker/core/rows/activity-image';
import { eq } from 'drizzle-orm';
import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { syncedColumns } from '../sync/synced-table';
import { checkTeachersOwnId, type TableRules } from '../sync/table-rules';

export const activityImages = pgTable(
  'activity_images',
  { ...syncedColumns, builtIn: text({ enum: BUILT_IN_IMAGES }).notNull(), pictureId: uuid() },
  (table) => [index().on(table.scopeId, table.version)],
);

/** Teachers read and write the one that has their own id. */
export const activityImageRules: TableRules<ActivityImage> = {
  table: activityImages,
  readBy: { teacher: ({ id }) => eq(activityImages.id, id) },
  writeCheck: checkTeachersOwnId,
};
