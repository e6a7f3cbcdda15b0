import { createAnthropic } from '@ai-sdk/anthropic';
import { createOpenAICompatible } from '@ai-sdk/openai-compatible';
import { SECOND } from '@clicker/core/durations';
import type { ModelConfig } from '../config';
import type { AiProvider } from '../provider';
import type { ModelSettings } from './ask';
import { modelProvider } from './model-provider';

/** Ten questions with their solutions, in a script that takes many tokens. */
const MAX_OUTPUT_TOKENS = 16_000;

export function configuredProvider(config: ModelConfig): AiProvider {
  return modelProvider(modelOf(config), config.AI_TIMEOUT_SECONDS * SECOND);
}

function modelOf(config: ModelConfig): ModelSettings {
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
