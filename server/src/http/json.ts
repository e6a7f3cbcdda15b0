import { MAX_JSON_DEPTH } from '@clicker/core/sync/limits';
import type { FastifyInstance } from 'fastify';
import { HttpError } from './errors';

/** Refuses deep nesting before it is parsed, since whatever walks the result would recurse. */
export function acceptShallowJson(server: FastifyInstance): void {
  const parseJson = server.getDefaultJsonParser('error', 'error');

  server.removeAllContentTypeParsers();
  server.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) => {
      if (nestsDeeperThan(MAX_JSON_DEPTH, body)) {
        done(new HttpError('tooLarge', `JSON may nest at most ${MAX_JSON_DEPTH} levels deep`));
      } else {
        void parseJson(request, body, done);
      }
    },
  );
}

function nestsDeeperThan(maxDepth: number, json: string): boolean {
  let depth = 0;
  let inString = false;
  for (let index = 0; index < json.length && depth <= maxDepth; index++) {
    const character = json[index];
    if (character === '\\') index++;
    else if (character === '"') inString = !inString;
    else if (inString) continue;
    else if (character === '[' || character === '{') depth++;
    else if (character === ']' || character === '}') depth--;
  }
  return depth > maxDepth;
}
