import type { ErrorCode } from '@clicker/core/api/errors';

/** `offline` also covers a network that answers in the server's place, such as a Wi-Fi login. */
export type ApiProblem = 'offline' | 'timeout' | ErrorCode;

/** The only error that a call to the server rejects with. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly problem: ApiProblem;

  constructor(problem: ApiProblem, options?: ErrorOptions) {
    super(`The request failed: ${problem}`, options);
    this.problem = problem;
  }
}

export function hasProblem(error: unknown, problem: ApiProblem): boolean {
  return error instanceof ApiError && error.problem === problem;
}
