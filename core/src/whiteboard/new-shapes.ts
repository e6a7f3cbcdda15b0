import type { Sketch, SketchShape } from '../ai/sketch';
import { buttonOf } from '../live/choice';
import type { Ink, Shape, Solid, SolidShape, TextShape } from '../rows/note';
import type { ShownQuestion } from '../rows/question';
import { sizeOfText } from './bounds';
import { boxAround, type Point } from './geometry';

const AT_ORIGIN = { x: 0, y: 0, scale: 1 };

/** Large, since points are whole numbers. It is shrunk to fit the screen when it is added. */
const SKETCH_SCALE = 7;
const SKETCH_LINE_WIDTH = 6;
const LABEL_SCALE = 1.5;
const ARROW_HEAD = 4;
const SIDES_OF_AN_ELLIPSE = 48;

export function textShape(text: string, ink: Ink): TextShape {
  return { ...AT_ORIGIN, kind: 'text', ink, text, figure: null, pictureId: null };
}

/** Without its key, since the class is watching. */
export function questionShape({
  stem,
  options,
  figure = null,
  pictureId = null,
}: ShownQuestion): TextShape {
  const lines = [stem, ...options.map((option, index) => `${buttonOf(index)}. ${option}`)];
  return { ...textShape(lines.join('\n'), 'black'), figure, pictureId };
}

export function solidShape(solid: Solid, ink: Ink): SolidShape {
  return { ...AT_ORIGIN, kind: 'solid', ink, solid, yaw: 0.35, pitch: 0.4 };
}

export function sketchShapes({ shapes }: Sketch): Shape[] {
  return shapes.map((shape) => {
    const { kind, ink, text } = shape;
    const points = pointsOf(shape).map(([x, y]): Point => [
      Math.round(x * SKETCH_SCALE),
      Math.round(y * SKETCH_SCALE),
    ]);
    if (kind !== 'label')
      return { ...AT_ORIGIN, kind: 'line', ink, width: SKETCH_LINE_WIDTH, points };

    const label = textShape(text, ink);
    const { x, y } = boxAround(points);
    const { width, height } = sizeOfText(label);
    return {
      ...label,
      scale: LABEL_SCALE,
      x: x - (width * LABEL_SCALE) / 2,
      y: y - (height * LABEL_SCALE) / 2,
    };
  });
}

function pointsOf(shape: SketchShape): Point[] {
  const points = shape.points.map(({ x, y }): Point => [x, y]);
  if (shape.kind === 'polygon') return [...points, ...points.slice(0, 1)];
  if (shape.kind === 'arrow') return [...points, ...headOf(points)];
  return shape.kind === 'ellipse' ? ellipseIn(points) : points;
}

function headOf(points: Point[]): Point[] {
  const [from, tip] = points.slice(-2);
  if (!from || !tip) return [];
  const back = Math.atan2(from[1] - tip[1], from[0] - tip[0]);
  const barb = (angle: number): Point => [
    tip[0] + ARROW_HEAD * Math.cos(angle),
    tip[1] + ARROW_HEAD * Math.sin(angle),
  ];
  return [barb(back - 0.5), tip, barb(back + 0.5)];
}

function ellipseIn(corners: Point[]): Point[] {
  const { x, y, width, height } = boxAround(corners);
  return Array.from({ length: SIDES_OF_AN_ELLIPSE + 1 }, (_empty, index) => {
    const angle = (2 * Math.PI * index) / SIDES_OF_AN_ELLIPSE;
    return [x + (width * (1 + Math.cos(angle))) / 2, y + (height * (1 + Math.sin(angle))) / 2];
  });
}
