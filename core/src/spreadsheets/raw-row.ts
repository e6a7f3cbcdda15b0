/** A cell that no longer holds what was typed, as when Excel turns 1/2 into the 2nd of January. */
export interface SpoiltCell {
  spoilt: 'date' | 'formula';
}

/** Trimmed, and empty where nothing was typed. */
export type Cell = string | SpoiltCell;

/** A row that has something in it. */
export interface RawRow {
  /** As a spreadsheet shows it: from 1, with empty rows counted. */
  number: number;
  cells: Cell[];
}
