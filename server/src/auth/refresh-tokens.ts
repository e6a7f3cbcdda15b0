import { createHash, randomBytes } from 'node:crypto';
import { and, eq, gt } from 'drizzle-orm';
import type { Services } from '../services';
import { refreshTokens } from '../tables/refresh-tokens';

/** Counted from the last use, and longer than any school holiday. */
const LIFE_MS = 180 * 24 * 60 * 60 * 1000;

export async function issueRefreshToken({ db, clock }: Services, userId: string): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await db
    .insert(refreshTokens)
    .values({ hash: hashOf(token), userId, expiresAt: clock() + LIFE_MS });
  return token;
}

/**
 * Extends a token's life and gives its user's id, or null when it is expired or revoked.
 * The token is not replaced, because a reply lost on the way would then sign its user out.
 */
export async function renewRefreshToken(
  { db, clock }: Services,
  token: string,
): Promise<string | null> {
  const now = clock();
  const [renewed] = await db
    .update(refreshTokens)
    .set({ expiresAt: now + LIFE_MS })
    .where(and(eq(refreshTokens.hash, hashOf(token)), gt(refreshTokens.expiresAt, now)))
    .returning({ userId: refreshTokens.userId });
  return renewed?.userId ?? null;
}

export async function revokeRefreshToken({ db }: Services, token: string): Promise<void> {
  await db.delete(refreshTokens).where(eq(refreshTokens.hash, hashOf(token)));
}

/** 256 random bits cannot be guessed, so a fast hash is enough. */
function hashOf(token: string): string {
  return createHash('sha256').update(token).digest('base64url');
}
