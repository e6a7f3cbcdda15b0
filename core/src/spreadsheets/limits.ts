/** A workbook is held in memory whole. A CSV file is not, and may be of any length. */
export const MAX_XLSX_BYTES = 10_000_000;
export const MAX_XLSX_INFLATED_BYTES = 50_000_000;
export const MAX_XLSX_ROWS = 100_000;
export const MAX_XLSX_COLUMNS = 200;

/** In characters. */
export const MAX_CSV_ROW_LENGTH = 100_000;

/** How many rows of titles and instructions may stand above the header. */
export const MAX_TITLE_ROWS = 50;
