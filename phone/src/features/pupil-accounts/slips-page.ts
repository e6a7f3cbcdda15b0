import { spacedCode } from '@clicker/core/accounts/codes';
import type { Slip } from '@clicker/core/api/school';
import type { Enrollment } from '@clicker/core/rows/enrollment';
import escapeHtml from 'escape-html';
import type { TFunction } from 'i18next';
import { documentOf } from '../printing/document';
import { pupilName } from '../roster/pupil-name';

// Inline blocks, because they are the one layout that neither phone's printer splits between pages.
const STYLE = `
  @page { size: A4; margin: 10mm; }
  body { margin: 0; font: 9pt/1.5 system-ui, sans-serif; }
  article {
    display: inline-block; box-sizing: border-box; width: 50%; min-height: 53mm; padding: 4mm;
    vertical-align: top; border: 1px dashed #777; overflow-wrap: anywhere;
  }
  h1 { margin: 0; font-size: 12pt; }
  p { margin: 0; }
  code { display: block; margin: 1mm 0; font: bold 18pt/1.4 monospace; }
`;

/** A page of slips to cut apart, in the roster's order. */
export function slipsPage(
  className: string,
  roster: readonly Enrollment[],
  slips: readonly Slip[],
  t: TFunction,
): string {
  const slipsByPupil = new Map(slips.map((slip) => [slip.enrollmentId, slip]));
  const articles = roster.flatMap((pupil) => {
    const slip = slipsByPupil.get(pupil.id);
    if (!slip) return [];
    return `<article>
      <h1 dir="auto">${escapeHtml(pupilName(pupil, t))}</h1>
      <p dir="auto">${escapeHtml(t('slip.paper.heading', { className, at: slip.expiresAt }))}</p>
      <code dir="ltr">${escapeHtml(spacedCode(slip.code))}</code>
      <p dir="auto">${escapeHtml(t('slip.paper.steps'))}</p>
    </article>`;
  });

  return documentOf({ title: className, style: STYLE, body: articles.join('') });
}
