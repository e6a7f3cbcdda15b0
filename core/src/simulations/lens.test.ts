import { describe, expect, test } from 'vitest';
import { imageOf } from './lens';

const near = (value, digits = 2) => expect.closeTo(value, digits);

describe('a lens', () => {
  test.each([
    [10, 15, 30, -2],
    [10, 20, 20, -1],
    [10, 5, -10, 2],
    [-15, 30, -10, 0.33],
  ])(
    'of %i cm, with an object at %i cm, forms an image at %i cm, %f times the size',
    (focal, object, distance, size) => {
      expect(imageOf(object, focal)).toEqual({ distance, magnification: near(size) });
    },
  );

  test('forms no image of an object at its focus', () => {
    expect(imageOf(10, 10)).toBeNull();
  });
});
