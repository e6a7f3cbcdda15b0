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

/** The phone's large text setting, as a multiple of the usual size. */
export const FontScaleContext = createContext(1);

export function useFontSize(variant: TextVariant): number {
  const { zoom, limit } = use(TextScaleContext);
  const usual = textVariants[variant].fontSize * zoom;
  const most = Math.max(usual, Math.min(usual * limit, LARGEST_FONT_SIZE));
  return limit === 1 ? usual : Math.min(usual * use(FontScaleContext), most);
}
