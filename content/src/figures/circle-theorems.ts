import type { Figure, Point, Shape } from '@clicker/core/rows/figure';
import { directionOf, frameAround, labelledPolygon, rightAngleMark } from './labelled-polygon';
import { arc, circle, label, line, polar, polygon } from './shapes';

const CENTRE: Point = [160, 105];
const RADIUS = 82;
const HEIGHT = 210;

function onCircle(degrees: number): Point {
  return polar(CENTRE, RADIUS, degrees);
}

function nameOnCircle(degrees: number, name: string): Shape {
  return label(polar(CENTRE, RADIUS + 13, degrees), name);
}

function circleAroundO(nameTowards: number): Shape[] {
  return [
    circle(CENTRE, RADIUS),
    circle(CENTRE, 2, { fill: 'ink' }),
    label(polar(CENTRE, 13, nameTowards), 'O'),
  ];
}

/** The directions of A and B, the ends of a level chord that subtends that angle at O. */
function chordEnds(centralAngle: number): [a: number, b: number] {
  return [270 - centralAngle / 2, 270 + centralAngle / 2];
}

/** Chord AB, and the perpendicular OM to it. */
export function chordAtDistance(radius: number, distance: number): Figure {
  const [a, b] = chordEnds((Math.acos(distance / radius) * 360) / Math.PI);
  const foot = polar(CENTRE, (RADIUS * distance) / radius, 270);
  return {
    height: HEIGHT,
    shapes: [
      ...circleAroundO(90),
      line([foot, CENTRE, onCircle(a)], { stroke: 'dashed' }),
      line([onCircle(a), onCircle(b)], { stroke: 'accent' }),
      rightAngleMark(foot, 0),
      nameOnCircle(a, 'A'),
      nameOnCircle(b, 'B'),
      label(polar(foot, 10, 270), 'M', 13),
    ],
  };
}

/** Chord AB seen from O, and from C on the major or the minor arc. */
export function inscribedAngle(centralAngle: number, isOnMajorArc: boolean): Figure {
  const [a, b] = chordEnds(centralAngle);
  const c = isOnMajorArc ? 100 : 270;
  return {
    height: HEIGHT,
    shapes: [
      ...circleAroundO(90),
      polygon([onCircle(a), CENTRE, onCircle(b)]),
      line([a, c, b].map(onCircle), { stroke: 'accent' }),
      nameOnCircle(a, 'A'),
      nameOnCircle(b, 'B'),
      nameOnCircle(c, 'C'),
    ],
  };
}

export function shadedSector(degrees: number): Figure {
  const sector = polygon([CENTRE, ...arc(CENTRE, RADIUS, 0, degrees)], { fill: 'shade' });
  return { height: HEIGHT, shapes: [sector, ...circleAroundO(180 + degrees / 2)] };
}

export function shadedSegment(centralAngle: number, isMajor: boolean): Figure {
  const [a, b] = chordEnds(centralAngle);
  return {
    height: HEIGHT,
    shapes: [
      polygon(arc(CENTRE, RADIUS, a, isMajor ? b - 360 : b), { fill: 'shade' }),
      ...circleAroundO(90),
      line([onCircle(a), CENTRE, onCircle(b)], { stroke: 'dashed' }),
      nameOnCircle(a, 'A'),
      nameOnCircle(b, 'B'),
    ],
  };
}

/** The tangent PT, from a point P at that distance from O. */
export function tangentFromPoint(radius: number, distance: number): Figure {
  const centre: Point = [0, 0];
  const outside: Point = [distance, 0];
  const across = radius ** 2 / distance;
  const contact: Point = [across, Math.sqrt(radius ** 2 - across ** 2)];
  const frame = frameAround([
    [-radius, -radius],
    [distance, radius],
  ]);
  const [o, t] = [frame.place(centre), frame.place(contact)];
  const { height, shapes } = labelledPolygon(
    [centre, outside, contact],
    { vertices: ['O', 'P'] },
    frame,
  );
  return {
    height,
    shapes: [
      circle(o, Math.round(frame.place([radius, 0])[0] - o[0])),
      ...shapes,
      label(polar(t, 13, directionOf(o, t)), 'T'),
    ],
  };
}
