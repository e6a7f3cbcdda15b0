import { randomBytes, randomUUID } from 'node:crypto';
import { DAY } from '@clicker/core/durations';
import { and, eq, gt } from 'drizzle-orm';
import { digestOf } from '../database/digest';
import type { Services } from '../services';
import { refreshTokens } from '../tables/refresh-tokens';

/** Counted from the last use, and longer than any school holiday. */
const LIFE_MS = 180 * DAY;

/** One user's sign-in on one phone. It lasts as long as its refresh token. */
export interface OpenSignIn {
  signInId: string;
  userId: string;
}

export async function issueRefreshToken(
  { db, clock }: Services,
  userId: string,
): Promise<{ signIn: OpenSignIn; refreshToken: string }> {
  const signIn = { signInId: randomUUID(), userId };
  // 256 random bits cannot be guessed, so a fast hash is enough.
  const refreshToken = randomBytes(32).toString('base64url');
  await db
    .insert(refreshTokens)
    .values({ ...signIn, hash: digestOf(refreshToken), expiresAt: clock() + LIFE_MS });
  return { signIn, refreshToken };
}

/**
 * Extends a token's life and gives its sign-in, or null when it is expired or revoked.
 * The token is not replaced, because a reply lost on the way would then sign its user out.
 */
export async function renewRefreshToken(
  { db, clock }: Services,
  token: string,
): Promise<OpenSignIn | null> {
  const now = clock();
  const [renewed] = await db
    .update(refreshTokens)
    .set({ expiresAt: now + LIFE_MS })
    .where(and(eq(refreshTokens.hash, digestOf(token)), gt(refreshTokens.expiresAt, now)))
    .returning({ signInId: refreshTokens.signInId, userId: refreshTokens.userId });
  return renewed ?? null;
}

export async function revokeRefreshToken({ db }: Services, token: string): Promise<void> {
  await db.delete(refreshTokens).where(eq(refreshTokens.hash, digestOf(token)));
}

export async function isRevoked({ db }: Services, { signInId }: OpenSignIn): Promise<boolean> {
  return (await db.$count(refreshTokens, eq(refreshTokens.signInId, signInId))) === 0;
}
