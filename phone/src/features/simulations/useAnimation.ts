import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useReducedMotion } from '../../ui/Motion';

/** A longer gap between frames means that the app was in the background. */
const LONGEST_FRAME_MS = 250;

export interface Animation {
  seconds: number;
  isPlaying: boolean;
  toggle: () => void;
}

/** A clock that runs at `pace` while its screen is in sight. With reduced motion it starts paused. */
export function useAnimation(pace: number): Animation {
  const [isPlaying, setPlaying] = useState(!useReducedMotion());
  const [seconds, setSeconds] = useState(0);
  const isRunning = useIsFocused() && isPlaying;

  useEffect(() => {
    if (!isRunning) return undefined;
    let last: number | undefined;
    let frame = requestAnimationFrame(function advance(now) {
      const passed = Math.min(now - (last ?? now), LONGEST_FRAME_MS);
      last = now;
      setSeconds((before) => before + (pace * passed) / 1000);
      frame = requestAnimationFrame(advance);
    });
    return () => cancelAnimationFrame(frame);
  }, [isRunning, pace]);

  return { seconds, isPlaying, toggle: () => setPlaying(!isPlaying) };
}
