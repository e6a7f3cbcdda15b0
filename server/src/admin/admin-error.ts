/** The operator's mistake, which is shown as a sentence with no stack trace. */
export class AdminError extends Error {}
