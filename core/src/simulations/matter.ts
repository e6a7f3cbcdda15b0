import { seededRandom } from '../random';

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

/** From the middle of one particle to the next, where they touch. */
const SPACING = 0.09;

const random = seededRandom('particles');
const PARTICLES = Array.from({ length: 36 }, (_empty, index) => ({
  index,
  start: [random(), random()] as const,
  velocity: [0.4 + random(), 0.4 + random()] as const,
}));

/** A picture of the particle model, and no calculation. Places run from 0 to 1, with y upwards. */
export function particlesAt(state: MatterState, travelled: number): { x: number; y: number }[] {
  return PARTICLES.map(({ index, start, velocity }) => {
    const roam = (axis: 0 | 1, pace: number): number =>
      bounced(2 * start[axis] + velocity[axis] * pace * travelled);
    const isInUpperHalf = index >= PARTICLES.length / 2;

    if (state === 'gas') return { x: roam(0, 0.8), y: roam(1, 0.8) };
    if (state === 'boiling' && isInUpperHalf)
      return { x: roam(0, 0.8), y: 0.22 + roam(1, 0.8) * 0.78 };
    if (state === 'solid' || (state === 'melting' && isInUpperHalf)) {
      // What has yet to melt rests on two rows of liquid.
      const row = Math.floor(index / 6) - (state === 'melting' ? 0.7 : 0);
      return {
        x: 0.27 + (index % 6) * SPACING + roam(0, 9) * 0.01,
        y: row * SPACING + roam(1, 9) * 0.01,
      };
    }

    // A liquid's rows slide past each other.
    const row = Math.floor(index / 9);
    const slide = bounced(row * 0.7 + travelled * (0.5 + 0.15 * row)) * 0.12;
    return {
      x: slide + (index % 9) * 0.106 + roam(0, 3) * 0.025,
      y: row * 0.1 + roam(1, 3) * 0.02,
    };
  });
}

/** Goes from 0 to 1 and back, again and again. */
function bounced(distance: number): number {
  return Math.abs((distance % 2) - 1);
}
