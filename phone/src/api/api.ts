import {
  type Refreshed,
  refreshedSchema,
  type SignedIn,
  signedInSchema,
  type SignIn,
  type SignUp,
} from '@clicker/core/accounts/credentials';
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
import { z } from 'zod';
import { ApiError } from './api-error';
import { request, type Server } from './request';

/** The server's routes. Each call makes one attempt, and rejects with an `ApiError`. */
export interface Api {
  health: (signal?: AbortSignal) => Promise<Health>;
  signUp: (form: SignUp) => Promise<SignedIn>;
  signIn: (form: SignIn) => Promise<SignedIn>;
  refresh: (refreshToken: string, signal?: AbortSignal) => Promise<Refreshed>;
  signOut: (refreshToken: string) => Promise<void>;
  push: (accessToken: string, batch: PushRequest, signal?: AbortSignal) => Promise<PushReply>;
  pull: (accessToken: string, query: PullRequest, signal?: AbortSignal) => Promise<PullReply>;
}

export function createApi(network: Server): Api {
  return {
    health: (signal) => request(network, 'health', healthSchema, { signal }),

    signUp: (json) => request(network, 'auth/signup', signedInSchema, { method: 'post', json }),

    signIn: (json) => request(network, 'auth/signin', signedInSchema, { method: 'post', json }),

    refresh(refreshToken, signal) {
      const json = { refreshToken };
      return request(network, 'auth/refresh', refreshedSchema, { method: 'post', json, signal });
    },

    async signOut(refreshToken) {
      const json = { refreshToken };
      await request(network, 'auth/signout', z.unknown(), { method: 'post', json });
    },

    async push(accessToken, batch, signal) {
      const json = strToU8(JSON.stringify(batch));
      // The server would say the same, but only after the upload has been paid for.
      if (json.length > MAX_PUSH_BYTES) throw new ApiError('tooLarge');

      return request(network, 'sync', pushReplySchema, {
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
      return request(network, 'changes', pullReplySchema, { headers, searchParams: query, signal });
    },
  };
}

/** No Accept-Encoding: the phone's HTTP stack asks for gzip, and inflates only when it did so. */
function syncHeaders(accessToken: string): Record<string, string> {
  return { authorization: `Bearer ${accessToken}`, [PROTOCOL_HEADER]: String(PROTOCOL_VERSION) };
}
