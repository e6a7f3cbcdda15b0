/** The content team's mistake, which is shown as a sentence with no stack trace. */
export class ContentError extends Error {}
