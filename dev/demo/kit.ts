import type { KitClicker } from '@clicker/core/rows/kit';
import type { SimulatedClickerOptions } from '../stand-ins/simulated-clicker';

/** Five more than a class, as spares. A higher number is a clicker from outside the kit. */
const KIT_SIZE = 60;

const NEARLY_FLAT = 13;

/** Every tenth one is a shop-bought BTHome remote. */
export function demoClicker(number: number): SimulatedClickerOptions {
  return {
    clickerId: `C11${String(number).padStart(3, '0')}`,
    battery: number === NEARLY_FLAT ? 9 : 100 - (number % 30),
    format: number % 10 === 0 ? 'bthome' : 'own',
  };
}

export const DEMO_KIT: KitClicker[] = Array.from({ length: KIT_SIZE }, (_empty, index) => ({
  number: index + 1,
  clickerId: demoClicker(index + 1).clickerId,
}));
