import { type KitClicker, MAX_CLICKER_NUMBER } from '../rows/kit';

/** The lowest number from `first` up that no clicker has. Null when there is none. */
export function nextFreeNumber(kit: readonly KitClicker[], first: number): number | null {
  const taken = new Set(kit.map((clicker) => clicker.number));
  for (let number = first; number <= MAX_CLICKER_NUMBER; number++) {
    if (!taken.has(number)) return number;
  }
  return null;
}

export function numberInKit(kit: readonly KitClicker[], clickerId: string): number | null {
  return kit.find((clicker) => clicker.clickerId === clickerId)?.number ?? null;
}

/** Gives a clicker the next free number. One that is in the kit already keeps its own. */
export function addToKit(kit: KitClicker[], clickerId: string, first: number): KitClicker[] {
  const number = nextFreeNumber(kit, first);
  if (number === null || numberInKit(kit, clickerId) !== null) return kit;
  return [...kit, { number, clickerId }].sort((a, b) => a.number - b.number);
}
