import { createContext, use } from 'react';
import { useStore } from 'zustand';
import { useTime } from '../../device/useTime';
import type { Scanner } from '../clickers/scanner';
import type { LiveSession, ShownState } from './live-session';

const TICK_MS = 250;

interface Live {
  session: LiveSession;
  scanner: Scanner;
  /** Whether the class may be watching, which it still may after the projector view is closed. */
  mirrored: boolean;
  stopMirroring: () => void;
  /** Ends the session and opens its summary. */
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
