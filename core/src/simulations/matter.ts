import { seededRandom } from '../bank/random';

/** In °C, at ordinary air pressure. */
export const SUBSTANCES = {
  water: { melts: 0, boils: 100 },
  ethanol: { melts: -114, boils: 78 },
  mercury: { melts: -39, boils: 357 },
};

export type Substance = (typeof SUBSTANCES)['water'];

export type MatterState = 'solid' | 'melting' | 'liquid' | 'boiling' | 'gas';

export function stateOf({ melts, boils }: Substance, celsius: number): MatterState {
  if (celsius === melts) return 'melting';
  if (celsius === boils) return 'boiling';
  if (celsius < melts) return 'solid';
  return celsius < boils ? 'liquid' : 'gas';
}

export function kelvinOf(celsius: number): number {
  return celsius + 273.15;
}

const PER_ROW = 6;

const random = seededRandom('particles');
const PARTICLES = Array.from({ length: PER_ROW * PER_ROW }, (_empty, index) => ({
  index,
  start: [random(), random()] as const,
  velocity: [0.4 + random(), 0.4 + random()] as const,
}));

/** A picture of the particle model, and no calculation. Places run from 0 to 1, with y upwards. */
export function particlesAt(state: MatterState, travelled: number): { x: number; y: number }[] {
  return PARTICLES.map(({ index, start, velocity }) => {
    const roam = (axis: 0 | 1, pace: number): number =>
      bounced(2 * start[axis] + velocity[axis] * pace * travelled);
    const hasChanged = index >= PARTICLES.length / 2;

    if (state === 'gas' || (state === 'boiling' && hasChanged))
      return { x: roam(0, 0.8), y: roam(1, 0.8) };
    if (state === 'solid' || (state === 'melting' && !hasChanged)) {
      return {
        x: 0.28 + (index % PER_ROW) * 0.085 + roam(0, 9) * 0.015,
        y: Math.floor(index / PER_ROW) * 0.085 + roam(1, 9) * 0.015,
      };
    }
    return { x: roam(0, 0.1), y: (index % 3) * 0.085 + roam(1, 1) * 0.06 };
  });
}

/** Goes from 0 to 1 and back, again and again. */
function bounced(distance: number): number {
  return Math.abs((distance % 2) - 1);
}
