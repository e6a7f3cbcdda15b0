const ON_THE_LINE = '0123456789+-−';
const OFF_THE_LINE = new Map([
  ['superscript', { characters: '⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻⁻', sign: '^' }],
  ['subscript', { characters: '₀₁₂₃₄₅₆₇₈₉₊₋₋', sign: '_' }],
]);

/** Plain text that means the same as a superscript or subscript. Any other position changes nothing. */
export function shiftedText(text: string, position: string): string {
  const shift = OFF_THE_LINE.get(position);
  if (!shift) return text;

  return text.replace(/\S+/g, (word) => {
    if (/^(st|nd|rd|th)$/.test(word)) return word;
    const shifted = Array.from(
      word,
      (character) => shift.characters[ON_THE_LINE.indexOf(character)],
    );
    return shifted.includes(undefined) ? `${shift.sign}(${word})` : shifted.join('');
  });
}
