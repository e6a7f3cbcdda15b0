import { DrizzleQueryError } from 'drizzle-orm';
import type { FastifyServerOptions } from 'fastify';
import { DatabaseError } from 'pg';

/** Takes one line of JSON at a time. */
export interface LogDestination {
  write: (line: string) => void;
}

type LoggedError = Record<'type' | 'message' | 'stack', string>;

/** Logs hold no header, query string, body or SQL parameter. */
export function loggerOptions(stream: LogDestination): FastifyServerOptions['logger'] {
  return {
    stream,
    serializers: {
      req: (request) => ({ method: request.method, url: request.routeOptions.url }),
      err: describeError,
    },
  };
}

export function describeError(error: Error): LoggedError {
  const { name, message, stack = '' } = error;
  if (!(error instanceof DrizzleQueryError)) return { type: name, message, stack };

  // drizzle's message lists the query's parameters, and PostgreSQL's own may quote a value.
  const { cause, query } = error;
  const reason = cause instanceof DatabaseError ? `SQLSTATE ${String(cause.code)}` : String(cause);
  return {
    type: 'QueryError',
    message: `${reason} in ${query}`,
    stack: stack.replace(message, ''),
  };
}
