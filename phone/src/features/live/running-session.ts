import type { ClickerEvent } from '@clicker/core/clickers/press';
import type { Round } from '@clicker/core/live/round';
import { hear, type LiveState } from '@clicker/core/live/state';
import type { StoreApi } from 'zustand/vanilla';

export interface ShownState extends LiveState {
  /** Storage refused the last write. The session goes on, and the next write catches up. */
  unsaved: boolean;
}

/** What the live views need of a quiz, a poll or a game. */
export abstract class RunningSession {
  abstract readonly shown: StoreApi<ShownState>;

  /** Whether it is over though questions are left, as a game is once it has a winner. */
  abstract readonly isDecided: boolean;

  abstract apply(change: (state: LiveState, now: number) => LiveState): void;

  applyToRound(change: (round: Round, now: number) => Round): void {
    this.apply((state, now) => ({ ...state, round: change(state.round, now) }));
  }

  hear(event: ClickerEvent): void {
    this.apply((state) => hear(state, event));
  }
}
