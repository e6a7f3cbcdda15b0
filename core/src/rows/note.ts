import { z } from 'zod';
import { id, name, syncedRow, text, timestamp } from './fields';
import { figureSchema } from './figure';

export const MAX_SHAPES = 5000;
export const MAX_STROKE_POINTS = 400;
const MAX_BOARD_TEXT = 2500;

export const INKS = ['black', 'blue', 'red', 'green', 'orange'] as const;
export type Ink = (typeof INKS)[number];

export const SOLIDS = ['cube', 'cylinder', 'cone', 'sphere'] as const;
export type Solid = (typeof SOLIDS)[number];

/** A whiteboard. What is drawn on it is in `noteShapes`, so that a new stroke uploads only itself. */
export const noteSchema = syncedRow.extend({
  ownerId: id,
  title: name,
  /** The server alone sets it. */
  shareCode: z.string().max(20).nullable(),
});

export type Note = z.infer<typeof noteSchema>;

/** A shape is drawn from its own origin, enlarged by `scale`, and put at `x` and `y` on the board. */
const placed = z.object({
  x: z.number(),
  y: z.number(),
  scale: z.number().positive(),
  ink: z.enum(INKS),
});

export const boardText = text(MAX_BOARD_TEXT);

const shapeSchema = z.discriminatedUnion('kind', [
  placed.extend({
    /** A stroke is smoothed, and a line keeps its corners. */
    kind: z.enum(['stroke', 'line']),
    width: z.int().min(1).max(50),
    points: z
      .array(z.tuple([z.int32(), z.int32()]))
      .min(1)
      .max(MAX_STROKE_POINTS),
  }),
  placed.extend({
    kind: z.literal('text'),
    text: boardText,
    figure: figureSchema.nullable(),
    pictureId: id.nullable(),
  }),
  placed.extend({
    kind: z.literal('solid'),
    solid: z.enum(SOLIDS),
    yaw: z.number(),
    pitch: z.number(),
  }),
]);

export type Shape = z.infer<typeof shapeSchema>;
export type Stroke = Extract<Shape, { width: number }>;
export type TextShape = Extract<Shape, { kind: 'text' }>;
export type SolidShape = Extract<Shape, { kind: 'solid' }>;

export const itemSchema = z.object({
  id,
  /** Later ones lie on top. */
  drawnAt: timestamp,
  shape: shapeSchema,
});

/** A shape on a board. */
export type Item = z.infer<typeof itemSchema>;

export const noteShapeSchema = syncedRow.extend({
  ownerId: id,
  noteId: id,
  drawnAt: timestamp,
  /** Null once it is erased. */
  shape: shapeSchema.nullable(),
});

export type NoteShape = z.infer<typeof noteShapeSchema>;
