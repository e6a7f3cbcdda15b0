import { randomUUID } from 'node:crypto';
import { authEndpoints } from '@clicker/core/api/auth';
import type { Endpoint } from '@clicker/core/api/endpoint';
import { aSignUp } from './rows';
import type { TestServer } from './server';

/** Lets a test server believe the address that a caller names. */
export const BEHIND_PROXY = { trustedProxies: ['127.0.0.1'] };

/** An address on a network of its own, in the range that is kept for examples. */
function newAddress() {
  const digits = randomUUID();
  return `2001:db8:${digits.slice(0, 4)}:${digits.slice(4, 8)}::1`;
}

/** Calls endpoints as a proxy would for `address`. A refusal rejects with its status and body. */
export function callerOf(server: Pick<TestServer, 'url'>, address = newAddress()) {
  async function call<Reply>(endpoint: Endpoint<unknown, Reply>, body: object, token?: string) {
    const response = await fetch(server.url + endpoint.path, {
      method: 'POST',
      headers: {
        'content-type': 'application/json',
        'x-forwarded-for': address,
        ...(token && { authorization: `Bearer ${token}` }),
      },
      body: JSON.stringify(body),
    });
    const reply = await response.json();
    if (!response.ok) throw Object.assign(new Error(), { status: response.status, ...reply });
    return endpoint.reply.parse(reply);
  }

  /** A new person. `step` is what their way of signing up asks for, by default a new school. */
  async function signUp(step?: object) {
    const { role, school, ...person } = aSignUp();
    const form = { ...person, role, ...(step ?? { school }) };
    const signedIn = await call(authEndpoints.signUp, form);
    return {
      ...signedIn,
      email: form.email,
      password: form.password,
      call: <Reply>(endpoint: Endpoint<unknown, Reply>, body: object = {}) =>
        call(endpoint, body, signedIn.accessToken),
    };
  }

  return { call, signUp };
}

/** How many of the calls ended each way, such as `{ ok: 1, wrongCode: 4 }`. */
export async function outcomesOf(calls: Promise<unknown>[]) {
  const counts: Record<string, number> = {};
  for (const result of await Promise.allSettled(calls)) {
    const outcome = result.status === 'fulfilled' ? 'ok' : (result.reason.code ?? result.reason);
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
}
