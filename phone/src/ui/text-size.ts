import { createContext, use } from 'react';
import { type TextVariant, textVariants } from './theme';

/** Large text settings enlarge text up to this size. Counts start close to it. */
const LARGEST_FONT_SIZE = 48;

interface TextScale {
  /** Multiplies every size. */
  zoom: number;
  /** The most by which the phone's large text setting may multiply that again. */
  limit: number;
}

export const AS_SET: TextScale = { zoom: 1, limit: Infinity };

/** For words that are part of a drawing, which must be the same on every phone. */
export const FIXED: TextScale = { zoom: 1, limit: 1 };

/** For bars that never scroll away, and would otherwise leave no room for the content. */
export const IN_A_BAR: TextScale = { zoom: 1, limit: 1.3 };

export const TextScaleContext = createContext(AS_SET);

export function useTextSize(variant: TextVariant): { fontSize: number; maxScale: number } {
  const { zoom, limit } = use(TextScaleContext);
  const fontSize = textVariants[variant].fontSize * zoom;
  return { fontSize, maxScale: Math.max(1, Math.min(limit, LARGEST_FONT_SIZE / fontSize)) };
}
