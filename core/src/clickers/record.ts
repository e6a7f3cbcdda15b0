import type { ClickerEvent } from './press';

/** What one advertisement from a clicker says, in either format. Most records are repeats. */
export interface ClickerRecord extends ClickerEvent {
  /** 0–255, and wraps around. */
  seq: number;
  /** Changes at each power-up. Null in a format that has none. */
  boot: number | null;
}
