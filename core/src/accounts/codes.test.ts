import { expect, test } from 'vitest';
import { spacedCode, typedCode } from './codes';

test.each(['K7M2QX', 'k7m2qx', ' K7M 2QX\n', 'K7M-2QX', '*K7M2QX*', 'K७M२QX'])(
  '%j is read as the code',
  (typed) => {
    expect(typedCode('class').parse(typed)).toBe('K7M2QX');
  },
);

test('a code reads back from the way it is shown', () => {
  expect(typedCode('slip').parse(spacedCode('K7M2QX9WZ4'))).toBe('K7M2QX9WZ4');
});

test('a code of the wrong length is refused', () => {
  expect(typedCode('class', 'slip').safeParse('K7M2Q').success).toBe(false);
});
