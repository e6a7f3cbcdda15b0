import type { Paint } from '@clicker/core/rows/figure';
import type { Colors } from './theme';

const FILLS = { shade: 'shade', accent: 'accent', ink: 'text' } as const;

const STROKES = {
  plain: { color: 'text', width: 1.5 },
  dashed: { color: 'text', width: 1.5 },
  faint: { color: 'faint', width: 1 },
  bold: { color: 'text', width: 4 },
  accent: { color: 'accent', width: 3 },
  none: { color: 'text', width: 0 },
} as const;

interface SvgPaint {
  fill: string;
  stroke: string;
  strokeWidth: number;
  strokeDasharray: string;
}

/** How a figure's shape is painted, on a screen or on paper. */
export function svgPaintOf({ fill, stroke }: Paint, colors: Colors): SvgPaint {
  const { color, width } = STROKES[stroke ?? 'plain'];
  return {
    fill: fill ? colors[FILLS[fill]] : 'none',
    stroke: colors[color],
    strokeWidth: width,
    strokeDasharray: stroke === 'dashed' ? '5 5' : 'none',
  };
}
