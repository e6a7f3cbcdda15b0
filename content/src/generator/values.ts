import { gcd } from '../maths/numbers';

/** No template has more problems. It is prime, so that stepping by it favours no digit. */
const MAX_SERIALS = 19_997;

const MAX_TRIES = 500;

/** What one value of a template can be. An array will do. */
export interface Choices<Value> {
  length: number;
  at: (index: number) => Value | undefined;
}

export type ChoicesOf<Values> = { [Name in keyof Values]: Choices<Values[Name]> };

/** From `first` to `last`, without holding them all in memory. */
export function range(first: number, last: number, step = 1): Choices<number> {
  return { length: Math.floor((last - first) / step) + 1, at: (index) => first + index * step };
}

export interface Numbering<Values> {
  serials: number;
  /** Null for a serial number that stands for no usable values. No two give the same values. */
  valuesOf: (serial: number) => Values | null;
}

/**
 * Numbers a template's problems. Every combination of values has a place in a row. A serial number
 * takes the first usable one among its own places, which are `serials` apart.
 */
export function numbering<Values>(
  choices: ChoicesOf<Values>,
  isUsable: (values: Values) => boolean,
): Numbering<Values> {
  const named = Object.entries<Choices<unknown>>(choices).map(([name, each]) => ({ name, each }));
  const combinations = named.reduce((product, { each }) => product * each.length, 1);
  const serials = Math.min(combinations, MAX_SERIALS);
  const stride = BigInt(scatteringStride(combinations));

  function valuesAt(place: number): Values {
    let index = Number((BigInt(place) * stride) % BigInt(combinations));
    const values: Record<string, unknown> = {};
    for (const { name, each } of named) {
      values[name] = each.at(index % each.length);
      index = Math.floor(index / each.length);
    }
    // It has been given a value for every name, which the types cannot follow.
    return values as Values;
  }

  function valuesOf(serial: number): Values | null {
    const end = Math.min(combinations, serials * MAX_TRIES);
    for (let place = serial; place < end; place += serials) {
      const values = valuesAt(place);
      if (isUsable(values)) return values;
    }
    return null;
  }

  return { serials, valuesOf };
}

/** Steps of this size visit every combination once, and spread evenly from the first few on. */
function scatteringStride(combinations: number): number {
  if (!Number.isSafeInteger(combinations)) throw new Error('A template has too many combinations.');
  let stride = Math.ceil(combinations * 0.618_033_988_749_895);
  while (gcd(stride, combinations) !== 1) stride++;
  return stride;
}
