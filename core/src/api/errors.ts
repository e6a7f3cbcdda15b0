import { z } from 'zod';

/** The body of every reply whose status is 400 or above. */
export const errorReplySchema = z.object({
  code: z.enum([
    'invalidRequest',
    'wrongCredentials',
    'wrongPassword',
    /** Unknown, used or expired. A guesser is not told which. */
    'wrongCode',
    'signInNeeded',
    'forbidden',
    'notFound',
    'accountGone',
    'emailTaken',
    'usernameTaken',
    'cannotMerge',
    'classFull',
    'tooManyLinks',
    'tooLarge',
    'updateNeeded',
    'tooManyAttempts',
    'aiNotSetUp',
    'aiBusy',
    'testRunning',
    'serverError',
  ]),
  /** In English. The app shows its own translation of the code. */
  message: z.string(),
});

export type ErrorReply = z.infer<typeof errorReplySchema>;
export type ErrorCode = ErrorReply['code'];
