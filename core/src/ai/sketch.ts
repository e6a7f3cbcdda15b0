import { z } from 'zod';
import { text } from '../rows/fields';
import { INKS } from '../rows/note';
import { audienceSchema, modelText } from './fields';

/** A sketch is drawn in a square of this side, with y growing downwards. */
export const SKETCH_SIZE = 100;

export const SHAPE_KINDS = ['line', 'arrow', 'polygon', 'ellipse', 'label'] as const;

const FEWEST_POINTS = { line: 2, arrow: 2, polygon: 3, ellipse: 2, label: 1 };

export const sketchOrderSchema = z.object({
  prompt: text(300),
  language: audienceSchema.shape.language,
});

export type SketchOrder = z.infer<typeof sketchOrderSchema>;

const coordinate = z.number().min(0).max(SKETCH_SIZE);

const shapeSchema = z
  .object({
    kind: z.enum(SHAPE_KINDS),
    ink: z.enum(INKS),
    /** An ellipse has two opposite corners of its box, and a label its centre. */
    points: z.array(z.object({ x: coordinate, y: coordinate })).max(60),
    text: z.literal('').or(modelText(100)),
  })
  .refine(({ kind, points }) => points.length >= FEWEST_POINTS[kind])
  .refine((shape) => shape.kind !== 'label' || shape.text !== '');

export type SketchShape = z.infer<typeof shapeSchema>;

export const sketchSchema = z.object({ shapes: z.array(shapeSchema).min(1).max(80) });

export type Sketch = z.infer<typeof sketchSchema>;
