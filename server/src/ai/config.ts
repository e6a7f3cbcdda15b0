import { z } from 'zod';
import type { Ai } from './provider';

const ANTHROPIC_URL = 'https://api.anthropic.com/v1';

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

export type ModelConfig = Extract<AiConfig, { AI_MODEL: string }>;

export async function configuredAi(config: AiConfig): Promise<Ai | undefined> {
  if (!('AI_MODEL' in config)) return undefined;
  // A server with no AI need not hold the providers' libraries in memory.
  const { configuredProvider } = await import('./model/configured-provider');
  return {
    provider: configuredProvider(config),
    concurrency: config.AI_CONCURRENCY,
    dailyRequests: config.AI_DAILY_REQUESTS,
  };
}
