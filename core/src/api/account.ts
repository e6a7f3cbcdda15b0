import { z } from 'zod';
import { typedCode } from '../accounts/codes';
import { newPassword, password, tokensSchema } from '../accounts/credentials';
import { id } from '../rows/fields';
import { ROLES } from '../rows/user';
import { type Endpoint, nothing, type SignedInEndpoint } from './endpoint';

/** What the server holds about a person apart from their synced rows. */
const accountDetailsSchema = z.object({
  email: z.string().nullable(),
  emailVerified: z.boolean(),
  username: z.string().nullable(),
});

export type AccountDetails = z.infer<typeof accountDetailsSchema>;

export const accountEndpoints = {
  details: {
    path: '/account/details',
    summary: "Read one's own email or username",
    roles: ROLES,
    body: nothing,
    reply: accountDetailsSchema,
  },
  sendVerification: {
    path: '/account/send-verification',
    summary: 'Mail a new verification code',
    roles: ROLES,
    body: nothing,
    reply: nothing,
  },
  verifyEmail: {
    path: '/account/verify-email',
    summary: "Confirm one's email with the mailed code",
    roles: ROLES,
    body: z.object({ code: typedCode('verification') }),
    reply: nothing,
  },
  changePassword: {
    path: '/account/change-password',
    summary: "Change one's password, and sign every other phone out",
    roles: ROLES,
    body: z.object({ password, newPassword }),
    reply: tokensSchema,
  },
  delete: {
    path: '/account/delete',
    summary: "Erase one's account, personal rows and links. Class work stays with the school",
    roles: ROLES,
    body: z.object({ password }),
    reply: nothing,
  },
} satisfies Record<string, SignedInEndpoint<unknown, unknown>>;

/**
 * The server's part of an export; the phone adds its rows, uploaded or not. It takes no token, so
 * that a phone can learn that a restore has lost its account, and still let the work out.
 */
export const exportEndpoint = {
  path: '/account/export',
  summary: "Read one's own account details, behind the password",
  body: z.object({ userId: id, password }),
  reply: accountDetailsSchema,
} satisfies Endpoint<unknown, unknown>;
