import type { ErrorReply } from '@clicker/core/api/errors';
import type { FastifyReply, FastifySchema } from 'fastify';
import { z } from 'zod';
import { HttpError } from '../http/errors';
import type { FileReply } from './files';

const UNMET_REQUEST: ErrorReply = {
  code: 'invalidRequest',
  message: "The file does not meet the request's range or condition",
};

export function fileResponse(mediaType: string): FastifySchema['response'] {
  return { 200: { content: { [mediaType]: { schema: z.file() } } } };
}

/** `headers` go only with the file itself, never with an error. */
export function sendFile(
  reply: FastifyReply,
  file: FileReply | null,
  headers: Record<string, string>,
): FastifyReply {
  if (!file) throw new HttpError('notFound');

  reply.status(file.statusCode).headers(file.headers);
  if (file.statusCode >= 400) return reply.type('application/json').send(UNMET_REQUEST);
  return reply.headers(headers).send(file.stream);
}
