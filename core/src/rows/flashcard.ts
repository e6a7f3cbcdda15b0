import { v5 as uuidFromName } from 'uuid';
import { z } from 'zod';
import { id, syncedRow, text, timestamp } from './fields';

/** The front is as long as a stem, since a question with no flashcard of its own becomes one. */
export const cardSidesSchema = z.object({ front: text(1000), back: text(500) });

export type CardSides = z.infer<typeof cardSidesSchema>;

/** How well a card is known, in the terms of the FSRS scheduler. */
const scheduleSchema = z.object({
  stability: z.number().positive().max(1e6),
  difficulty: z.number().min(1).max(10),
  reviewedAt: timestamp,
  dueAt: timestamp,
});

export type Schedule = z.infer<typeof scheduleSchema>;

/** A card that a student has reviewed. One that is only waiting for its first review has no row. */
export const flashcardSchema = syncedRow.extend({
  ...cardSidesSchema.shape,
  ...scheduleSchema.shape,
  studentId: id,
});

export type Flashcard = z.infer<typeof flashcardSchema>;

/** Many questions share one card, and so have one key. */
export function cardKey({ front, back }: CardSides): string {
  return `${front}\n${back}`;
}

export function flashcardId(studentId: string, sides: CardSides): string {
  return uuidFromName(cardKey(sides), studentId);
}
