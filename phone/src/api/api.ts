import { type Endpoint, nothing, type SignedInEndpoint } from '@clicker/core/api/endpoint';
import { type Inbox, inboxSchema } from '@clicker/core/api/inbox';
import { isJpeg, PICTURE_TYPE } from '@clicker/core/pictures/jpeg';
import { PICTURE_TIMEOUT_MS } from '@clicker/core/pictures/limits';
import { MAX_PUSH_BYTES } from '@clicker/core/sync/limits';
import {
  type Health,
  healthSchema,
  PROTOCOL_HEADER,
  PROTOCOL_VERSION,
  type PullReply,
  pullReplySchema,
  type PullRequest,
  type PushReply,
  pushReplySchema,
  type PushRequest,
} from '@clicker/core/sync/protocol';
import { gzipSync, strToU8 } from 'fflate';
import { ApiError } from './api-error';
import { request, requestBytes, type Server } from './request';

/** The server's routes. Each call makes one attempt, and rejects with an `ApiError`. */
export interface Api {
  health: (signal?: AbortSignal) => Promise<Health>;
  call: <Body, Reply>(
    endpoint: Endpoint<Body, Reply>,
    body: NoInfer<Body>,
    signal?: AbortSignal,
  ) => Promise<Reply>;
  callSignedIn: <Body, Reply>(
    accessToken: string,
    endpoint: SignedInEndpoint<Body, Reply>,
    body: NoInfer<Body>,
    signal?: AbortSignal,
  ) => Promise<Reply>;
  push: (accessToken: string, batch: PushRequest, signal?: AbortSignal) => Promise<PushReply>;
  pull: (accessToken: string, query: PullRequest, signal?: AbortSignal) => Promise<PullReply>;
  inbox: (accessToken: string, signal?: AbortSignal) => Promise<Inbox>;
  uploadPicture: (
    accessToken: string,
    id: string,
    bytes: Uint8Array,
    signal?: AbortSignal,
  ) => Promise<void>;
  downloadPicture: (accessToken: string, id: string, signal?: AbortSignal) => Promise<Uint8Array>;
}

export function createApi(network: Server): Api {
  return {
    health: (signal) => request(network, '/health', healthSchema, { signal }),

    call: ({ path, reply }, json, signal) =>
      request(network, path, reply, { method: 'post', json, signal }),

    callSignedIn(accessToken, { path, reply, timeoutMs: timeout }, json, signal) {
      const headers = bearing(accessToken);
      return request(network, path, reply, { method: 'post', json, headers, timeout, signal });
    },

    async push(accessToken, batch, signal) {
      const json = strToU8(JSON.stringify(batch));
      // The server would say the same, but only after the upload has been paid for.
      if (json.length > MAX_PUSH_BYTES) throw new ApiError('tooLarge');

      return request(network, '/sync', pushReplySchema, {
        method: 'post',
        headers: {
          ...syncHeaders(accessToken),
          'content-type': 'application/json',
          'content-encoding': 'gzip',
        },
        body: gzipSync(json, { mtime: 0 }),
        signal,
      });
    },

    pull(accessToken, query, signal) {
      const headers = syncHeaders(accessToken);
      return request(network, '/changes', pullReplySchema, {
        headers,
        searchParams: query,
        signal,
      });
    },

    inbox: (accessToken, signal) =>
      request(network, '/inbox', inboxSchema, { headers: bearing(accessToken), signal }),

    async uploadPicture(accessToken, id, bytes, signal) {
      await request(network, `/pictures/${id}`, nothing, {
        method: 'post',
        headers: { ...bearing(accessToken), 'content-type': PICTURE_TYPE },
        body: new Uint8Array(bytes),
        timeout: PICTURE_TIMEOUT_MS,
        signal,
      });
    },

    async downloadPicture(accessToken, id, signal) {
      const bytes = await requestBytes(network, `/pictures/${id}`, {
        headers: bearing(accessToken),
        timeout: PICTURE_TIMEOUT_MS,
        signal,
      });
      // A Wi-Fi login page would otherwise be kept as the picture for good.
      if (!isJpeg(bytes)) throw new ApiError('offline');
      return bytes;
    },
  };
}

/** No Accept-Encoding: the phone's HTTP stack asks for gzip, and inflates only when it did so. */
function syncHeaders(accessToken: string): Record<string, string> {
  return { ...bearing(accessToken), [PROTOCOL_HEADER]: String(PROTOCOL_VERSION) };
}

function bearing(accessToken: string): Record<string, string> {
  return { authorization: `Bearer ${accessToken}` };
}
