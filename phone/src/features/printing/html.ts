import { type Figure, FIGURE_WIDTH, type Shape } from '@clicker/core/rows/figure';
import { splitFormulas } from '@clicker/core/text/formulas';
import escapeHtml from 'escape-html';
import { svgPaintOf } from '../../ui/figure-paint';
import { typeset } from '../../ui/formula/typeset';
import { lightColors } from '../../ui/theme';

/** A question's text, with its formulas drawn and everything else escaped. */
export function textHtml(whole: string): string {
  return splitFormulas(whole)
    .map(({ isFormula, text }) => (isFormula ? formulaHtml(text) : escapeHtml(text)))
    .join('');
}

/** As an image, in which nothing that TeX can produce is able to run or load anything. */
function formulaHtml(tex: string): string {
  const drawn = typeset(tex);
  if (!drawn) return escapeHtml(`\\(${tex}\\)`);

  const source = escapeHtml(`data:image/svg+xml,${encodeURIComponent(drawn.svg)}`);
  return `<img src="${source}" style="width: ${drawn.width}em; height: ${drawn.height}em; vertical-align: ${-drawn.depth}em">`;
}

export function figureHtml({ height, shapes }: Figure): string {
  return `<svg class="figure" viewBox="0 0 ${FIGURE_WIDTH} ${height}">${shapes.map(shapeHtml).join('')}</svg>`;
}

function shapeHtml(shape: Shape): string {
  if (shape.kind === 'label') {
    const [x, y] = shape.centre;
    return `<text x="${x}" y="${y}" font-size="${shape.size}">${escapeHtml(shape.text)}</text>`;
  }

  const { fill, stroke, strokeWidth, strokeDasharray } = svgPaintOf(shape, lightColors);
  const paint = `fill="${fill}" stroke="${stroke}" stroke-width="${strokeWidth}" stroke-dasharray="${strokeDasharray}"`;
  if (shape.kind === 'circle') {
    const [x, y] = shape.centre;
    return `<circle cx="${x}" cy="${y}" r="${shape.radius}" ${paint}/>`;
  }
  return `<${shape.kind === 'line' ? 'polyline' : 'polygon'} points="${shape.points.join(' ')}" ${paint}/>`;
}
