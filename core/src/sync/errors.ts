import { z } from 'zod';

/** The body of every reply whose status is 400 or above. */
export const errorReplySchema = z.object({
  code: z.enum([
    'invalidRequest',
    'wrongCredentials',
    'signInNeeded',
    'notFound',
    'emailTaken',
    'tooLarge',
    'updateNeeded',
    'serverError',
  ]),
  /** In English. The app shows its own translation of the code. */
  message: z.string(),
});

export type ErrorReply = z.infer<typeof errorReplySchema>;
export type ErrorCode = ErrorReply['code'];
