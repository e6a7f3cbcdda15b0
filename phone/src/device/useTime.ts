import { SECOND } from '@clicker/core/durations';
import { useEffect, useState } from 'react';
import { useDevice } from './useDevice';

/**
 * The time, renewed in each new `step` of milliseconds. The clock is read every second all the
 * same, because timers stand still in the background and the screen must be right on return.
 */
export function useTime(step: number): number {
  const { now } = useDevice();
  const [time, setTime] = useState(now);
  useEffect(() => {
    function tick(): void {
      const latest = now();
      setTime((shown) => (Math.floor(latest / step) === Math.floor(shown / step) ? shown : latest));
    }
    const timer = setInterval(tick, Math.min(step, SECOND) / 2);
    return () => clearInterval(timer);
  }, [now, step]);
  return time;
}
