import { z } from 'zod';
import { typedCode } from '../accounts/codes';
import {
  email,
  newPassword,
  signedInSchema,
  signInSchema,
  signUpSchema,
  tokensSchema,
  username,
} from '../accounts/credentials';
import { type Endpoint, nothing } from './endpoint';

export const authEndpoints = {
  signUp: {
    path: '/auth/signup',
    summary: 'Create an account',
    body: signUpSchema,
    reply: signedInSchema,
  },
  signUpWithSlip: {
    path: '/auth/signup-with-slip',
    summary: "Create a pupil's account, tied to the roster name on their slip",
    body: z.object({ slipCode: typedCode('slip'), username, password: newPassword }),
    reply: signedInSchema,
  },
  signIn: {
    path: '/auth/signin',
    summary: 'Sign in',
    body: signInSchema,
    reply: signedInSchema,
  },
  refresh: {
    path: '/auth/refresh',
    summary: 'Get a new access token',
    body: tokensSchema.pick({ refreshToken: true }),
    reply: tokensSchema.pick({ accessToken: true }),
  },
  signOut: {
    path: '/auth/signout',
    summary: 'Revoke a refresh token',
    body: tokensSchema.pick({ refreshToken: true }),
    reply: nothing,
  },
  forgotPassword: {
    path: '/auth/forgot-password',
    summary: 'Mail a reset code. The reply is the same whether or not the email has an account',
    body: z.object({ email }),
    reply: nothing,
  },
  resetPassword: {
    path: '/auth/reset-password',
    summary: 'Set a new password with the mailed code, and sign every other phone out',
    body: z.object({ email, code: typedCode('passwordReset'), password: newPassword }),
    reply: signedInSchema,
  },
} satisfies Record<string, Endpoint<unknown, unknown>>;
