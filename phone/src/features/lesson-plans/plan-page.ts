import { PLAN_SECTIONS, type PlanContent } from '@clicker/core/rows/lesson-plan';
import escapeHtml from 'escape-html';
import type { TFunction } from 'i18next';
import { documentOf, headerOf } from '../printing/document';
import { textHtml } from '../printing/html';
import type { Report } from '../reports/report';

const STYLE = `
  h2 { margin: 5mm 0 1mm; font-size: 13pt; break-after: avoid; }
  ol { margin: 0; }
  li { margin-bottom: 1mm; break-inside: avoid; }
`;

export function planReport({ topic, grade, language, body }: PlanContent, t: TFunction): Report {
  const sections = PLAN_SECTIONS.map(
    (section) => `
      <h2>${escapeHtml(t(`plans.sections.${section}`))}</h2>
      <ol dir="auto">${body[section].map((line) => `<li>${textHtml(line)}</li>`).join('')}</ol>`,
  );
  const page = headerOf(topic, [t('plans.forGrade', { grade })]) + sections.join('');
  return {
    title: topic,
    format: 'pdf',
    content: documentOf({ title: topic, language, style: STYLE, body: page }),
  };
}
