import { z } from 'zod';
import { MAX_PICTURE_BYTES } from '../pictures/limits';
import { text } from '../rows/fields';
import {
  MAX_MATERIAL_LENGTH,
  MAX_QUESTION_LENGTH,
  MAX_STEP_LENGTH,
  MAX_STEPS,
  tutorTurnSchema,
} from '../rows/tutor-turn';
import { audienceSchema, modelText } from './fields';

const MAX_EARLIER_TURNS = 8;

/** The first three bytes of every JPEG. */
const JPEG_START = '/9j/';

const earlierTurnSchema = tutorTurnSchema.pick({ question: true, material: true, steps: true });

type EarlierTurn = z.infer<typeof earlierTurnSchema>;

export const doubtSchema = audienceSchema.extend({
  question: text(MAX_QUESTION_LENGTH),
  material: tutorTurnSchema.shape.material,
  audio: z.boolean(),
  photo: z
    .base64()
    .max(Math.ceil(MAX_PICTURE_BYTES / 3) * 4)
    .startsWith(JPEG_START)
    .nullable(),
  earlier: z.array(earlierTurnSchema).max(MAX_EARLIER_TURNS),
});

/** A pupil's message, with as much of the conversation as it takes to follow it. */
export type Doubt = z.infer<typeof doubtSchema>;

const steps = z.array(modelText(MAX_STEP_LENGTH)).max(MAX_STEPS);
const photoText = text(MAX_MATERIAL_LENGTH).catch('');

export const tutorReplySchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('schoolwork'), photoText, steps: steps.min(1) }),
  // This verdict must get through, whatever is wrong with its words.
  z.object({ kind: z.literal('distress'), photoText, steps: steps.catch([]) }),
  // A model may call a message off topic and answer it all the same.
  z.object({ kind: z.literal('offTopic'), photoText, steps: steps.max(0).catch([]) }),
]);

export type TutorReply = z.infer<typeof tutorReplySchema>;

/** The latest turns, and the first, which says what the conversation is about. */
export function contextOf(turns: readonly EarlierTurn[]): EarlierTurn[] {
  return turns
    .filter((_turn, index) => index === 0 || index > turns.length - MAX_EARLIER_TURNS)
    .map((turn) => earlierTurnSchema.parse(turn));
}
