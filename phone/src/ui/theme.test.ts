import { describe, expect, test } from 'vitest';
import { choiceColors, darkColors, lightColors } from './theme';

function luminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(one, other) {
  const [darker, lighter] = [luminance(one), luminance(other)].sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

const TEXT_ON_GROUND = [
  ...['text', 'quietText', 'accent', 'right', 'wrong'].flatMap((text) => [
    [text, 'ground'],
    [text, 'band'],
    [text, 'raised'],
  ]),
  ['onAccent', 'accent'],
  ['onTint', 'tint'],
  ['onGold', 'gold'],
];

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('in %s mode', (_mode, colors) => {
  test.each(TEXT_ON_GROUND)('%s is readable on %s', (text, ground) => {
    expect(contrast(colors[text], colors[ground])).toBeGreaterThanOrEqual(4.5);
  });
});

test.each(Object.entries(choiceColors))('%s is readable on its shape', (_button, colors) => {
  expect(contrast(colors.letter, colors.fill)).toBeGreaterThanOrEqual(4.5);
});
