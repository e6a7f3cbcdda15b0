import type { ClickerEvent } from '@clicker/core/clickers/press';
import { useReducer } from 'react';
import type { Scanner } from './scanner';
import { useScanner } from './useScanner';

export interface HeardClicker {
  clickerId: string;
  battery: number | null;
  /** Null when it has only sent beacons. */
  lastPressAt: number | null;
}

type Heard = ReadonlyMap<string, HeardClicker>;

/** Scans, and keeps the latest about each clicker by its id, in the order first heard. */
export function useHeardClickers(): { scanner: Scanner; heard: Heard } {
  const [heard, hear] = useReducer(withEvent, new Map<string, HeardClicker>());
  return { scanner: useScanner(hear), heard };
}

function withEvent(heard: Heard, { clickerId, battery, press, heardAt }: ClickerEvent): Heard {
  const before = heard.get(clickerId);
  return new Map(heard).set(clickerId, {
    clickerId,
    battery: battery ?? before?.battery ?? null,
    lastPressAt: press ? heardAt : (before?.lastPressAt ?? null),
  });
}
