import { FIGURE_WIDTH, type Figure, type Point, type Shape } from '@clicker/core/rows/figure';
import { arc, label, line, polar, polygon } from './shapes';

const LABEL_SIZE = 14;
const SIDE_MARGIN = 58;
const TOP_MARGIN = 26;
const TALLEST = 170;

/** Each list runs in the order of the corners. An empty string leaves that part unlabelled. */
export interface PolygonLabels {
  vertices?: readonly string[];
  /** A side runs from its corner to the next one. */
  sides?: readonly string[];
  angles?: readonly string[];
  /** The positions of the corners that are marked with a small square. */
  rightAngles?: readonly number[];
}

export interface Frame {
  height: number;
  place: (point: Point) => Point;
}

/** Fits points in any unit, with y growing upwards, into a figure that has room for labels. */
export function frameAround(points: readonly Point[]): Frame {
  const [xs, ys] = [points.map(([x]) => x), points.map(([, y]) => y)];
  const [left, top] = [Math.min(...xs), Math.max(...ys)];
  const [width, height] = [Math.max(...xs) - left, top - Math.min(...ys)];
  const scale = Math.min((FIGURE_WIDTH - 2 * SIDE_MARGIN) / width, TALLEST / height);
  const start = (FIGURE_WIDTH - width * scale) / 2;
  return {
    height: Math.round(height * scale) + 2 * TOP_MARGIN,
    place: ([x, y]) => [start + (x - left) * scale, TOP_MARGIN + (top - y) * scale],
  };
}

/** A convex polygon to scale. Its corners go anticlockwise, in any unit, with y growing upwards. */
export function labelledPolygon(
  corners: readonly Point[],
  { vertices = [], sides = [], angles = [], rightAngles = [] }: PolygonLabels,
  { height, place }: Frame = frameAround(corners),
): Figure {
  const placed = corners.map(place);
  const marks = placed.flatMap((corner, index) => {
    const next = placed[(index + 1) % placed.length] ?? corner;
    const previous = placed.at(index - 1) ?? corner;
    const from = directionOf(corner, next);
    const to = from + ((directionOf(corner, previous) - from + 360) % 360);
    const [vertex, side, angle] = [vertices[index], sides[index], angles[index]];
    return [
      vertex ? label(polar(corner, -13, (from + to) / 2), vertex) : [],
      side ? sideLabel(corner, next, side) : [],
      angle ? angleMark(corner, from, to, angle) : [],
      rightAngles.includes(index) ? rightAngleMark(corner, from) : [],
    ].flat();
  });
  return { height, shapes: [polygon(placed), ...marks] };
}

/** In degrees, as `polar` takes it. */
export function directionOf([fromX, fromY]: Point, [toX, toY]: Point): number {
  return (Math.atan2(fromY - toY, toX - fromX) * 180) / Math.PI;
}

/** An arc, anticlockwise, and its text. The narrower the angle, the farther out the text fits. */
export function angleMark(corner: Point, from: number, to: number, text: string): Shape[] {
  const middle = (from + to) / 2;
  const clearOfArms = (reachOf(text, middle + 90) + 3) / Math.sin(((to - from) * Math.PI) / 360);
  const distance = Math.min(70, Math.max(16 + reachOf(text, middle), clearOfArms));
  return [
    line(arc(corner, 13, from, to)),
    label(polar(corner, distance, middle), text, LABEL_SIZE),
  ];
}

/** The square between the direction `from` and the one a quarter turn anticlockwise. */
export function rightAngleMark(corner: Point, from: number): Shape {
  const start = polar(corner, 10, from);
  return line([start, polar(start, 10, from + 90), polar(corner, 10, from + 90)]);
}

/** On the right hand of someone who walks from `start` to `end`. */
export function sideLabel(start: Point, end: Point, text: string): Shape {
  const middle: Point = [(start[0] + end[0]) / 2, (start[1] + end[1]) / 2];
  const outwards = directionOf(start, end) - 90;
  return label(polar(middle, reachOf(text, outwards) + 6, outwards), text, LABEL_SIZE);
}

/** About how far a label stretches from its centre in that direction. */
function reachOf(text: string, degrees: number): number {
  const [x, y] = polar([0, 0], 1, degrees);
  return Math.abs(x) * text.length * 3.7 + Math.abs(y) * 6;
}
