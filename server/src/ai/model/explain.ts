import { APICallError, type FinishReason, NoObjectGeneratedError, RetryError } from 'ai';
import type { Prompt } from '../prompts/prompt';
import { AiError } from '../provider';

/** There is no status for it: llama.cpp answers 500 to a picture it cannot see, and others 400. */
const ABOUT_PICTURES = /\b(images?|image_url|vision|multi-?modal)\b/i;

/** The SDK's errors hold the whole request, so nothing of their text is passed on. */
export function explain(error: unknown, prompt: Prompt): AiError {
  if (RetryError.isInstance(error)) return explain(error.lastError, prompt);
  if (APICallError.isInstance(error)) return explainCall(error, prompt);
  if (NoObjectGeneratedError.isInstance(error)) {
    return explainFinish(error.finishReason);
  }
  const name = error instanceof Error ? error.name : typeof error;
  return new AiError('busy', `The call to the AI provider failed with ${name}.`);
}

export function explainFinish(reason: FinishReason | undefined): AiError {
  if (reason === 'content-filter') return new AiError('refused', 'The model declined to answer.');
  if (reason === 'length') {
    return new AiError('unusable', "The model's reply was cut off. Its context may be too small.");
  }
  return new AiError('unusable', "The model's reply was not the JSON that was asked for.");
}

function explainCall(
  { statusCode, isRetryable, responseBody = '' }: APICallError,
  { photo }: Prompt,
): AiError {
  if (statusCode === undefined) return new AiError('busy', 'Nothing answers at AI_URL.');

  const answered = `The AI provider answered ${statusCode}.`;
  if (statusCode === 401 || statusCode === 403) {
    return new AiError('misconfigured', `${answered} Check AI_API_KEY.`);
  }
  if (statusCode === 404)
    return new AiError('misconfigured', `${answered} Check AI_MODEL and AI_URL.`);
  if (photo && [400, 500].includes(statusCode) && ABOUT_PICTURES.test(responseBody)) {
    return new AiError('noPhotos', `${answered} AI_MODEL does not seem to read pictures.`);
  }
  if (isRetryable) return new AiError('busy', answered);
  return new AiError(
    'misconfigured',
    `${answered} Check AI_URL and the account's credit, and that AI_MODEL exists and takes a JSON schema.`,
  );
}
