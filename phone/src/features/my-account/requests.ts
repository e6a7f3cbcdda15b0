import { type AccountDetails, accountEndpoints } from '@clicker/core/api/account';
import type { TFunction } from 'i18next';
import { saveTokens } from '../../api/tokens';
import type { Secrets } from '../../device/device';
import { countRefusedPictures } from '../../sync/pictures/queue';
import type { Account } from '../accounts/account';
import type { Accounts } from '../accounts/accounts';
import { ExplainedError } from '../requests/explained-error';

export function fetchDetails({ server }: Account): Promise<AccountDetails> {
  return server.call(accountEndpoints.details, {});
}

/** That ends every sign-in, so the server gives this phone a new one. */
export async function changePassword(
  { id, server }: Account,
  secrets: Secrets,
  body: Record<'password' | 'newPassword', string>,
): Promise<void> {
  await saveTokens(secrets, id, await server.call(accountEndpoints.changePassword, body));
}

export async function deleteAccount(
  { accounts, account, t }: { accounts: Accounts; account: Account; t: TFunction },
  password: string,
): Promise<void> {
  // Class results stay with the school, so any that are still on this phone go up first.
  await account.syncer.syncWithPictures();
  const { waitingRows, refusedRows } = account.syncer.status.getState();
  // The teacher can do nothing about these, so they must not stand in the way.
  const refusedPictures = await account.store.read(countRefusedPictures);
  if (waitingRows + refusedRows > refusedPictures) throw new ExplainedError(t('deletion.unsent'));
  await account.server.call(accountEndpoints.delete, { password });
  await accounts.erase(account);
}
