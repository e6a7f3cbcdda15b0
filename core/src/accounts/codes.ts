import { z } from 'zod';
import { valueOfDigits } from '../text/digits';

/** Leaves out 0, 1, I, L and O, which are misread on paper. */
const LETTERS = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
const DIGITS = '0123456789';

export interface CodeShape {
  alphabet: string;
  length: number;
}

/** The codes that the server issues for people to type. */
export const CODE_SHAPES = {
  class: { alphabet: LETTERS, length: 6 },
  slip: { alphabet: LETTERS, length: 10 },
  invitation: { alphabet: LETTERS, length: 10 },
  note: { alphabet: LETTERS, length: 8 },
  parentLink: { alphabet: DIGITS, length: 6 },
  verification: { alphabet: DIGITS, length: 6 },
  passwordReset: { alphabet: DIGITS, length: 8 },
} satisfies Record<string, CodeShape>;

export type CodeKind = keyof typeof CODE_SHAPES;

/** A code in two halves, which is easier to copy by eye. */
export function spacedCode(code: string): string {
  const half = code.length / 2;
  return `${code.slice(0, half)} ${code.slice(half)}`;
}

/** A code of any of these kinds, typed in either case, with any spacing and any script's digits. */
export function typedCode(...kinds: CodeKind[]): z.ZodString {
  return z
    .string()
    .max(100)
    .overwrite((typed) =>
      typed
        .replace(/[^\p{L}\p{Nd}]/gu, '')
        .replace(/\p{Nd}/gu, (digit) => String(valueOfDigits(digit)))
        .toUpperCase(),
    )
    .min(1)
    .refine((code) => kinds.some((kind) => code.length === CODE_SHAPES[kind].length), {
      params: { problem: 'codeLength' },
    });
}
