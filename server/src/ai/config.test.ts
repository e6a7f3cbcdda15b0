import { expect, test } from 'vitest';
import { aiConfigSchema, configuredAi } from './config';

function adviceFor(environment) {
  return aiConfigSchema.safeParse(environment).error?.issues.map(({ message }) => message);
}

test.each([{}, { AI_PROVIDER: '', AI_MODEL: 'left over' }])(
  '%j means no AI',
  async (environment) => {
    expect(await configuredAi(aiConfigSchema.parse(environment))).toBeUndefined();
  },
);

test("a school's own model needs no key", async () => {
  const environment = {
    AI_PROVIDER: 'openai-compatible',
    AI_URL: 'http://127.0.0.1:8080/v1',
    AI_MODEL: 'any',
  };

  expect(await configuredAi(aiConfigSchema.parse(environment))).toMatchObject({ concurrency: 4 });
});

test.each([
  ['AI_PROVIDER', { AI_PROVIDER: 'other' }],
  ['AI_URL', { AI_PROVIDER: 'openai-compatible', AI_MODEL: 'any' }],
  ['AI_MODEL', { AI_PROVIDER: 'anthropic', AI_API_KEY: 'key' }],
  ['AI_API_KEY', { AI_PROVIDER: 'anthropic', AI_MODEL: 'any' }],
  [
    'AI_CONCURRENCY',
    { AI_PROVIDER: 'anthropic', AI_MODEL: 'any', AI_API_KEY: 'key', AI_CONCURRENCY: 'many' },
  ],
])('a missing or wrong %s is named', (name, environment) => {
  expect(adviceFor(environment)).toEqual([expect.stringContaining(`Set ${name} to`)]);
});
