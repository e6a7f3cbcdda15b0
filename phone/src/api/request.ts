import { errorReplySchema } from '@clicker/core/api/errors';
import ky, { type Options } from 'ky';
import type { z } from 'zod';
import type { Network } from '../device/device';
import { ApiError, type ApiProblem } from './api-error';

const TIMEOUT_MS = 10_000;

const CONTENT_TOO_LARGE = 413;
const NETWORK_LOGIN_REQUIRED = 511;

export type Server = Pick<Network, 'serverUrl' | 'fetch'>;

interface RequestOptions extends Options {
  /** For the request and the whole of its reply. */
  timeout?: number;
}

interface Reply<Body> {
  status: number;
  body: Body;
}

type Outcome<Body> = ({ ok: true } & Reply<Body>) | ({ ok: false } & Reply<string>);

/** Makes one attempt, and gives the reply once it has passed `replySchema`. */
export async function request<Result>(
  network: Server,
  path: `/${string}`,
  replySchema: z.ZodType<Result>,
  options: RequestOptions,
): Promise<Result> {
  const reply = await withDeadline(options, (signal) =>
    exchange(network, path, { ...options, signal }, (response) => response.text()),
  );
  if (!reply.ok) throw refusalIn(reply);

  const parsed = replySchema.safeParse(parseJson(reply));
  if (!parsed.success) throw new ApiError('serverError', { cause: parsed.error });
  return parsed.data;
}

/** Makes one attempt to fetch a file. The caller checks that it is the kind that was asked for. */
export async function requestBytes(
  network: Server,
  path: `/${string}`,
  options: RequestOptions,
): Promise<Uint8Array> {
  const reply = await withDeadline(options, (signal) =>
    exchange(network, path, { ...options, signal }, (response) => response.arrayBuffer()),
  );
  if (!reply.ok) throw refusalIn(reply);
  return new Uint8Array(reply.body);
}

async function exchange<Body>(
  network: Server,
  path: `/${string}`,
  options: Options,
  read: (response: Response) => Promise<Body>,
): Promise<Outcome<Body>> {
  try {
    const response = await ky(path.slice(1), {
      ...options,
      prefixUrl: network.serverUrl,
      fetch: network.fetch,
      retry: 0,
      timeout: false,
      throwHttpErrors: false,
    });
    const { ok, status } = response;
    if (ok) return { ok, status, body: await read(response) };
    return { ok, status, body: await response.text() };
  } catch (cause) {
    throw new ApiError('offline', { cause });
  }
}

/** ky's own timeout ends when the headers arrive, and on a slow link the body is the long part. */
function withDeadline<Result>(
  { signal: cancelled, timeout = TIMEOUT_MS }: RequestOptions,
  work: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  if (cancelled?.aborted) return Promise.reject(new ApiError('offline'));

  return new Promise((resolve, reject) => {
    const controller = new AbortController();
    const timer = setTimeout(() => giveUp('timeout'), timeout);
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

function refusalIn(reply: Reply<string>): ApiError {
  const { data: refusal } = errorReplySchema.safeParse(parseJson(reply));
  return new ApiError(refusal?.code ?? problemOfForeign(reply));
}

function parseJson(reply: Reply<string>): unknown {
  try {
    return JSON.parse(reply.body);
  } catch {
    throw new ApiError(problemOfForeign(reply));
  }
}

/** For a reply that is not our server's, but a proxy's or a Wi-Fi login page's. */
function problemOfForeign({ status }: Reply<string>): ApiProblem {
  if (status === CONTENT_TOO_LARGE) return 'tooLarge';
  if (status >= 500 && status !== NETWORK_LOGIN_REQUIRED) return 'serverError';
  return 'offline';
}
