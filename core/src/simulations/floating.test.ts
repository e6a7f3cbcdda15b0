import { describe, expect, test } from 'vitest';
import { buoyancyOf, LIQUIDS, MATERIALS } from './floating';

const near = (value, digits = 2) => expect.closeTo(value, digits);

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
