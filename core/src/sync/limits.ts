import type { TableName } from '../rows/tables';

/** Rows in one push, or in one page of a pull. */
export const MAX_BATCH_ROWS = 500;

/** A principal's rows are many and all small, so their pages may be longer. */
export const MAX_PRINCIPALS_ROWS = 4000;

/** A row of these can be fifty times the size of any other. */
export const BULKY_TABLES: TableName[] = [
  'sessions',
  'assignments',
  'assignmentItems',
  'tutorTurns',
  'lessonPlans',
];

export const MAX_BULKY_ROWS = 25;

/** Practice sheets are small, but to mark one the server has to generate its questions. */
export function maxPushedRowsOf(table: TableName): number {
  const isCostly = BULKY_TABLES.includes(table) || table === 'practiceSheets';
  return isCostly ? MAX_BULKY_ROWS : MAX_BATCH_ROWS;
}

/** The size of a push, both as it is sent and once it is inflated. */
export const MAX_PUSH_BYTES = 4 * 1024 * 1024;

/** Arrays and objects inside one another, in any request. */
export const MAX_JSON_DEPTH = 16;

/** Values in any request. A push of the largest size holds about 175,000 when it is all answers. */
export const MAX_JSON_VALUES = 250_000;
