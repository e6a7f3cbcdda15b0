import { type RosterEntry, rosterEntrySchema } from '@clicker/core/rows/enrollment';
import { z } from 'zod';
import { typedNumber } from '../../ui/form/typed-number';

export interface PupilForm {
  rosterName: string;
  rollNumber: string;
}

export function pupilFormSchema(classmates: RosterEntry[]): z.ZodType<RosterEntry, PupilForm> {
  return rosterEntrySchema.extend({
    rollNumber: z
      .string()
      .trim()
      .transform((typed) => (typed === '' ? null : typedNumber(typed)))
      .pipe(rosterEntrySchema.shape.rollNumber)
      .refine((roll) => roll === null || classmates.every((other) => other.rollNumber !== roll), {
        params: { problem: 'rollNumberTaken' },
      }),
  });
}
