import { URDU_QUESTION_MARK, URDU_STOP } from '../../text/urdu-script';
import { visibleText } from '../../text/visible-text';
import { URDU_LETTER_NAME } from '../alphabets';
import { withBracketsRighted } from '../turned-brackets';

export interface Line {
  /** Counts from 1, blank lines included. */
  number: number;
  /** A gap of more than one space is a tab. */
  text: string;
  /** It follows a blank line, or starts a message. */
  isAfterBreak: boolean;
}

/** "[07/01/27, 9:14 am] Asha: ", as WhatsApp copies messages, with the date and time in either order. */
const COPIED_MESSAGE =
  /^\[(?=[^\]]{0,20}\d[:.]\d\d)[\d\s/.:apm-]{3,15},[\d\s/.:apm-]{3,16}\]\s[^:]{1,60}:\s?/i;

/** "07/01/27, 09:14 - Asha: ", as it exports a chat. With no sender, the line is WhatsApp's own. */
const EXPORTED_MESSAGE =
  /^\d{1,4}[/.-]\d\d?[/.-]\d{1,4},?\s\d\d?[:.]\d\d[\s.apm]{0,6}\s[–-]\s([^:]{1,60}:\s?|.*)/i;

const CHAT_NOTICE =
  /<(media omitted|this message was edited)>|^((image|video|audio|sticker|document) omitted|this message was deleted\.?)$/i;

/** As in WhatsApp, the stars must stand at the edges of words, so 2*3*4 has no bold in it. */
const BOLD = /(?<=^|\s)(\*\*?)(?=[^\s*])((?:(?!\s\*).)*?[^\s*])\1(?=$|[\s.,:?])/g;
const ITALIC_LINE = /^_([^_]+)_$/;
const LETTERED = `\\(?\\p{L}[.)]|[()]?${URDU_LETTER_NAME}[.()${URDU_STOP}]`;
const BULLET = new RegExp(`^([•◦▪●○\\uF0B7]\\s?|#{1,4}\\s|[-*]\\s(?=${LETTERED}))`, 'u');
const RULE = /^[-=_*~—━.]{3,}$/;

/** The lines that have something in them, without what a chat or a word processor put around it. */
export function linesOf(source: string): Line[] {
  const lines: Line[] = [];
  let isAfterBlank = false;
  for (const [index, raw] of visibleText(source).split('\n').entries()) {
    const spaced = raw
      .trim()
      .replace(/\s{2,}/g, '\t')
      .replace(/[^\S\t ]/g, ' ');
    const message = spaced.replace(COPIED_MESSAGE, '').replace(EXPORTED_MESSAGE, '');
    const text = withBracketsRighted(withoutStyling(message.replace(CHAT_NOTICE, '')));
    if (text !== '')
      lines.push({ number: index + 1, text, isAfterBreak: isAfterBlank || message !== spaced });
    isAfterBlank = text === '';
  }
  return lines;
}

function withoutStyling(text: string): string {
  return text
    .replace(RULE, '')
    .replace(BOLD, '$2')
    .replace(ITALIC_LINE, '$1')
    .replace(BULLET, '')
    .trim();
}

export function endsInQuestionMark(text: string): boolean {
  return text.endsWith('?') || text.endsWith(URDU_QUESTION_MARK);
}

/** For text whose gaps have served to find the options in it. */
export function singleSpaced(text: string): string {
  return text.replaceAll('\t', ' ').trim();
}
