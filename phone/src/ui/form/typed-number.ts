import { valueOfDigits } from '@clicker/core/text/digits';

/** A Hindi or Urdu keypad types its own script's digits. NaN for anything but a whole number. */
export function typedNumber(typed: string): number {
  return /^\p{Nd}+$/u.test(typed.trim()) ? valueOfDigits(typed.trim()) : Number.NaN;
}
