import type { SignedIn, Tokens } from '@clicker/core/accounts/credentials';
import type { User } from '@clicker/core/rows/user';
import type { Services } from '../services';
import { issueAccessToken } from './access-tokens';
import { issueRefreshToken } from './refresh-tokens';

/** Opens a new sign-in. */
export async function issueTokens(services: Services, userId: string): Promise<Tokens> {
  const { signIn, refreshToken } = await issueRefreshToken(services, userId);
  return { accessToken: await issueAccessToken(services, signIn), refreshToken };
}

export async function withTokens(services: Services, user: User): Promise<SignedIn> {
  return { user, ...(await issueTokens(services, user.id)) };
}
