import { z } from 'zod';
import { grade, name, text } from '../rows/fields';
import { splitFormulas } from '../text/formulas';

/** Whom a request's answer is for. */
export const audienceSchema = z.object({
  grade,
  board: name.nullable(),
  language: z.string().regex(/^[a-z]{2,3}(-[A-Za-z\d]{2,8}){0,3}$/),
});

export type Audience = z.infer<typeof audienceSchema>;

export const topic = text(200);

/** With one backslash too few, JSON reads the start of `\frac` or `\neq` as a control character. */
function hasBrokenCommand(written: string): boolean {
  const formulas = splitFormulas(written).filter(({ isFormula }) => isFormula);
  return /[\b\f\r\t]/.test(written) || formulas.some((formula) => /\n[a-z]/.test(formula.text));
}

export function modelText(maxLength: number): z.ZodType<string, string> {
  return z
    .string()
    .refine((written) => !hasBrokenCommand(written))
    .pipe(text(maxLength));
}
