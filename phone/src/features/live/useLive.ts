import { createContext, type ReactNode, use } from 'react';
import { useStore } from 'zustand';
import { useTime } from '../../device/useTime';
import type { Scanner } from '../clickers/scanner';
import type { RunningSession, ShownState } from './running-session';

const TICK_MS = 250;

interface Live {
  session: RunningSession;
  scanner: Scanner;
  /** Whether the class may be watching, which it still may after the projector view is closed. */
  mirrored: boolean;
  stopMirroring: () => void;
  /** How a game stands. */
  standings: ReactNode;
  /** Who has answered. */
  grid: ReactNode;
  /** Ends the session and shows how it went. */
  finish: () => void;
}

export const LiveContext = createContext<Live | null>(null);

export function useLive(): Live & { state: ShownState; choicesShown: boolean } {
  const live = use(LiveContext);
  if (!live) throw new Error('useLive works only inside the live screen.');
  const state = useStore(live.session.shown);
  return { ...live, state, choicesShown: state.round.revealed || !live.mirrored };
}

/** The time, often enough for a countdown. */
export function useTickingTime(): number {
  return useTime(TICK_MS);
}
