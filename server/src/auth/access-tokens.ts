import { errors, jwtVerify, SignJWT } from 'jose';
import type { Services } from '../services';

/** An access token cannot be revoked, so it is short-lived. */
const LIFE_MS = 15 * 60 * 1000;
const ALGORITHM = 'HS256';

export function issueAccessToken({ clock, jwtSecret }: Services, userId: string): Promise<string> {
  return new SignJWT()
    .setProtectedHeader({ alg: ALGORITHM })
    .setSubject(userId)
    .setExpirationTime(new Date(clock() + LIFE_MS))
    .sign(Buffer.from(jwtSecret));
}

/** The id of the token's user, or null when the token is expired or not ours. */
export async function verifyAccessToken(
  { clock, jwtSecret }: Services,
  token: string,
): Promise<string | null> {
  try {
    const { payload } = await jwtVerify(token, Buffer.from(jwtSecret), {
      algorithms: [ALGORITHM],
      currentDate: new Date(clock()),
    });
    return payload.sub ?? null;
  } catch (error) {
    if (error instanceof errors.JOSEError) return null;
    throw error;
  }
}
