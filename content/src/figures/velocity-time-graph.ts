import type { Figure, Point } from '@clicker/core/rows/figure';
import type { Bilingual, TemplateLanguage } from '../bilingual';
import { wholeNumbers } from '../maths/numbers';
import { label, line } from './shapes';

export const TIME_COLUMNS = 8;
export const VELOCITY_ROWS = 6;

const TIME: Bilingual = { en: 'Time (s)', hi: 'समय (s)' };
const VELOCITY: Bilingual = { en: 'Velocity (m/s)', hi: 'वेग (m/s)' };

interface Motion {
  /** Where the graph starts, bends and ends, in squares of the grid. */
  corners: [column: number, row: number][];
  secondsPerColumn: number;
  velocityPerRow: number;
}

function at(column: number, row: number): Point {
  return [44 + column * 32, 198 - row * 28];
}

export function velocityTimeGraph(
  { corners, secondsPerColumn, velocityPerRow }: Motion,
  language: TemplateLanguage,
): Figure {
  const columns = wholeNumbers(0, TIME_COLUMNS).flatMap((column) => [
    line([at(column, 0), at(column, VELOCITY_ROWS)], { stroke: 'faint' }),
    label(at(column, -0.45), column * secondsPerColumn, 13),
  ]);
  const rows = wholeNumbers(0, VELOCITY_ROWS).flatMap((row) => [
    line([at(0, row), at(TIME_COLUMNS, row)], { stroke: 'faint' }),
    label(at(-0.5, row), row * velocityPerRow, 13),
  ]);
  return {
    height: 240,
    shapes: [
      ...columns,
      ...rows,
      line([at(0, VELOCITY_ROWS), at(0, 0), at(TIME_COLUMNS, 0)]),
      line(
        corners.map(([column, row]) => at(column, row)),
        { stroke: 'accent' },
      ),
      label([62, 12], VELOCITY[language], 13),
      label([172, 229], TIME[language], 13),
    ],
  };
}
