/** What could move the cursor, start an escape sequence, or turn the text around it backwards. */
const CONTROLS = /[\p{Cc}\p{Zl}\p{Zp}\p{Bidi_Control}]/gu;

/** Prints a line of a command's result. */
export function print(line: string): void {
  console.log(harmless(line));
}

/** Prints progress, a warning or a refusal, apart from the result. */
export function remark(line: string): void {
  console.error(harmless(line));
}

/** Lines quote what strangers typed. The escapes are JSON's, so a line of JSON means the same. */
function harmless(line: string): string {
  return line.replace(
    CONTROLS,
    (control) => `\\u${control.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

export function formatCount(count: number): string {
  return count.toLocaleString('en');
}
