import type { SignedIn } from '@clicker/core/accounts/credentials';
import { needsPin } from '@clicker/core/accounts/pin';
import { authEndpoints } from '@clicker/core/api/auth';
import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import { type Api, createApi } from '../../api/api';
import { forgetTokens, loadTokens, saveTokens } from '../../api/tokens';
import { Store } from '../../store/store';
import { applyLanguage } from '../language/language';
import {
  type Account,
  type AccountDevice,
  closeAccount,
  endLeftSession,
  openAccount,
  reopenAccount,
  type Surroundings,
} from './account';
import { forgetPin, hasPin, savePin } from './pins';
import { recallAccounts, rememberAccounts } from './remembered';

interface AccountsState {
  all: Account[];
  /** Null while the phone asks who is using it. */
  current: Account | null;
  idsWithPin: string[];
  /** Signed in, but their files did not open. They are tried again at the next launch. */
  unopenedIds: string[];
  /** A student who has just got past their PIN with the password, and has yet to set another. */
  idAwaitingPin: string | null;
}

export function isShared({ all, unopenedIds }: AccountsState): boolean {
  return all.length + unopenedIds.length > 1;
}

/** An adult's account always is, on a shared phone. A student's is once they have set one. */
export function isBehindPin({ id, role }: Account, { idsWithPin }: AccountsState): boolean {
  return needsPin(role) || idsWithPin.includes(id);
}

/** Whether it asks for its PIN at launch and after an absence. A sibling needs no account to pry. */
export function locksItself({ id, role }: Account, state: AccountsState): boolean {
  return needsPin(role) ? isShared(state) : state.idsWithPin.includes(id);
}

/** Everyone who is signed in on this phone. All of them sync, whoever is using it. */
export class Accounts {
  readonly state = createStore<AccountsState>(() => ({
    all: [],
    current: null,
    idsWithPin: [],
    unopenedIds: [],
    idAwaitingPin: null,
  }));
  readonly api: Api;

  private readonly device: AccountDevice;
  private readonly surroundings: Surroundings;

  constructor(device: AccountDevice, onRowsChanged: () => void) {
    this.device = device;
    this.api = createApi(device.network);
    this.surroundings = { device, api: this.api, turns: new Mutex(), onRowsChanged };
  }

  /** Opens the accounts that were signed in when the app last ran. */
  async restore(): Promise<void> {
    // First, since a sync may raise an alert.
    await applyLanguage(this.device);
    const { ids, currentId } = await recallAccounts(this.device.secrets);
    const all: Account[] = [];
    const unopenedIds: string[] = [];
    for (const id of ids) {
      try {
        const account = await reopenAccount(this.surroundings, id);
        if (account) all.push(account);
      } catch (error) {
        unopenedIds.push(id);
        // One damaged file must not shut the others out.
        if (all.length === 0 && id === ids.at(-1)) throw error;
      }
    }
    const last = all.find(({ id }) => id === currentId) ?? null;
    this.state.setState({ all, unopenedIds });
    await this.findPins();

    // Whoever opens the app may not be who closed it.
    const isLocked = last !== null && locksItself(last, this.state.getState());
    this.state.setState({ current: isLocked ? null : last });
    for (const { syncer } of all) syncer.start();
  }

  /** Takes the server's reply to any way of signing up or in. */
  async enter({ user, ...tokens }: SignedIn): Promise<void> {
    const { all, current, unopenedIds, idsWithPin } = this.state.getState();
    const known = all.find(({ id }) => id === user.id);
    await saveTokens(this.device.secrets, user.id, tokens);
    // The password is the way back in for someone who has forgotten their PIN.
    if (current?.id !== user.id) {
      const isStudentWithPin = !needsPin(user.role) && idsWithPin.includes(user.id);
      // A student's stays until it is replaced, since their account opens for anyone without one.
      if (!isStudentWithPin) await forgetPin(this.device.secrets, user.id);
      this.state.setState({ idAwaitingPin: isStudentWithPin ? user.id : null });
    }
    await this.findPins();

    if (known) await endLeftSession(known.store);
    const account = known ?? (await openAccount(this.surroundings, user));
    this.state.setState({ unopenedIds: unopenedIds.filter((id) => id !== user.id) });
    await this.become(account, known ? all : [...all, account]);
    if (known) void account.syncer.sync();
    else account.syncer.start();
  }

