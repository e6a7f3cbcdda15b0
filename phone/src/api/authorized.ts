import { authEndpoints } from '@clicker/core/api/auth';
import type { SignedInEndpoint } from '@clicker/core/api/endpoint';
import type { Inbox } from '@clicker/core/api/inbox';
import { lookUpPicturesEndpoint } from '@clicker/core/api/pictures';
import type { PullReply, PullRequest, PushReply, PushRequest } from '@clicker/core/sync/protocol';
import type { Secrets } from '../device/device';
import type { Api } from './api';
import { ApiError, hasProblem } from './api-error';
import { loadTokens, saveTokens } from './tokens';

/** The server as one account calls it. `signInNeeded` from here means that refreshing failed too. */
export interface AuthorizedApi {
  call: <Body, Reply>(
    endpoint: SignedInEndpoint<Body, Reply>,
    body: NoInfer<Body>,
  ) => Promise<Reply>;
  push: (batch: PushRequest) => Promise<PushReply>;
  pull: (query: PullRequest) => Promise<PullReply>;
  inbox: () => Promise<Inbox>;
  /** Gives those that the server has and the account may see. */
  lookUpPictures: (ids: string[]) => Promise<string[]>;
  uploadPicture: (id: string, bytes: Uint8Array) => Promise<void>;
  downloadPicture: (id: string) => Promise<Uint8Array>;
}

interface Caller {
  api: Api;
  secrets: Secrets;
  userId: string;
  /** Cancels the call under way, and fails every later one. */
  signal?: AbortSignal;
}

export function authorize(caller: Caller): AuthorizedApi {
  const { api, signal } = caller;
  const call: AuthorizedApi['call'] = (endpoint, body) =>
    withAccessToken(caller, (token) => api.callSignedIn(token, endpoint, body, signal));

  return {
    call,
    push: (batch) => withAccessToken(caller, (token) => api.push(token, batch, signal)),
    pull: (query) => withAccessToken(caller, (token) => api.pull(token, query, signal)),
    inbox: () => withAccessToken(caller, (token) => api.inbox(token, signal)),
    lookUpPictures: async (ids) => (await call(lookUpPicturesEndpoint, { ids })).ids,
    uploadPicture: (id, bytes) =>
      withAccessToken(caller, (token) => api.uploadPicture(token, id, bytes, signal)),
    downloadPicture: (id) =>
      withAccessToken(caller, (token) => api.downloadPicture(token, id, signal)),
  };
}

/** Lets the server say when a token has expired, since the phone's clock may be wrong. */
async function withAccessToken<Result>(
  { api, secrets, userId, signal }: Caller,
  call: (accessToken: string) => Promise<Result>,
): Promise<Result> {
  const tokens = await loadTokens(secrets, userId);
  if (!tokens) throw new ApiError('signInNeeded');

  try {
    return await call(tokens.accessToken);
  } catch (error) {
    if (!hasProblem(error, 'signInNeeded')) throw error;
  }

  const { refreshToken } = tokens;
  const { accessToken } = await api.call(authEndpoints.refresh, { refreshToken }, signal);

  // The user may have signed out, or in again, while the server was answering.
  const current = await loadTokens(secrets, userId);
  if (current?.refreshToken === refreshToken) {
    // On a full disk each call refreshes again, and so the queue can still upload.
    await saveTokens(secrets, userId, { accessToken, refreshToken }).catch(() => undefined);
  }
  return call(accessToken);
}
