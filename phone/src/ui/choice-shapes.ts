import type { Button } from '@clicker/core/clickers/press';

/** Outlines in a box of 40, each with the baseline that centres a letter in it. */
export const CHOICE_SHAPES: Record<Button, { outline: string; baseline: number; letter: string }> =
  {
    A: { outline: 'M20 3 38 35H2Z', baseline: 31, letter: 'A' },
    B: { outline: 'M20 2 38 20 20 38 2 20Z', baseline: 26.5, letter: 'B' },
    C: { outline: 'M4 20a16 16 0 1 0 32 0a16 16 0 1 0-32 0Z', baseline: 26.5, letter: 'C' },
    D: { outline: 'M5.5 5.5h29v29h-29Z', baseline: 26.5, letter: 'D' },
    IDK: { outline: 'M11.5 5h17L37 20l-8.5 15h-17L3 20Z', baseline: 26.5, letter: '?' },
  };
