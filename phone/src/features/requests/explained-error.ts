/** Its message is already in the user's words. */
export class ExplainedError extends Error {}
