import type { AiInputs, AiResults, AiTask } from '@clicker/core/ai/tasks';
import type { AiFailure } from '@clicker/core/api/ai';

export interface Work {
  /** Fires when the job is cancelled, or the server is closing. */
  signal: AbortSignal;
  /** From 0 to 1. */
  onProgress: (progress: number) => void;
}

/** A method for each of the five tasks. Each rejects with an `AiError`. */
export type AiProvider = {
  [Task in AiTask]: (input: AiInputs[Task], work: Work) => Promise<AiResults[Task]>;
};

export interface Ai {
  provider: AiProvider;
  /** Jobs that one process runs at a time. */
  concurrency: number;
  /** For all users together. */
  dailyRequests: number;
}

/** The user is told the failure. The message is for the operator, and holds no user's text. */
export class AiError extends Error {
  override readonly name = 'AiError';
  readonly failure: AiFailure;

  constructor(failure: AiFailure, message: string) {
    super(message);
    this.failure = failure;
  }
}
