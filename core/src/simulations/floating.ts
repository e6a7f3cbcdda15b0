import { GRAVITY } from './motion';

// Densities are in kg/m³.

export const LIQUIDS = { water: 1000, seaWater: 1025, oil: 900, honey: 1400 };
export const MATERIALS = { cork: 240, wood: 600, ice: 917, rubber: 1200, stone: 2600 };

export interface Buoyancy {
  floats: boolean;
  /** The share of the block that is under the surface. */
  submerged: number;
  /** Both are in newtons. */
  weight: number;
  upthrust: number;
}

export function buoyancyOf(litres: number, density: number, liquidDensity: number): Buoyancy {
  const submerged = Math.min(1, density / liquidDensity);
  const weightOf = (of: number): number => (litres / 1000) * of * GRAVITY.earth;
  return {
    floats: density <= liquidDensity,
    submerged,
    weight: weightOf(density),
    upthrust: submerged * weightOf(liquidDensity),
  };
}
