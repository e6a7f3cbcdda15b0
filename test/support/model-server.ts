import { aiConfigSchema, configuredAi } from '@clicker/server/ai/config';
import Fastify from 'fastify';
import { onTestFinished } from 'vitest';

export const API_KEY = 'a-key-for-tests';

/** What each protocol sends, by its SDK's types and its documented errors. */
export const PROTOCOLS = {
  'openai-compatible': {
    path: '/v1/chat/completions',
    keyIn: (headers) => headers.authorization.replace('Bearer ', ''),
    error: (message) => ({ error: { message, type: 'error' } }),
    reply: ({ text, ending }) => ({
      id: 'chatcmpl-1',
      choices: [
        {
          index: 0,
          message:
            ending === 'refused'
              ? { role: 'assistant', content: null, refusal: "I can't help with that." }
              : { role: 'assistant', content: text },
          finish_reason: ending === 'cutOff' ? 'length' : 'stop',
        },
      ],
    }),
  },
  anthropic: {
    path: '/v1/messages',
    keyIn: (headers) => headers['x-api-key'],
    error: (message) => ({ type: 'error', error: { type: 'api_error', message } }),
    reply: ({ text, ending }) => ({
      type: 'message',
      id: 'msg_1',
      role: 'assistant',
      content: ending === 'refused' ? [] : [{ type: 'text', text }],
      stop_reason: { cutOff: 'max_tokens', refused: 'refusal' }[ending] ?? 'end_turn',
      usage: { input_tokens: 1, output_tokens: 1 },
    }),
  },
};

/**
 * The production provider, calling a model on a loopback port. That gives the `answers` in turn,
 * and the last one ever after. Each is `{ json }`, `{ text, ending }`, `{ status }` or "silence".
 */
export async function modelAnswering(protocolName, answers, environment = {}) {
  const protocol = PROTOCOLS[protocolName];
  const requests = [];
  const server = Fastify({ forceCloseConnections: true });
  server.post(protocol.path, ({ body, headers }, reply) => {
    const answer = answers[requests.length] ?? answers.at(-1);
    requests.push({ body, headers });
    if (answer === 'silence') return;
    const { status, message = 'Failed', json, ...rest } = answer;
    if (status) reply.status(status).header('retry-after', '0').send(protocol.error(message));
    else reply.send(protocol.reply({ text: JSON.stringify(json), ...rest }));
  });
  const url = await server.listen({ host: '127.0.0.1', port: 0 });
  onTestFinished(() => server.close());

  const config = aiConfigSchema.parse({
    AI_PROVIDER: protocolName,
    AI_URL: `${url}/v1`,
    AI_MODEL: 'claude-sonnet-4-5',
    AI_API_KEY: API_KEY,
    ...environment,
  });
  const ai = await configuredAi(config);
  return { ai, provider: ai.provider, requests };
}
