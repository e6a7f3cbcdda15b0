import type { SignedIn, SignIn, SignUp } from '@clicker/core/accounts/credentials';
import { createStore } from 'zustand/vanilla';
import { type Api, createApi } from '../../api/api';
import { forgetTokens, loadTokens, saveTokens } from '../../api/tokens';
import { users } from '../../store/tables';
import { type Account, type AccountDevice, closeAccount, openAccount } from './account';

const CURRENT_USER_KEY = 'current-user';

/** Who is signed in on this phone. Only signing up and signing in need the server. */
export class Accounts {
  readonly state = createStore<{ current: Account | null }>(() => ({ current: null }));

  private readonly device: AccountDevice;
  private readonly api: Api;
  private readonly onRowsChanged: () => void;

  constructor(device: AccountDevice, onRowsChanged: () => void) {
    this.device = device;
    this.api = createApi(device.network);
    this.onRowsChanged = onRowsChanged;
  }

  /** Opens the account that was in use when the app last ran. */
  async restore(): Promise<void> {
    const userId = await this.device.secrets.get(CURRENT_USER_KEY);
    if (userId) this.use(await this.open(userId));
  }

  async signUp(form: SignUp): Promise<void> {
    await this.enter(await this.api.signUp(form));
  }

  async signIn(form: SignIn): Promise<void> {
    await this.enter(await this.api.signIn(form));
  }

  /** The account's file stays, so unsent work uploads at its next sign-in. */
  async signOut(userId: string): Promise<void> {
    const { secrets } = this.device;
    const tokens = await loadTokens(secrets, userId);
    await secrets.remove(CURRENT_USER_KEY);
    await this.close();
    await forgetTokens(secrets, userId);
    // Offline, the server is not told. Nobody holds the token any more, and it expires unused.
    if (tokens) await this.api.signOut(tokens.refreshToken).catch(() => undefined);
  }

  async sync(): Promise<void> {
    await this.state.getState().current?.syncer.sync();
  }

  async close(): Promise<void> {
    const { current } = this.state.getState();
    this.state.setState({ current: null });
    if (current) await closeAccount(current);
  }

  private async enter({ user, ...tokens }: SignedIn): Promise<void> {
    await this.close();
    await saveTokens(this.device.secrets, user.id, tokens);
    const account = await this.open(user.id);
    await account.store.write((db) => db.insert(users).values(user).onConflictDoNothing());
    await this.device.secrets.set(CURRENT_USER_KEY, user.id);
    this.use(account);
  }

  private open(userId: string): Promise<Account> {
    const { device, api, onRowsChanged } = this;
    return openAccount({ device, api, userId, onRowsChanged });
  }

  private use(account: Account): void {
    this.state.setState({ current: account });
    account.syncer.start();
  }
}
