export type Point = [x: number, y: number];

export interface Size {
  width: number;
  height: number;
}

export interface Box extends Size {
  x: number;
  y: number;
}

/** Maps a shape onto the board, or the board onto the screen. */
export interface Placement {
  x: number;
  y: number;
  scale: number;
}

export function place([x, y]: Point, by: Placement): Point {
  return [by.x + x * by.scale, by.y + y * by.scale];
}

export function unplace([x, y]: Point, by: Placement): Point {
  return [(x - by.x) / by.scale, (y - by.y) / by.scale];
}

export function shifted<Placed extends Placement>(placed: Placed, from: Point, to: Point): Placed {
  return { ...placed, x: placed.x + to[0] - from[0], y: placed.y + to[1] - from[1] };
}

/** Whatever is at `centre` stays there. */
export function enlarged<Placed extends Placement>(
  placed: Placed,
  [x, y]: Point,
  factor: number,
): Placed {
  return {
    ...placed,
    x: x + (placed.x - x) * factor,
    y: y + (placed.y - y) * factor,
    scale: placed.scale * factor,
  };
}

export function distance(a: Point, b: Point): number {
  return Math.hypot(a[0] - b[0], a[1] - b[1]);
}

/** `share` runs from 0 at `a` to 1 at `b`. */
export function between(a: Point, b: Point, share: number): Point {
  return [a[0] + (b[0] - a[0]) * share, a[1] + (b[1] - a[1]) * share];
}

export function distanceToSegment(point: Point, a: Point, b: Point): number {
  const along = (point[0] - a[0]) * (b[0] - a[0]) + (point[1] - a[1]) * (b[1] - a[1]);
  const share = along / distance(a, b) ** 2 || 0;
  return distance(point, between(a, b, clamp(share, 0, 1)));
}

export function clamp(value: number, least: number, most: number): number {
  return Math.min(Math.max(value, least), most);
}

export function boxAround(points: readonly Point[]): Box {
  const xs = points.map((point) => point[0]);
  const ys = points.map((point) => point[1]);
  const x = Math.min(...xs);
  const y = Math.min(...ys);
  return { x, y, width: Math.max(...xs) - x, height: Math.max(...ys) - y };
}

export function cornersOf({ x, y, width, height }: Box): [first: Point, last: Point] {
  return [
    [x, y],
    [x + width, y + height],
  ];
}

export function isIn([x, y]: Point, box: Box, margin = 0): boolean {
  return (
    x >= box.x - margin &&
    x <= box.x + box.width + margin &&
    y >= box.y - margin &&
    y <= box.y + box.height + margin
  );
}
