import type { z } from 'zod';
import { name, syncedRow } from './fields';

export const schoolSchema = syncedRow.extend({
  name,
  board: name,
  country: name,
});

export type School = z.infer<typeof schoolSchema>;
