import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  addTime,
  GET_READY_MS,
  isOpen,
  openRound,
  pause,
  resume,
  reveal,
  secondsLeft,
  wasPressedInTime,
} from './round';

const OPENED = 100_000;
const after = (seconds) => OPENED + GET_READY_MS + seconds * 1000;
const round = openRound(30, OPENED);

describe('the countdown', () => {
  test('waits while the class gets ready', () => {
    expect(secondsLeft(round, OPENED)).toBe(30);
  });

  test('counts whole seconds down', () => {
    expect(secondsLeft(round, after(10.2))).toBe(20);
  });

  test('closes the question at zero', () => {
    expect(isOpen(round, after(30))).toBe(false);
  });

  test('can be left out, so that the question stays open', () => {
    expect(isOpen(openRound(null, OPENED), after(3600))).toBe(true);
  });

  test('loses no time in a pause', () => {
    const resumed = resume(pause(round, after(10)), after(500));

    expect(secondsLeft(resumed, after(500))).toBe(20);
  });

  test('takes extra time while paused', () => {
    const longer = addTime(pause(round, after(10)), after(11));

    expect(secondsLeft(longer, after(99))).toBe(35);
  });

  test('starts again from zero with extra time', () => {
    expect(secondsLeft(addTime(round, after(50)), after(50))).toBe(15);
  });

  test('is not reopened by a pause after zero', () => {
    expect(isOpen(pause(round, after(31)), after(32))).toBe(false);
  });
});

test('nothing reopens a revealed question', () => {
  const steps = fc.array(fc.constantFrom(pause, resume, addTime), { maxLength: 6 });

  fc.assert(
    fc.property(steps, steps, (before, later) => {
      const all = [...before, reveal, ...later];
      const last = all.reduce((current, step, index) => step(current, after(index)), round);

      expect(isOpen(last, after(all.length))).toBe(false);
    }),
  );
});

describe('a press', () => {
  test('made before the question opened does not count', () => {
    expect(wasPressedInTime(round, 4000, OPENED + 3000)).toBe(false);
  });

  test('made before Reveal counts when it is heard after it', () => {
    expect(wasPressedInTime(reveal(round, after(5)), 2000, after(6))).toBe(true);
  });

  test('made after Reveal does not count', () => {
    expect(wasPressedInTime(reveal(round, after(5)), 0, after(6))).toBe(false);
  });

  test('of unknown age does not count while the class gets ready', () => {
    expect(wasPressedInTime(round, null, OPENED + 1000)).toBe(false);
  });

  test('of unknown age counts once the class is ready', () => {
    expect(wasPressedInTime(round, null, after(0))).toBe(true);
  });
});
