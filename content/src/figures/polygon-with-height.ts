import type { Figure, Point } from '@clicker/core/rows/figure';
import { frameAround, labelledPolygon, rightAngleMark, sideLabel } from './labelled-polygon';
import { line } from './shapes';

/** A polygon that stands on y = 0, with its height dashed in from the corner `top`. */
export function polygonWithHeight(
  corners: readonly Point[],
  sides: readonly string[],
  top: Point,
  heightText: string,
): Figure {
  const frame = frameAround(corners);
  const [head, foot] = [frame.place(top), frame.place([top[0], 0])];
  return {
    height: frame.height,
    shapes: [
      ...labelledPolygon(corners, { sides }, frame).shapes,
      line([head, foot], { stroke: 'dashed' }),
      rightAngleMark(foot, 0),
      sideLabel(foot, head, heightText),
    ],
  };
}
