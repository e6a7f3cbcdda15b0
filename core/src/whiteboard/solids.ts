import type { Solid, SolidShape } from '../rows/note';
import type { Point } from './geometry';

/** The side of the square in which a solid is drawn, however it is turned. */
export const SOLID_SIZE = 200;

const SIDES_OF_A_CIRCLE = 48;

/** Each lies within a ball of radius 1. The y axis points up, and z at the viewer. */
type Vertex = [x: number, y: number, z: number];

type Turn = Pick<SolidShape, 'yaw' | 'pitch'>;

const PRISMS: Record<
  Exclude<Solid, 'sphere'>,
  { sides: number; top: number; base: number; height: number }
> = {
  cube: { sides: 4, top: 0.8, base: 0.8, height: 0.8 * Math.SQRT2 },
  cylinder: { sides: SIDES_OF_A_CIRCLE, top: 0.58, base: 0.58, height: 1.5 },
  cone: { sides: SIDES_OF_A_CIRCLE, top: 0, base: 0.62, height: 1.5 },
};

export interface Edge {
  ends: [Point, Point];
  isHidden: boolean;
}

export interface SolidDrawing {
  /** Those that face the viewer. `shade` runs from 0 in full light to 1. */
  faces: { corners: Point[]; shade: number }[];
  edges: Edge[];
}

/** As a textbook draws it: without perspective, and with the hidden edges marked. */
export function drawSolid({ solid, ...turn }: Pick<SolidShape, 'solid'> & Turn): SolidDrawing {
  return solid === 'sphere' ? drawSphere(turn) : drawPrism(PRISMS[solid], turn);
}

function drawPrism(
  { sides, top, base, height }: (typeof PRISMS)['cube'],
  turn: Turn,
): SolidDrawing {
  const onTop = (index: number): Vertex => turned(onRing(index / sides, top, height / 2), turn);
  const onBase = (index: number): Vertex => turned(onRing(index / sides, base, -height / 2), turn);
  const sideNormal = (index: number): Vertex =>
    turned(onRing((index + 0.5) / sides, height, base - top), turn);
  const up = turned([0, 1, 0], turn);
  const down = turned([0, -1, 0], turn);
  const indices = upTo(sides);

  const faces = [
    { normal: up, vertices: top > 0 ? indices.map(onTop) : [] },
    { normal: down, vertices: indices.map(onBase) },
    ...indices.map((index) => ({
      normal: sideNormal(index),
      vertices: [onTop(index), onTop(index + 1), onBase(index + 1), onBase(index)],
    })),
  ];

  const edges: Edge[] = [];
  for (const index of indices) {
    const isSeen = facesViewer(sideNormal(index));
    const isLastSeen = facesViewer(sideNormal(index - 1));
    edges.push(edgeOf(onBase(index), onBase(index + 1), isSeen || facesViewer(down)));
    if (top > 0) edges.push(edgeOf(onTop(index), onTop(index + 1), isSeen || facesViewer(up)));
    // A curved side has a line only where it turns out of sight.
    if (sides < SIDES_OF_A_CIRCLE || isSeen !== isLastSeen) {
      edges.push(edgeOf(onTop(index), onBase(index), isSeen || isLastSeen));
    }
  }

  return {
    edges,
    faces: faces
      .filter(({ normal, vertices }) => facesViewer(normal) && vertices.length > 0)
      .map(({ normal, vertices }) => ({ corners: vertices.map(onPage), shade: shadeOf(normal) })),
  };
}

function drawSphere(turn: Turn): SolidDrawing {
  const onEquator = (index: number): Vertex => onRing(index / SIDES_OF_A_CIRCLE, 0.85, 0);
  function onMeridian(index: number): Vertex {
    const [x, , z] = onEquator(index);
    return [x, z, 0];
  }

  const indices = upTo(SIDES_OF_A_CIRCLE);
  const rim = indices.map((index) => edgeOf(onMeridian(index), onMeridian(index + 1), true));
  const circles = [onEquator, onMeridian].flatMap((onCircle) =>
    indices.map((index) =>
      edgeOf(
        turned(onCircle(index), turn),
        turned(onCircle(index + 1), turn),
        facesViewer(turned(onCircle(index + 0.5), turn)),
      ),
    ),
  );
  return {
    faces: [{ corners: rim.map(({ ends }) => ends[0]), shade: 0.4 }],
    edges: [...rim, ...circles],
  };
}

function upTo(count: number): number[] {
  return Array.from({ length: count }, (_empty, index) => index);
}

function onRing(turns: number, radius: number, y: number): Vertex {
  const angle = 2 * Math.PI * turns;
  return [radius * Math.cos(angle), y, radius * Math.sin(angle)];
}

function turned([x, y, z]: Vertex, { yaw, pitch }: Turn): Vertex {
  const depth = z * Math.cos(yaw) - x * Math.sin(yaw);
  return [
    x * Math.cos(yaw) + z * Math.sin(yaw),
    y * Math.cos(pitch) - depth * Math.sin(pitch),
    y * Math.sin(pitch) + depth * Math.cos(pitch),
  ];
}

function facesViewer([, , z]: Vertex): boolean {
  return z > 0;
}

/** The light comes from the upper left. */
function shadeOf([x, y, z]: Vertex): number {
  return 0.5 + (0.3 * x - 0.4 * y) / Math.hypot(x, y, z);
}

function onPage([x, y]: Vertex): Point {
  return [((1 + x) * SOLID_SIZE) / 2, ((1 - y) * SOLID_SIZE) / 2];
}

function edgeOf(from: Vertex, to: Vertex, isSeen: boolean): Edge {
  return { ends: [onPage(from), onPage(to)], isHidden: !isSeen };
}
