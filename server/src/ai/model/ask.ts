import { PICTURE_TYPE } from '@clicker/core/pictures/jpeg';
import { generateText, type LanguageModel, Output, type UserContent } from 'ai';
import type { z } from 'zod';
import type { Prompt } from '../prompts/prompt';
import { AiError } from '../provider';
import { explain, explainFinish } from './explain';

export interface ModelSettings {
  model: LanguageModel;
  maxOutputTokens?: number;
}

/** Puts a prompt to the model, and gives its reply once that has passed `schema`. */
export type Ask = <Result>(
  prompt: Prompt,
  schema: z.ZodType<Result>,
  signal: AbortSignal,
) => Promise<Result>;

export function askerOf(settings: ModelSettings, timeoutMs: number): Ask {
  const askOnce: Ask = async (prompt, schema, signal) => {
    const deadline = AbortSignal.timeout(timeoutMs);
    const reply = await generateText({
      ...settings,
      system: prompt.instructions,
      messages: [{ role: 'user', content: contentOf(prompt) }],
      output: Output.object({ schema: prompt.shape }),
      abortSignal: AbortSignal.any([signal, deadline]),
    }).catch((error: unknown) => {
      if (!deadline.aborted) throw explain(error, prompt);
      throw new AiError('tooSlow', 'The model did not answer within AI_TIMEOUT_SECONDS.');
    });
    if (reply.finishReason !== 'stop') throw explainFinish(reply.finishReason);

    const { data, error } = schema.safeParse(reply.output);
    if (!error) return data;
    const places = error.issues.map(({ path }) => path.join('.')).join(', ');
    throw new AiError('unusable', `The model's reply failed our checks at: ${places}`);
  };

  // A model that slips once often gets it right the next time.
  return (...question) =>
    askOnce(...question).catch((error: unknown) => {
      if (error instanceof AiError && error.failure === 'unusable') return askOnce(...question);
      throw error;
    });
}

function contentOf({ data, photo }: Prompt): UserContent {
  const text = { type: 'text', text: JSON.stringify(data) } as const;
  if (!photo) return [text];
  // As bytes, since the SDK would fetch a string that is an address.
  return [{ type: 'image', image: Buffer.from(photo, 'base64'), mediaType: PICTURE_TYPE }, text];
}
