import { z } from 'zod';
import { grade, name, text } from '../rows/fields';

/** Whom a request's answer is for. */
export const audienceSchema = z.object({
  grade,
  board: name.nullable(),
  language: z.string().regex(/^[a-z]{2,3}(-[A-Za-z\d]{2,8}){0,3}$/),
});

export type Audience = z.infer<typeof audienceSchema>;

export const topic = text(200);

/** With one backslash too few, JSON reads the start of `\frac` or `\times` as one of these. */
const BROKEN_COMMAND = /[\b\f\r\t]/;

export function modelText(maxLength: number): z.ZodString {
  return text(maxLength).refine((written) => !BROKEN_COMMAND.test(written));
}
