const MAX_LETTERS = 40;

/** Keeps only letters and digits, of any script, so that a title cannot be taken for a path. */
export function fileNameOf(title: string): string {
  const words = title.match(/[\p{L}\p{M}\p{Nd}]+/gu) ?? ['quiz'];
  return Array.from(words.join('-')).slice(0, MAX_LETTERS).join('');
}
