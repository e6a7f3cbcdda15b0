import type { Figure, Point, Shape } from '@clicker/core/rows/figure';
import { exact } from '../maths/numbers';

/** With these, a key is checked against what is drawn, not against what was meant. */
export function shadedIn({ shapes }: Figure): Shape[] {
  return shapes.filter((shape) => shape.kind !== 'label' && shape.fill === 'shade');
}

/** None for a circle or a label. */
export function pointsOf(shape: Shape): Point[] {
  return 'points' in shape ? shape.points : [];
}

export function extentOf(shape: Shape): { top: number; width: number; height: number } {
  const xs = pointsOf(shape).map(([x]) => x);
  const ys = pointsOf(shape).map(([, y]) => y);
  const top = Math.min(...ys);
  return { top, width: Math.max(...xs) - Math.min(...xs), height: Math.max(...ys) - top };
}

/** Measures where the dot of a number line lies against the first two numbers written on it. */
export function numberAtDot({ shapes }: Figure): number | null {
  const dot = shapes.find((shape) => shape.kind === 'circle');
  const [first, second] = shapes.flatMap((shape) =>
    shape.kind === 'label' && /^\d+$/.test(shape.text)
      ? { x: shape.centre[0], number: Number(shape.text) }
      : [],
  );
  if (!dot || !first || !second) return null;
  const share = (dot.centre[0] - first.x) / (second.x - first.x);
  return exact(first.number + share * (second.number - first.number));
}

/** The shaded polygons that are level with a label. */
export function shadedBeside(figure: Figure, text: string): Shape[] {
  const levels = figure.shapes.flatMap((shape) =>
    shape.kind === 'label' && shape.text === text ? shape.centre[1] : [],
  );
  return shadedIn(figure).filter((shape) => {
    const { top, height } = extentOf(shape);
    return levels.some((level) => level > top && level < top + height);
  });
}
