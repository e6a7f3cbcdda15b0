import { describe, expect, test } from 'vitest';
import { flowIn } from './circuits';

const near = (value, digits = 2) => expect.closeTo(value, digits);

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
