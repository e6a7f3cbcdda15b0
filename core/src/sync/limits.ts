/** Rows in one push, or in one page of a pull. */
export const MAX_BATCH_ROWS = 500;

/** Of those rows. A session holds its questions, and can be fifty times the size of any other row. */
export const MAX_BATCH_SESSIONS = 25;

/** The size of a push, both as it is sent and once it is inflated. */
export const MAX_PUSH_BYTES = 4 * 1024 * 1024;

/** Arrays and objects inside one another, in any request. */
export const MAX_JSON_DEPTH = 16;

/** Values in any request. A push of the largest size holds about 175,000 when it is all answers. */
export const MAX_JSON_VALUES = 250_000;
