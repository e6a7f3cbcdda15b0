import { MINUTE } from '@clicker/core/durations';
import { errors, jwtVerify, SignJWT } from 'jose';
import type { Services } from '../services';
import type { OpenSignIn } from './refresh-tokens';

/** It travels with every request, so it is the likelier token to leak. */
const LIFE_MS = 15 * MINUTE;
const ALGORITHM = 'HS256';

export function issueAccessToken(
  { clock, jwtSecret }: Services,
  { userId, signInId }: OpenSignIn,
): Promise<string> {
  return new SignJWT({ sid: signInId })
    .setProtectedHeader({ alg: ALGORITHM })
    .setSubject(userId)
    .setExpirationTime(new Date(clock() + LIFE_MS))
    .sign(Buffer.from(jwtSecret));
}

/** The sign-in that the token was issued to, or null when the token is expired or not ours. */
export async function verifyAccessToken(
  { clock, jwtSecret }: Services,
  token: string,
): Promise<OpenSignIn | null> {
  try {
    const { payload } = await jwtVerify<Record<'sub' | 'sid', string>>(
      token,
      Buffer.from(jwtSecret),
      { algorithms: [ALGORITHM], requiredClaims: ['sub', 'sid'], currentDate: new Date(clock()) },
    );
    return { userId: payload.sub, signInId: payload.sid };
  } catch (error) {
    if (error instanceof errors.JOSEError) return null;
    throw error;
  }
}
