import type { Figure, Shape } from '@clicker/core/rows/figure';
import { wholeNumbers } from '../maths/numbers';
import { ray } from './angle';
import { circle, label, line } from './shapes';

const LEFT = 30;
const LENGTH = 260;
const AXIS = 40;

export interface NumberLine {
  /** How many equal steps it has. Its ticks are counted from 0 on the left. */
  steps: number;
  /** What is written under a tick, or null for a bare one. */
  labelOf: (tick: number) => string | null;
  /** Dots on the line, each with its name above. */
  points?: { tick: number; name: string }[];
}

export function numberLine({ steps, labelOf, points = [] }: NumberLine): Figure {
  const xOf = (tick: number): number => LEFT + (LENGTH * tick) / steps;

  function tickMark(tick: number): Shape[] {
    const text = labelOf(tick);
    const reach = text === null ? 5 : 9;
    const mark = line([
      [xOf(tick), AXIS - reach],
      [xOf(tick), AXIS + reach],
    ]);
    return text === null ? [mark] : [mark, label([xOf(tick), AXIS + 22], text, 14)];
  }

  return {
    height: 76,
    shapes: [
      ...ray([160, AXIS], 154, 0),
      ...ray([160, AXIS], 154, 180),
      ...wholeNumbers(0, steps).flatMap(tickMark),
      ...points.flatMap(({ tick, name }) => [
        circle([xOf(tick), AXIS], 5, { fill: 'accent', stroke: 'none' }),
        label([xOf(tick), AXIS - 22], name),
      ]),
    ],
  };
}
