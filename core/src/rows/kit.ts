import { z } from 'zod';
import { allDifferent, syncedRow } from './fields';

export const MAX_CLICKER_NUMBER = 999;

/** Six hexadecimal digits in upper case, as printed on the clicker. */
export const clickerId = z.string().regex(/^[0-9A-F]{6}$/);

const kitClickerSchema = z.object({
  number: z.int().min(1).max(MAX_CLICKER_NUMBER),
  clickerId,
});

export type KitClicker = z.infer<typeof kitClickerSchema>;

/** A teacher's numbered clickers. There is one kit to a teacher, and it has the teacher's id. */
export const kitSchema = syncedRow.extend({
  clickers: z
    .array(kitClickerSchema)
    .max(MAX_CLICKER_NUMBER)
    .refine((clickers) => allDifferent(clickers.map((clicker) => clicker.number)))
    .refine((clickers) => allDifferent(clickers.map((clicker) => clicker.clickerId))),
});

export type Kit = z.infer<typeof kitSchema>;