  /** For an account with a PIN, call it only from behind a `PinGate`. */
  async switchTo(userId: string): Promise<void> {
    const current = this.state.getState().all.find(({ id }) => id === userId) ?? null;
    if (current) await endLeftSession(current.store);
    await this.show(current);
  }

  /** Leaves the current account signed in, and asks who is using the phone. */
  lock(): Promise<void> {
    return this.show(null);
  }

  /** For when a fault has taken the screens away. The rest of its quiz stays on offer. */
  async endLiveSession(): Promise<void> {
    const { current } = this.state.getState();
    if (current) await endLeftSession(current.store);
  }

  async setPin(account: Account, pin: string): Promise<void> {
    await savePin(this.device.secrets, account.id, pin);
    await this.findPins();
    this.state.setState({ idAwaitingPin: null });
  }

  async removePin(account: Account): Promise<void> {
    await forgetPin(this.device.secrets, account.id);
    await this.findPins();
    this.state.setState({ idAwaitingPin: null });
  }

  /** The account's file stays, so unsent work uploads at its next sign-in. */
  async signOut(account: Account): Promise<void> {
    // First, and it may fail: an account that only seemed signed out would open at the next launch.
    await this.become(null, this.allBut(account));
    await closeAccount(account);
    await this.forgetSecrets(account);
  }

  /** Signs out, and removes the account's file with whatever it holds. */
  async erase(account: Account): Promise<void> {
    // The file goes before anything is written, since this may be how a full disk is being freed.
    this.state.setState({ all: this.allBut(account), current: null });
    await closeAccount(account);
    await Store.remove(this.device, account.id);
    this.device.sharing.eraseFiles();
    await this.forgetSecrets(account);
    await this.become(this.state.getState().current);
  }

  async sync(): Promise<void> {
    await Promise.all(this.state.getState().all.map(({ syncer }) => syncer.sync()));
  }

  async close(): Promise<void> {
    const { all } = this.state.getState();
    this.state.setState({ all: [], current: null });
    await Promise.all(all.map(closeAccount));
  }

  private allBut(account: Account): Account[] {
    return this.state.getState().all.filter((other) => other !== account);
  }

  private async forgetSecrets({ id }: Account): Promise<void> {
    const { secrets } = this.device;
    const refreshToken = (await loadTokens(secrets, id))?.refreshToken;
    // Offline, the server is not told. Nobody holds the token any more, and it expires unused.
    if (refreshToken) this.api.call(authEndpoints.signOut, { refreshToken }).catch(() => undefined);
    await forgetTokens(secrets, id);
    await forgetPin(secrets, id);
    await this.findPins();
  }

  /** Shown before it is remembered, so that a full disk locks nobody in or out. */
  private async show(current: Account | null): Promise<void> {
    this.state.setState({ current });
    await this.become(current);
  }

  private async become(current: Account | null, all = this.state.getState().all): Promise<void> {
    // Left by itself, a file that does not open would keep the app from starting.
    const unopenedIds = all.length > 0 ? this.state.getState().unopenedIds : [];
    const ids = [...all.map(({ id }) => id), ...unopenedIds];
    await rememberAccounts(this.device.secrets, { ids, currentId: current?.id ?? null });
    this.state.setState({ all, current, unopenedIds });
  }

  private async findPins(): Promise<void> {
    const idsWithPin: string[] = [];
    for (const { id } of this.state.getState().all) {
      if (await hasPin(this.device.secrets, id)) idsWithPin.push(id);
    }
    this.state.setState({ idsWithPin });
  }
}
