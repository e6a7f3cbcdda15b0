/** Not dollar signs, so that "$5 or $6" stays text. */
const FORMULA = /\\\((.+?)\\\)/s;

const SYMBOLS = new Map(
  Object.entries({
    times: '×',
    cdot: '×',
    div: '÷',
    pm: '±',
    pi: 'π',
    sqrt: '√',
    le: '≤',
    leq: '≤',
    ge: '≥',
    geq: '≥',
    ne: '≠',
    neq: '≠',
    approx: '≈',
    to: '→',
    rightarrow: '→',
  }),
);

export interface TextPart {
  isFormula: boolean;
  /** A formula's is TeX. */
  text: string;
}

export function hasFormula(text: string): boolean {
  return FORMULA.test(text);
}

/** Cuts a question's text at the formulas in it, which are written `\(x^2\)`. */
export function splitFormulas(text: string): TextPart[] {
  return text
    .split(FORMULA)
    .map((part, index) => ({ isFormula: index % 2 === 1, text: part }))
    .filter((part) => part.text !== '');
}

/** For a screen reader, or a line too small for a drawn formula: `\frac{x + 1}{2}` is `(x + 1)/2`. */
export function plainText(text: string): string {
  return splitFormulas(text)
    .map((part) => (part.isFormula ? plainFormula(part.text) : part.text))
    .join('');
}

function plainFormula(tex: string): string {
  return tex
    .replace(/\\((left|right)\b|[,; ])/g, '')
    .replace(/\\(?:text|mathrm)\{([^{}]*)\}/g, '$1')
    .replace(/\\([a-z]+)/g, (command, name: string) => SYMBOLS.get(name) ?? command)
    .replace(/(\d)\\d?frac/g, '$1 ')
    .replace(/\\d?frac/g, '')
    .replace(/\\overline\{(\d+)\}/g, '$1$1$1…')
    .replaceAll('}{', '}/{')
    .replace(/\{([\w.]*)\}/g, '$1')
    .replaceAll('{', '(')
    .replaceAll('}', ')')
    .replaceAll('^\\circ', '°')
    .replaceAll('\\', '');
}
