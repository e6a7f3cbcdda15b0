import { type Tokens, tokensSchema } from '@clicker/core/accounts/credentials';
import type { Secrets } from '../device/device';

export async function loadTokens(secrets: Secrets, userId: string): Promise<Tokens | null> {
  const saved = await secrets.get(keyOf(userId));
  return saved === null ? null : tokensSchema.parse(JSON.parse(saved));
}

export function saveTokens(
  secrets: Secrets,
  userId: string,
  { accessToken, refreshToken }: Tokens,
): Promise<void> {
  return secrets.set(keyOf(userId), JSON.stringify({ accessToken, refreshToken }));
}

export function forgetTokens(secrets: Secrets, userId: string): Promise<void> {
  return secrets.remove(keyOf(userId));
}

function keyOf(userId: string): string {
  return `tokens.${userId}`;
}
