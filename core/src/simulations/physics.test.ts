import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { flowIn } from './circuits';
import { buoyancyOf, LIQUIDS, MATERIALS } from './floating';
import { imageOf } from './lens';
import { particlesAt, stateOf, SUBSTANCES } from './matter';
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

describe('a circuit', () => {
  test('of 20 Ω and 4 Ω in series on 6 V carries 0.25 A', () => {
    expect(flowIn({ wiring: 'series', volts: 6, ohms: [20, 4] })).toMatchObject({
      ohms: 24,
      amperes: 0.25,
    });
  });

  test('of 5, 10 and 30 Ω in parallel on 12 V has 3 Ω, and shares out 4 A', () => {
    expect(flowIn({ wiring: 'parallel', volts: 12, ohms: [5, 10, 30] })).toMatchObject({
      ohms: near(3),
      amperes: near(4),
      bulbs: [{ amperes: 2.4 }, { amperes: 1.2 }, { amperes: 0.4 }],
    });
  });

  test.each([
    ['series', 0],
    ['parallel', 6],
  ])('in %s with one bulb out gives the other %i W', (wiring, watts) => {
    expect(flowIn({ wiring, volts: 6, ohms: [6, Infinity] }).bulbs).toMatchObject([
      { watts },
      { watts: 0 },
    ]);
  });
});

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

describe('a block', () => {
  test('of ice floats in the sea with 89% below the surface', () => {
    expect(buoyancyOf(1, MATERIALS.ice, LIQUIDS.seaWater)).toMatchObject({
      floats: true,
      submerged: near(0.895),
    });
  });

  test('that floats is held up by its own weight', () => {
    expect(buoyancyOf(2, MATERIALS.wood, LIQUIDS.honey)).toMatchObject({
      weight: near(11.76),
      upthrust: near(11.76),
    });
  });

  test('of one litre that sinks in water is pushed up by 9.8 N', () => {
    expect(buoyancyOf(1, MATERIALS.stone, LIQUIDS.water)).toMatchObject({
      floats: false,
      upthrust: near(9.8),
    });
  });
});

describe('matter', () => {
  test.each([
    ['water', -1, 'solid'],
    ['water', 0, 'melting'],
    ['water', 100, 'boiling'],
    ['ethanol', 90, 'gas'],
    ['mercury', 20, 'liquid'],
  ])('%s at %i °C is %s', (substance, celsius, state) => {
    expect(stateOf(SUBSTANCES[substance], celsius)).toBe(state);
  });

  test('no particle leaves its jar', () => {
    const state = fc.constantFrom('solid', 'melting', 'liquid', 'boiling', 'gas');
    fc.assert(
      fc.property(state, fc.double({ min: 0, max: 1e4, noNaN: true }), (...moment) => {
        expect(
          particlesAt(...moment).filter(({ x, y }) => Math.min(x, y) < 0 || Math.max(x, y) > 1),
        ).toEqual([]);
      }),
    );
  });
});
