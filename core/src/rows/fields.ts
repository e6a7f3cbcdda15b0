import { z } from 'zod';

/** PostgreSQL stores neither a NUL nor half of a surrogate pair. */
const UNSTORABLE = /[\0\uD800-\uDFFF]/u;

/** The last moment that a JavaScript date can hold. */
const LATEST_TIME = 8.64e15;

/** Lower case only: PostgreSQL ignores the case of a UUID and SQLite does not. */
export const id = z.uuid().lowercase();

/** Epoch milliseconds. */
export const timestamp = z.int().min(0).max(LATEST_TIME);

/** Text that a person typed: trimmed, not empty, and at most `maxLength` characters. */
export function text(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .min(1)
    .max(maxLength)
    .refine((value) => !UNSTORABLE.test(value), { params: { problem: 'unstorableText' } });
}

export const MAX_NAME_LENGTH = 100;
export const name = text(MAX_NAME_LENGTH);

/** Leaves room in a name for a few more words, even when every character is an emoji. */
const SHORTENED_LENGTH = 40;

/** Cuts between whole characters, since half of an emoji cannot be stored. */
export function shortened(words: string): string {
  const characters = Array.from(words);
  return characters.length > SHORTENED_LENGTH
    ? `${characters.slice(0, SHORTENED_LENGTH).join('')}…`
    : words;
}

/** A BCP 47 tag. */
export const language = text(35);

export const GRADES = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10];
export const grade = z.int().min(1).max(GRADES.length);

/** What every synced row has. A deleted row stays, so that other phones learn of the deletion. */
export const syncedRow = z.object({
  id,
  /** When the row was last edited, by the server's clock. */
  updatedAt: timestamp,
  deletedAt: timestamp.nullable(),
});

export function allDifferent(values: readonly (string | number)[]): boolean {
  return new Set(values).size === values.length;
}
