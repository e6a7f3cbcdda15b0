import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { flightOf, GRAVITY, periodOf } from './motion';

const gravity = GRAVITY.earth;
const near = (value, digits = 2) => expect.closeTo(value, digits);

describe('a pendulum', () => {
  test('of one metre takes 2.01 s', () => {
    expect(periodOf({ length: 1, angle: 1, gravity })).toBeCloseTo(2.007, 3);
  });

  test.each([
    [30, 1.0174],
    [60, 1.0732],
    [90, 1.1803],
  ])('let go at %i° is slower by a factor of %f', (angle, factor) => {
    expect(
      periodOf({ length: 1, angle, gravity }) / periodOf({ length: 1, angle: 0, gravity }),
    ).toBeCloseTo(factor, 4);
  });
});

describe('a ball', () => {
  test('thrown at 28 m/s and 30° rises 10 m, flies 2.9 s and lands 69 m away', () => {
    expect(flightOf({ speed: 28, angle: 30, gravity })).toEqual({
      height: near(10),
      time: near(2.86),
      range: near(69.28),
    });
  });

  test('lands in the same place from angles that add up to 90°', () => {
    const rangeAt = (angle) => flightOf({ speed: 20, angle, gravity }).range;
    fc.assert(
      fc.property(fc.nat(90), (angle) => Math.abs(rangeAt(angle) - rangeAt(90 - angle)) < 1e-9),
    );
    expect(rangeAt(45)).toBeCloseTo(40.82);
  });
});
