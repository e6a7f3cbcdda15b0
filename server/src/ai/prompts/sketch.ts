import { SHAPE_KINDS, SKETCH_SIZE, type SketchOrder } from '@clicker/core/ai/sketch';
import { INKS } from '@clicker/core/rows/note';
import { z } from 'zod';
import { DATA_RULE, languageRule, type Prompt } from './prompt';

const shape = z.object({
  shapes: z.array(
    z.object({
      kind: z.enum(SHAPE_KINDS),
      ink: z.enum(INKS),
      points: z.array(z.object({ x: z.number(), y: z.number() })),
      text: z.string(),
    }),
  ),
});

export function sketchPrompt({ prompt, language }: SketchOrder): Prompt {
  const instructions = `You draw what "prompt" describes, as a simple labelled diagram for a school whiteboard.
Both x and y run from 0 to ${SKETCH_SIZE}, and y grows downwards. Use most of that square, and at most 40 "shapes". They are outlines, with no fill.

Each has a "kind", an "ink", its "points" and a "text", which is empty for all but labels:
- "line" runs through two or more points. Use many for a curve.
- "arrow" is a line with a head at its last point.
- "polygon" joins three or more corners.
- "ellipse" has two points, the opposite corners of the box around it.
- "label" has one point, its centre, and one to three words. A letter is about 2.5 wide and 5 high. Keep labels clear of lines and of each other.

Label in the language of "prompt". If that is unclear: ${languageRule(language)}
${DATA_RULE}`;

  return { instructions, shape, data: { prompt } };
}
