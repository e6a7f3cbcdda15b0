import { z } from 'zod';
import { text } from './fields';

export const FIGURE_WIDTH = 320;
const MAX_FIGURE_HEIGHT = 240;

const coordinate = z.number().min(0).max(FIGURE_WIDTH);
const point = z.tuple([coordinate, coordinate]);

/** From the top left corner, with y growing downwards. */
export type Point = z.infer<typeof point>;

/** Named by purpose, so that the app can draw a figure in light and in dark mode. */
const paintSchema = z.object({
  fill: z.enum(['shade', 'accent', 'ink']).optional(),
  /** A plain line when left out. */
  stroke: z.enum(['faint', 'dashed', 'bold', 'accent', 'none']).optional(),
});

export type Paint = z.infer<typeof paintSchema>;

const shapeSchema = z.discriminatedUnion('kind', [
  paintSchema.extend({ kind: z.enum(['line', 'polygon']), points: z.array(point).min(2).max(100) }),
  paintSchema.extend({ kind: z.literal('circle'), centre: point, radius: coordinate }),
  z.object({
    kind: z.literal('label'),
    centre: point,
    text: text(40),
    size: z.number().min(10).max(60),
  }),
]);

export type Shape = z.infer<typeof shapeSchema>;

/** A drawing that is part of a question. It is data, so it syncs and freezes with the question. */
export const figureSchema = z.object({
  height: z.number().min(20).max(MAX_FIGURE_HEIGHT),
  shapes: z.array(shapeSchema).max(200),
});

export type Figure = z.infer<typeof figureSchema>;
