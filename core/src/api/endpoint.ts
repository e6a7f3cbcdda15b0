import { z } from 'zod';
import type { Role } from '../rows/user';

/** A POST route, as the phone calls it and the server serves it. */
export interface Endpoint<Body, Reply> {
  path: `/${string}`;
  /** One line for the OpenAPI document. */
  summary: string;
  body: z.ZodType<Body>;
  reply: z.ZodType<Reply>;
  /** Both are only for what is larger than a form. */
  maxBodyBytes?: number;
  timeoutMs?: number;
}

/** An endpoint that needs an access token. */
export interface SignedInEndpoint<Body, Reply> extends Endpoint<Body, Reply> {
  roles: readonly Role[];
}

export const nothing = z.object({});
