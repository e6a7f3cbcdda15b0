import { errorReplySchema } from '@clicker/core/api/errors';
import ky, { type Options } from 'ky';
import type { z } from 'zod';
import type { Network } from '../device/device';
import { ApiError, type ApiProblem } from './api-error';

const TIMEOUT_MS = 10_000;

const CONTENT_TOO_LARGE = 413;
const NETWORK_LOGIN_REQUIRED = 511;

export type Server = Pick<Network, 'serverUrl' | 'fetch'>;

interface Reply {
  ok: boolean;
  status: number;
  text: string;
}

/** Makes one attempt, and gives the reply once it has passed `replySchema`. */
export async function request<Result>(
  network: Server,
  path: `/${string}`,
  replySchema: z.ZodType<Result>,
  options: Options,
): Promise<Result> {
  const reply = await withDeadline(options.signal, (signal) =>
    exchange(network, path, { ...options, signal }),
  );

  const body = parseJson(reply);
  if (!reply.ok) {
    const { data: refusal } = errorReplySchema.safeParse(body);
    throw new ApiError(refusal?.code ?? problemOfForeign(reply));
  }

  const parsed = replySchema.safeParse(body);
  if (!parsed.success) throw new ApiError('serverError', { cause: parsed.error });
  return parsed.data;
}

async function exchange(network: Server, path: `/${string}`, options: Options): Promise<Reply> {
  try {
    const response = await ky(path.slice(1), {
      ...options,
      prefixUrl: network.serverUrl,
      fetch: network.fetch,
      retry: 0,
      timeout: false,
      throwHttpErrors: false,
    });
    return { ok: response.ok, status: response.status, text: await response.text() };
  } catch (cause) {
    throw new ApiError('offline', { cause });
  }
}

/** ky's own timeout ends when the headers arrive, and on a slow link the body is the long part. */
function withDeadline<Result>(
  cancelled: AbortSignal | null | undefined,
  work: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  if (cancelled?.aborted) return Promise.reject(new ApiError('offline'));

  return new Promise((resolve, reject) => {
    const controller = new AbortController();
    const timer = setTimeout(() => giveUp('timeout'), TIMEOUT_MS);
    const onCancel = (): void => giveUp('offline');
    cancelled?.addEventListener('abort', onCancel);

    function release(): void {
      clearTimeout(timer);
      cancelled?.removeEventListener('abort', onCancel);
    }

    function giveUp(problem: ApiProblem): void {
      release();
      reject(new ApiError(problem));
      controller.abort();
    }

    work(controller.signal).finally(release).then(resolve, reject);
  });
}

function parseJson(reply: Reply): unknown {
  try {
    return JSON.parse(reply.text);
  } catch {
    throw new ApiError(problemOfForeign(reply));
  }
}

/** For a reply that is not our server's, but a proxy's or a Wi-Fi login page's. */
function problemOfForeign({ status }: Reply): ApiProblem {
  if (status === CONTENT_TOO_LARGE) return 'tooLarge';
  if (status >= 500 && status !== NETWORK_LOGIN_REQUIRED) return 'serverError';
  return 'offline';
}
