import { LETTERS } from '@clicker/core/clickers/press';
import type { Certificate } from '@clicker/core/rows/certificate';
import escapeHtml from 'escape-html';
import type { TFunction } from 'i18next';
import { CHOICE_SHAPES } from '../../ui/choice-shapes';
import { choiceColors, lightColors } from '../../ui/theme';
import { documentOf } from '../printing/document';

const { accent, text, quietText, tint } = lightColors;

// No letter spacing and no italics: either can break the joins in an Indic or Arabic name.
const STYLE = `
  main {
    display: flex; flex-direction: column; justify-content: center; gap: 6mm; box-sizing: border-box;
    height: 250mm; padding: 16mm; border: 3mm double ${accent}; color: ${text}; text-align: center;
  }
  svg { width: 18mm; margin: 0 2mm; }
  h1 { color: ${accent}; font-size: 30pt; }
  p { color: ${quietText}; font-size: 14pt; }
  .name { border-bottom: 1mm solid ${tint}; color: ${text}; font-size: 36pt; font-weight: 700; }
  .course { color: ${text}; font-size: 22pt; font-weight: 600; }
`;

const EMBLEM = LETTERS.map(
  (button) => `<path d="${CHOICE_SHAPES[button].outline}" fill="${choiceColors[button].fill}"/>`,
)
  .map((shape) => `<svg viewBox="0 0 40 40">${shape}</svg>`)
  .join('');

export function certificatePage(
  { subjectName, grade, board, issuedAt }: Certificate,
  studentName: string,
  t: TFunction,
): string {
  const title = t('certificate.title');
  const line = (words: string, style = ''): string =>
    `<p class="${style}" dir="auto">${escapeHtml(words)}</p>`;

  const body = `<main>
    <div>${EMBLEM}</div>
    <h1>${escapeHtml(title)}</h1>
    ${line(t('certificate.awardedTo'))}
    ${line(studentName, 'name')}
    ${line(t('certificate.reason'))}
    ${line(subjectName, 'course')}
    ${line(t('bank.boardAndGrade', { board, grade }))}
    ${line(`${t('common.date', { at: issuedAt })} · ${t('common.appName')}`)}
  </main>`;
  return documentOf({ title, style: STYLE, body });
}
