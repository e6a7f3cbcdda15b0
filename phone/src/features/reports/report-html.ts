import type { Cell } from '@clicker/core/export/csv';
import type { TopicResult } from '@clicker/core/insights/next-steps';
import { accuracyOf, attendanceOf, participationOf } from '@clicker/core/results/tally';
import escapeHtml from 'escape-html';
import type { TFunction } from 'i18next';
import { lightColors } from '../../ui/theme';
import type { TrendPoint } from '../../ui/TrendChart';
import type { Figures } from '../insights/figures';
import { documentOf } from '../printing/document';
import { percentText } from '../results/percent-text';
import type { Report } from './report';

const { accent, divider, quietText, raised } = lightColors;

const style = `
  body { font-size: 10pt; }
  h2 { margin: 4mm 0 1mm; color: ${accent}; font-size: 11pt; break-after: avoid; }
  .stats { display: flex; gap: 3mm; }
  .stats p { flex: 1; padding: 2mm; background: ${raised}; text-align: center; }
  .stats b { display: block; font-size: 18pt; }
  svg { display: block; width: 100%; direction: ltr; fill: ${quietText}; font-size: 11px; }
  .topic { display: flex; align-items: center; gap: 3mm; white-space: nowrap; break-inside: avoid; }
  .topic .name { width: 42%; overflow: hidden; text-overflow: ellipsis; line-height: 1.9; }
  .topic .track { flex: 1; height: 3mm; background: ${divider}; }
  .topic .bar { height: 100%; background: ${accent}; }
  .topic b { width: 7%; text-align: end; }
  .topic small { width: 22%; color: ${quietText}; }
  table { width: 100%; border-collapse: collapse; }
  tr { break-inside: avoid; }
  th, td { padding: 0.5mm 2mm; border-bottom: 1px solid ${divider}; text-align: start; }
  th { font-size: 8pt; overflow-wrap: normal; }
`;

const PLOT = { left: 40, width: 640, top: 10, height: 100 };

export function pdfOf(title: string, parts: string[]): Report {
  return { title, format: 'pdf', content: documentOf({ title, style, body: parts.join('') }) };
}

/** The headline figures, and the trend if there is one. */
export function figuresHtml({ total, trend }: Figures, t: TFunction): string {
  const stat = (label: string, percent: number | null): string =>
    `<p><b>${escapeHtml(percentText(percent, t))}</b>${escapeHtml(label)}</p>`;
  return `
    <div class="stats">
      ${stat(t('results.accuracy'), accuracyOf(total))}
      ${stat(t('results.answered', { ...total }), participationOf(total))}
      ${stat(t('attendance.title'), attendanceOf(total))}
    </div>
    ${trend.length > 1 ? headingHtml(t('chart.title')) + trendHtml(trend, t) : ''}`;
}

function trendHtml(points: TrendPoint[], t: TFunction): string {
  const right = PLOT.left + PLOT.width;
  const yOf = (percent: number): number => PLOT.top + PLOT.height * (1 - percent / 100);
  const corners = points.map(({ percent }, index) => [
    PLOT.left + (PLOT.width * index) / (points.length - 1),
    yOf(percent),
  ]);
  const grid = [0, 50, 100].map(
    (percent) => `<path d="M${PLOT.left} ${yOf(percent)}H${right}" stroke="${divider}"/>
      <text y="${yOf(percent) + 4}">${escapeHtml(percentText(percent, t))}</text>`,
  );
  const date = (point: TrendPoint | undefined, x: number, anchor: string): string =>
    `<text x="${x}" y="128" text-anchor="${anchor}">${escapeHtml(t('chart.date', { at: point?.at }))}</text>`;

  return `<svg viewBox="0 0 690 135">
    ${grid.join('')}
    <polyline points="${corners.join(' ')}" fill="none" stroke="${accent}" stroke-width="3" stroke-linejoin="round"/>
    ${date(points[0], PLOT.left, 'start')}${date(points.at(-1), right, 'end')}
  </svg>`;
}

export function topicsHtml(title: string, topics: TopicResult[], t: TFunction): string {
  const bars = topics.map(
    (topic) => `<div class="topic">
      <span class="name" dir="auto">${escapeHtml(topic.name)}</span>
      <div class="track"><div class="bar" style="width: ${accuracyOf(topic) ?? 0}%"></div></div>
      <b>${escapeHtml(percentText(accuracyOf(topic), t))}</b>
      <small>${escapeHtml(t('results.answered', { ...topic }))}</small>
    </div>`,
  );
  return topics.length > 0 ? headingHtml(title) + bars.join('') : '';
}

/** Nothing, if there is nothing to say. */
export function noteHtml(title: string, text: string): string {
  return text && `${headingHtml(title)}<p dir="auto">${escapeHtml(text)}</p>`;
}

/** The headings repeat on each page. */
export function tableHtml(title: string, headings: string[], rows: Cell[][]): string {
  const rowOf = (tag: string, cells: Cell[]): string =>
    `<tr>${cells.map((cell) => `<${tag}><bdi>${escapeHtml(String(cell ?? '–'))}</bdi></${tag}>`).join('')}</tr>`;
  const body = rows.map((cells) => rowOf('td', cells)).join('');
  return `${headingHtml(title)}<table><thead>${rowOf('th', headings)}</thead><tbody>${body}</tbody></table>`;
}

function headingHtml(title: string): string {
  return `<h2>${escapeHtml(title)}</h2>`;
}
