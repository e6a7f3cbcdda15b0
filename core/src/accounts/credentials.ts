import { z } from 'zod';
import { name } from '../rows/fields';
import { schoolSchema } from '../rows/school';
import { userSchema } from '../rows/user';

export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 200;

const email = z.string().trim().toLowerCase().min(1).max(254).pipe(z.email());

export const signInSchema = z.object({
  email,
  password: z.string().min(1).max(MAX_PASSWORD_LENGTH),
});

export type SignIn = z.infer<typeof signInSchema>;

export const signUpSchema = z.object({
  email,
  password: z.string().min(MIN_PASSWORD_LENGTH).max(MAX_PASSWORD_LENGTH),
  name,
  role: z.literal('teacher'),
  school: schoolSchema.pick({ name: true, board: true, country: true }),
});

export type SignUp = z.infer<typeof signUpSchema>;

export const tokensSchema = z.object({ accessToken: z.string(), refreshToken: z.string() });

export type Tokens = z.infer<typeof tokensSchema>;

/** The request to refresh or to sign out. */
export const refreshTokenSchema = tokensSchema.pick({ refreshToken: true });

export const refreshedSchema = tokensSchema.pick({ accessToken: true });

export type Refreshed = z.infer<typeof refreshedSchema>;

/** The reply to signing up or in. */
export const signedInSchema = tokensSchema.extend({ user: userSchema });

export type SignedIn = z.infer<typeof signedInSchema>;
