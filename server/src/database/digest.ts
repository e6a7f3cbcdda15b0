import { createHash } from 'node:crypto';

/** What is stored in place of a text that is looked up, but never read back. */
export function digestOf(text: string): string {
  return createHash('sha256').update(text).digest('base64url');
}
