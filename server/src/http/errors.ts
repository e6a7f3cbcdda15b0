import type { ErrorCode, ErrorReply } from '@clicker/core/api/errors';
import type { FastifyError, FastifyInstance } from 'fastify';

const ERRORS: Record<ErrorCode, { status: number; message: string }> = {
  invalidRequest: { status: 400, message: 'The request is not valid' },
  wrongCredentials: { status: 401, message: 'Wrong email or password' },
  wrongPassword: { status: 403, message: 'Wrong password' },
  wrongCode: { status: 403, message: 'The code is wrong, used or expired' },
  forbidden: { status: 403, message: 'This account may not do that' },
  signInNeeded: { status: 401, message: 'Sign in again' },
  notFound: { status: 404, message: 'There is nothing at this address' },
  emailTaken: { status: 409, message: 'An account with this email already exists' },
  usernameTaken: { status: 409, message: 'This username is taken' },
  cannotMerge: { status: 409, message: 'These entries cannot be merged' },
  classFull: { status: 409, message: 'The class is full' },
  tooManyLinks: { status: 409, message: 'No more parents or children can be linked' },
  accountGone: { status: 410, message: 'The server has no such account' },
  tooLarge: { status: 413, message: 'The request is too large' },
  updateNeeded: { status: 426, message: 'Update the app' },
  tooManyAttempts: { status: 429, message: 'Too many attempts. Try again later' },
  testRunning: { status: 409, message: 'The tutor is closed during a timed test' },
  aiNotSetUp: { status: 501, message: 'AI is not set up on this server' },
  aiBusy: { status: 503, message: 'Busy, try again' },
  serverError: { status: 500, message: 'Something went wrong on the server' },
};

/** Throw it to end a request with `{ code, message }`. */
export class HttpError extends Error {
  readonly code: ErrorCode;

  constructor(code: ErrorCode, message: string = ERRORS[code].message) {
    super(message);
    this.code = code;
  }
}

export function replyToErrors(server: FastifyInstance): void {
  server.setNotFoundHandler(() => {
    throw new HttpError('notFound');
  });

  server.setErrorHandler<FastifyError | HttpError>((error, request, reply) => {
    const { code, message } = error instanceof HttpError ? error : toHttpError(error);
    if (code === 'serverError') request.log.error({ err: error }, 'request failed');
    return reply.status(ERRORS[code].status).send({ code, message } satisfies ErrorReply);
  });
}

/** Fastify and its plugins give a status below 500 to what is the sender's fault. */
function toHttpError({ statusCode = 500, message }: FastifyError): HttpError {
  if (statusCode === ERRORS.tooLarge.status) return new HttpError('tooLarge');
  if (statusCode < 500) return new HttpError('invalidRequest', message);
  return new HttpError('serverError');
}
