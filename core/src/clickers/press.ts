export const LETTERS = ['A', 'B', 'C', 'D'] as const;
export const BUTTONS = [...LETTERS, 'IDK'] as const;
export type Button = (typeof BUTTONS)[number];

/** One press of a button, however many times the clicker repeated it. */
export interface Press {
  button: Button;
  /** Clickers with four buttons say "I don't know" with a long press. */
  long: boolean;
  /** How long before it was heard the press was made. Null when the clicker does not say. */
  ageMs: number | null;
}

/** Something new from a clicker: a press, or a beacon that only says the clicker is there. */
export interface ClickerEvent {
  clickerId: string;
  /** Percent. Null when the clicker does not say. */
  battery: number | null;
  press: Press | null;
  heardAt: number;
}
