import { expect, test } from 'vitest';
import { readGift } from './read-gift';

test.each([
  [
    'Which floats? {~Iron =Cork}',
    { stem: 'Which floats?', options: ['Iron', 'Cork'], correctIndex: 1 },
  ],
  [
    '::Q1:: Which floats?{\n~Iron#No.\n\n=Cork#Yes.\n}',
    { stem: 'Which floats?', options: ['Iron', 'Cork'] },
  ],
  ['::Which floats?::{~Iron=Cork}', { stem: 'Which floats?', correctIndex: 1 }],
  [
    '$CATEGORY: Science\n\n// Easy\nIron floats.{F}',
    { options: ['True', 'False'], correctIndex: 1 },
  ],
  ['Cork {=floats ~sinks} in water.', { stem: 'Cork _____ in water.' }],
  ['Which?{~%50%Wood ~%100%Cork ~Iron}', { options: ['Wood', 'Cork', 'Iron'], correctIndex: 1 }],
  ['Which?{~Iron ~Cork}', { correctIndex: null }],
  ['Which?{=Cork ~Iron ####It is light.}', { solution: ['It is light.'] }],
  ['Which?{=3 < 5 ~A & B ~50% ~0}', { options: ['3 < 5', 'A & B', '50%', '0'] }],
  [
    'Is \\(x\\) in \\{1\\}?{=x \\= 1 ~\\#2}',
    { stem: 'Is \\(x\\) in {1}?', options: ['x = 1', '#2'] },
  ],
  ['Which?{\n~2 + 2 = 5\n=2 + 2 = 4\n}', { options: ['2 + 2 = 5', '2 + 2 = 4'], correctIndex: 1 }],
  [
    '[html]<p>10<sup>2</sup> &times; 1</p>{=<b>&gt; 99</b> ~20}',
    { stem: '10² × 1', options: ['> 99', '20'] },
  ],
])('%j is read as %j', (text, question) => {
  expect(readGift(text)).toMatchObject([question]);
});

test.each([
  ['essay', 'Why?{}'],
  ['numerical', 'Why?{#3:1}'],
  ['typedAnswer', 'Why?{=Cork =Wood}'],
  ['matching', 'Why?{=Cow -> Calf =Hen -> Chick}'],
  ['severalCorrect', 'Why?{~%50%Cork ~%50%Wood ~Iron}'],
  ['tooManyOptions', 'Why?{=1 ~2 ~3 ~4 ~5}'],
  ['unreadable', 'Why?{=Cork ~Iron'],
  ['noQuestion', 'Why?'],
])('a question is skipped as %s, at no cost to its neighbours', (reason, text) => {
  expect(readGift(`Wet?{T}\n\n${text}\n\nDry?{F}`)).toMatchObject([
    { stem: 'Wet?' },
    { place: { unit: 'line', number: 3 }, reason, text: 'Why?' },
    { stem: 'Dry?' },
  ]);
});

test('questions need no blank line between them', () => {
  expect(readGift('Wet?{T}\nDry?{F}')).toMatchObject([{ stem: 'Wet?' }, { stem: 'Dry?' }]);
});
