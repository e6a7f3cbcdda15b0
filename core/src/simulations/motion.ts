// In metres, seconds and degrees, and with no air.

export const GRAVITY = { earth: 9.8, moon: 1.62, mars: 3.71 };

export function radians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

export interface Pendulum {
  length: number;
  /** How far aside it is let go. */
  angle: number;
  gravity: number;
}

/** Exact for wide swings too: the usual formula over the arithmetic-geometric mean of 1 and cos ½θ. */
export function periodOf({ length, angle, gravity }: Pendulum): number {
  let [arithmetic, geometric] = [1, Math.cos(radians(angle) / 2)];
  for (let step = 0; step < 5; step++) {
    [arithmetic, geometric] = [(arithmetic + geometric) / 2, Math.sqrt(arithmetic * geometric)];
  }
  return (2 * Math.PI * Math.sqrt(length / gravity)) / arithmetic;
}

/** A cosine of the true period, which is within a degree of the true swing up to 60°. */
export function swingAt(pendulum: Pendulum, time: number): number {
  return pendulum.angle * Math.cos((2 * Math.PI * time) / periodOf(pendulum));
}

export interface Throw {
  speed: number;
  angle: number;
  gravity: number;
}

export function flightOf(thrown: Throw): { time: number; range: number; height: number } {
  const time = (2 * thrown.speed * Math.sin(radians(thrown.angle))) / thrown.gravity;
  return { time, range: positionAt(thrown, time).x, height: positionAt(thrown, time / 2).y };
}

export function positionAt(
  { speed, angle, gravity }: Throw,
  time: number,
): { x: number; y: number } {
  return {
    x: speed * Math.cos(radians(angle)) * time,
    y: speed * Math.sin(radians(angle)) * time - (gravity * time ** 2) / 2,
  };
}
