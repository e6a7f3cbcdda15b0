import { type Button, BUTTONS } from '@clicker/core/clickers/press';
import { GET_READY_MS } from '@clicker/core/live/round';
import { demoClicker } from '../demo/kit';
import { SimulatedClicker } from '../stand-ins/simulated-clicker';
import { radio } from './device';

const THINKING_MS = 1000;
const SHARE_WHO_AGREE = 0.7;

const clickers = new Map<number, SimulatedClicker>();

export function pressClicker(number: number, button: Button): void {
  const clicker = clickers.get(number) ?? new SimulatedClicker(radio, demoClicker(number));
  clickers.set(number, clicker);
  clicker.press(button);
}

/** Most press `favourite`, and the others any letter. */
export function pressWholeClass(size: number, favourite: Button): void {
  for (let number = 1; number <= size; number++) {
    const other = BUTTONS[Math.floor(Math.random() * 4)] ?? favourite;
    const button = Math.random() < SHARE_WHO_AGREE ? favourite : other;
    const waitMs = demoClicker(number).format === 'bthome' ? GET_READY_MS : 0;
    setTimeout(() => pressClicker(number, button), waitMs + Math.random() * THINKING_MS);
  }
}
