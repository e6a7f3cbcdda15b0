import './mathjax-version';
import type { LiteElement } from 'mathjax-full/js/adaptors/lite/Element.js';
import { liteAdaptor } from 'mathjax-full/js/adaptors/liteAdaptor.js';
import { RegisterHTMLHandler } from 'mathjax-full/js/handlers/html.js';
import { TeX } from 'mathjax-full/js/input/tex.js';
import 'mathjax-full/js/input/tex/ams/AmsConfiguration.js';
import { mathjax } from 'mathjax-full/js/mathjax.js';
import { SVG } from 'mathjax-full/js/output/svg.js';

const UNITS_PER_EM = 1000;

/** Android draws an SVG into a bitmap of its full size, and a huge one ends the app. */
const MAX_HEIGHT_EM = 20;

/** A stretched bar is an inner SVG, and the phone ignores the position of one. */
const PLACED_INNER_SVG = /<svg([^>]*) x="([^"]+)" y="([^"]+)"(.*?)<\/svg>/g;

const TEXT_OR_JOINED_WORDS = /\\text\{[^}]*\}|([\u0600-\u0DFF][\u0600-\u0DFF ]*)/g;

const adaptor = liteAdaptor();
RegisterHTMLHandler(adaptor);

const typesetter = mathjax.document('', {
  InputJax: new TeX({
    packages: ['base', 'ams'],
    formatError(_jax: unknown, error: Error) {
      throw error;
    },
  }),
  // With a font named, text is drawn as whole words, which Indic and Arabic letters need to join.
  OutputJax: new SVG({ fontCache: 'none', mtextFont: 'serif' }),
});

/** Sizes are in em. */
export interface Typeset {
  svg: string;
  width: number;
  height: number;
  /** How far it reaches below the baseline. */
  depth: number;
}

/** Null for TeX that is mistyped or absurdly large. */
export function typeset(tex: string): Typeset | null {
  try {
    const drawn = adaptor.innerHTML(
      typesetter.convert(withWordsAsText(withPercentSigns(tex)), { display: true }) as LiteElement,
    );
    const viewBox = /^<svg[^>]* viewBox="([^"]+)"/.exec(drawn)?.[1] ?? '';
    const [, top = 0, width = 0, height = 0] = viewBox
      .split(' ')
      .map((units) => Number(units) / UNITS_PER_EM);
    if (!(width > 0 && height > 0 && height < MAX_HEIGHT_EM)) return null;

    // Its own size and style are for a web page, in units that the phone does not know.
    const svg = drawn
      .replace(/^<svg[^>]*>/, `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}">`)
      .replace(/ data-(line|frame)="[^"]*"/g, ' stroke-width="70" fill="none"')
      .replace(/ data-[\w-]+="[^"]*"/g, '')
      .replace(PLACED_INNER_SVG, '<g transform="translate($2 $3)"><svg$1$4</svg></g>');
    return { svg, width, height, depth: top + height };
  } catch {
    return null;
  }
}

/** TeX would take each letter of a Hindi word for a variable. */
function withWordsAsText(tex: string): string {
  return tex.replace(TEXT_OR_JOINED_WORDS, (found, words?: string) =>
    words ? `\\text{${words}}` : found,
  );
}

/** In TeX a bare % hides the rest of the line, which is never what a teacher means. */
function withPercentSigns(tex: string): string {
  return tex.replace(/\\?%/g, '\\%');
}
