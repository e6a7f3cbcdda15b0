import escapeHtml from 'escape-html';
import { i18n } from '../../i18n/i18n';

const BASE_STYLE = `
  @page { size: A4; margin: 14mm; }
  body {
    margin: 0; font: 11pt/1.6 system-ui, sans-serif; overflow-wrap: anywhere;
    -webkit-print-color-adjust: exact;
  }
  h1 { margin: 0; font-size: 16pt; }
  p { margin: 0 0 1mm; white-space: pre-line; }
  header { margin-bottom: 4mm; padding-bottom: 2mm; border-bottom: 1px solid; }
  section + section { break-before: page; }
`;

interface Document {
  title: string;
  /** The app's own, unless given. */
  language?: string;
  style: string;
  /** HTML, in which each `section` starts a new page. */
  body: string;
}

export function documentOf({ title, language = i18n.language, style, body }: Document): string {
  return `<!doctype html>
    <html lang="${escapeHtml(language)}" dir="${i18n.dir(language)}">
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width">
    <title>${escapeHtml(title)}</title>
    <style>${BASE_STYLE}${style}</style>
    ${body}`;
}

export function headerOf(title: string, lines: (string | null)[]): string {
  const paragraphs = lines.map((line) => (line ? `<p dir="auto">${escapeHtml(line)}</p>` : ''));
  return `<header><h1 dir="auto">${escapeHtml(title)}</h1>${paragraphs.join('')}</header>`;
}
