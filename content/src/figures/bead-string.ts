import { type Figure, FIGURE_WIDTH } from '@clicker/core/rows/figure';
import { circle, line } from './shapes';

const MIDDLE = 30;
const THREAD = 24;

/** Up to 15 beads, each shaded or not, and the thread that is left for more. */
export function beadString(beads: readonly boolean[]): Figure {
  const radius = Math.min(16, Math.floor((FIGURE_WIDTH - 2 * THREAD) / beads.length / 2));
  const left = FIGURE_WIDTH / 2 - beads.length * radius - THREAD / 2;
  const right = left + beads.length * 2 * radius;
  return {
    height: 2 * MIDDLE,
    shapes: [
      ...beads.map((isShaded, bead) =>
        circle(
          [left + (2 * bead + 1) * radius, MIDDLE],
          radius,
          isShaded ? { fill: 'accent' } : {},
        ),
      ),
      line(
        [
          [right, MIDDLE],
          [right + THREAD, MIDDLE],
        ],
        { stroke: 'dashed' },
      ),
    ],
  };
}
