const LINE_BREAK = /\r\n?|[\v\f\u0085\u2028\u2029]/g;

/** The joiners U+200C and U+200D stay, since they change how Indic and Arabic letters are drawn. */
const INVISIBLE = /(?![\t\n]|\u200C|\u200D)[\p{Cc}\p{Cf}\p{Cs}]/gu;

/** Pasted text with one kind of line break, and none of the marks that apps hide in it. */
export function visibleText(text: string): string {
  return text.replace(LINE_BREAK, '\n').replace(INVISIBLE, '');
}
