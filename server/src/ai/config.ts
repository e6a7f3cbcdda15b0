import { createAnthropic } from '@ai-sdk/anthropic';
import { createOpenAICompatible } from '@ai-sdk/openai-compatible';
import { SECOND } from '@clicker/core/durations';
import { z } from 'zod';
import type { ModelSettings } from './model/ask';
import { modelProvider } from './model/model-provider';
import type { Ai } from './provider';

const ANTHROPIC_URL = 'https://api.anthropic.com/v1';

/** Ten questions with their solutions, in a script that takes many tokens. */
const MAX_OUTPUT_TOKENS = 16_000;

const PROVIDER_ADVICE =
  'Set AI_PROVIDER to openai-compatible or anthropic, or leave it unset for no AI.';
const URL_ADVICE = "Set AI_URL to the provider's address, such as http://127.0.0.1:8080/v1.";
const MODEL_ADVICE = "Set AI_MODEL to the name of one of the provider's models.";
const KEY_ADVICE = "Set AI_API_KEY to the provider's key.";

function wholeNumber(name: string, usual: number, most: number): z.ZodType<number> {
  const advice = `Set ${name} to a number from 1 to ${most}, or leave it unset for ${usual}.`;
  return z.coerce.number(advice).int(advice).min(1, advice).max(most, advice).default(usual);
}

const url = z.url({ protocol: /^https?$/, error: URL_ADVICE });

const common = z.object({
  AI_MODEL: z.string(MODEL_ADVICE).min(1, MODEL_ADVICE),
  AI_TIMEOUT_SECONDS: wholeNumber('AI_TIMEOUT_SECONDS', 120, 300),
  AI_CONCURRENCY: wholeNumber('AI_CONCURRENCY', 4, 200),
  AI_DAILY_REQUESTS: wholeNumber('AI_DAILY_REQUESTS', 5000, 10_000_000),
});

/** The environment variables that choose a provider. No message repeats a value. */
export const aiConfigSchema = z.discriminatedUnion(
  'AI_PROVIDER',
  [
    z.object({ AI_PROVIDER: z.literal('').optional() }),
    common.extend({
      AI_PROVIDER: z.literal('openai-compatible'),
      AI_URL: url,
      AI_API_KEY: z.string().optional(),
    }),
    common.extend({
      AI_PROVIDER: z.literal('anthropic'),
      AI_URL: url.default(ANTHROPIC_URL),
      AI_API_KEY: z.string(KEY_ADVICE).min(1, KEY_ADVICE),
    }),
  ],
  PROVIDER_ADVICE,
);

type AiConfig = z.infer<typeof aiConfigSchema>;

export function configuredAi(config: AiConfig): Ai | undefined {
  if (!('AI_MODEL' in config)) return undefined;
  return {
    provider: modelProvider(modelOf(config), config.AI_TIMEOUT_SECONDS * SECOND),
    concurrency: config.AI_CONCURRENCY,
    dailyRequests: config.AI_DAILY_REQUESTS,
  };
}

function modelOf(config: Extract<AiConfig, { AI_MODEL: string }>): ModelSettings {
  const address = { baseURL: config.AI_URL, apiKey: config.AI_API_KEY };
  if (config.AI_PROVIDER === 'anthropic') {
    return { model: createAnthropic(address)(config.AI_MODEL), maxOutputTokens: MAX_OUTPUT_TOKENS };
  }
  // No `max_tokens`: some of these servers refuse it, and others one above their context.
  const provider = createOpenAICompatible({
    ...address,
    name: 'configured',
    supportsStructuredOutputs: true,
  });
  return { model: provider(config.AI_MODEL) };
}
