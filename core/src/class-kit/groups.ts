import { type Random, shuffled } from '../random';

/** Where a pupil with no results is taken to stand. */
const UNKNOWN_MASTERY = 60;

export function randomGroups<Pupil>(
  pupils: readonly Pupil[],
  count: number,
  random: Random,
): Pupil[][] {
  return dealt(shuffled(pupils, random), count);
}

/** Each group gets one of the strongest, one of the next strongest, and so on down. */
export function mixedGroups<Pupil extends { mastery: number | null }>(
  pupils: readonly Pupil[],
  count: number,
  random: Random,
): Pupil[][] {
  const ranked = shuffled(pupils, random).sort(
    (a, b) => (b.mastery ?? UNKNOWN_MASTERY) - (a.mastery ?? UNKNOWN_MASTERY),
  );
  const bands = Array.from({ length: Math.ceil(ranked.length / count) }, (_empty, band) =>
    shuffled(ranked.slice(band * count, (band + 1) * count), random),
  );
  return dealt(bands.flat(), count);
}

function dealt<Pupil>(pupils: readonly Pupil[], count: number): Pupil[][] {
  return Array.from({ length: Math.min(count, pupils.length) }, (_empty, group) =>
    pupils.filter((_pupil, index) => index % count === group),
  );
}
