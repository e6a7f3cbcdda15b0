const DIGIT = /\p{Nd}/u;

/** The value of decimal digits in any script: "42", "४२", "೪೨" and "٤٢" are all 42. */
export function valueOfDigits(digits: string): number {
  let value = 0;
  for (const digit of digits) value = value * 10 + valueOfDigit(digit);
  return value;
}

/** Unicode keeps each script's digits together from 0 to 9, and a few such runs adjoin. */
function valueOfDigit(digit: string): number {
  const codePoint = digit.codePointAt(0) ?? 0;
  let runStart = codePoint;
  while (DIGIT.test(String.fromCodePoint(runStart - 1))) runStart -= 1;
  return (codePoint - runStart) % 10;
}
