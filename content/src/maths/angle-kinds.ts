import type { Bilingual } from '../bilingual';
import { exact } from './numbers';

export type AngleKind = 'acute' | 'right' | 'obtuse' | 'straight' | 'reflex';

export const ANGLE_NAMES: Record<AngleKind, Bilingual> = {
  acute: { en: 'acute angle', hi: 'न्यून कोण' },
  right: { en: 'right angle', hi: 'समकोण' },
  obtuse: { en: 'obtuse angle', hi: 'अधिक कोण' },
  straight: { en: 'straight angle', hi: 'सरल कोण' },
  reflex: { en: 'reflex angle', hi: 'प्रतिवर्ती कोण' },
};

/** For an angle between 0° and 360°. */
export function angleKindOf(degrees: number): AngleKind {
  if (degrees < 90) return 'acute';
  if (degrees === 90) return 'right';
  if (degrees < 180) return 'obtuse';
  return degrees === 180 ? 'straight' : 'reflex';
}

/** A second route: lays one arm along the x-axis, and sees where the tip of the other falls. */
export function armFits(kind: AngleKind, degrees: number): boolean {
  const radians = (degrees * Math.PI) / 180;
  const [x, y] = [exact(Math.cos(radians)), exact(Math.sin(radians))];
  const fits = {
    acute: x > 0 && y > 0,
    right: x === 0 && y > 0,
    obtuse: x < 0 && y > 0,
    straight: x < 0 && y === 0,
    reflex: y < 0,
  };
  return fits[kind];
}
