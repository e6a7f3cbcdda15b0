import { MAX_JSON_DEPTH, MAX_JSON_VALUES } from '@clicker/core/sync/limits';
import type { FastifyInstance } from 'fastify';
import { HttpError } from './errors';

const TOO_COMPLEX = `JSON may nest ${MAX_JSON_DEPTH} deep and hold ${MAX_JSON_VALUES} values`;

/** Refuses, before parsing it, JSON that would be costly to validate for all its small size. */
export function acceptBoundedJson(server: FastifyInstance): void {
  const parseJson = server.getDefaultJsonParser('error', 'error');

  server.removeAllContentTypeParsers();
  server.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) => {
      if (isTooComplex(body)) {
        done(new HttpError('tooLarge', TOO_COMPLEX));
      } else {
        void parseJson(request, body, done);
      }
    },
  );
}

function isTooComplex(json: string): boolean {
  let depth = 0;
  let values = 1;
  let inString = false;
  for (let index = 0; index < json.length; index++) {
    const character = json[index];
    if (character === '\\') index++;
    else if (character === '"') inString = !inString;
    else if (inString) continue;
    else if (character === ',') values++;
    else if (character === '[' || character === '{') depth++;
    else if (character === ']' || character === '}') depth--;

    if (depth > MAX_JSON_DEPTH || values > MAX_JSON_VALUES) return true;
  }
  return false;
}
