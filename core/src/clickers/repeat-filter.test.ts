import fc from 'fast-check';
import { expect, test } from 'vitest';
import { RepeatFilter } from './repeat-filter';

function admitsLast(...records) {
  const filter = new RepeatFilter();
  return records
    .map((record) => filter.admit({ clickerId: '3F08D2', boot: 1, heardAt: 0, ...record }))
    .at(-1);
}

test('the same seq is a repeat an hour later', () => {
  expect(admitsLast({ seq: 5 }, { seq: 5, heardAt: 3_600_000 })).toBe(false);
});

test('the same seq from another clicker is new', () => {
  expect(admitsLast({ seq: 5 }, { seq: 5, clickerId: '000001' })).toBe(true);
});

test('the same seq after a power-up is new', () => {
  expect(admitsLast({ seq: 5 }, { seq: 5, boot: 2 })).toBe(true);
});

test('seq 0 after 255 is new', () => {
  expect(admitsLast({ seq: 255 }, { seq: 0 })).toBe(true);
});

test('seq 255 just after 0 is a late repeat', () => {
  expect(admitsLast({ seq: 0 }, { seq: 255 })).toBe(false);
});

test('a seq 16 behind is a late repeat for five seconds', () => {
  expect(admitsLast({ seq: 20 }, { seq: 4, heardAt: 5000 })).toBe(false);
});

test('a seq 17 behind is new', () => {
  expect(admitsLast({ seq: 20 }, { seq: 3 })).toBe(true);
});

test('a lower seq is new after five seconds of silence, as when a battery is changed', () => {
  expect(admitsLast({ seq: 9 }, { seq: 1, heardAt: 5001 })).toBe(true);
});

test('the five seconds run from the last time the newest seq was heard', () => {
  expect(admitsLast({ seq: 9 }, { seq: 9, heardAt: 4000 }, { seq: 8, heardAt: 8000 })).toBe(false);
});

test('a clock set back does not stretch the five seconds', () => {
  expect(admitsLast({ seq: 9, heardAt: 3_600_000 }, { seq: 1, heardAt: 0 })).toBe(true);
});

test('a boot value that was just replaced is a late repeat', () => {
  expect(admitsLast({ seq: 9 }, { seq: 1, boot: 2 }, { seq: 9, heardAt: 5000 })).toBe(false);
});

test('a boot value may be used again after five seconds', () => {
  expect(admitsLast({ seq: 9 }, { seq: 1, boot: 2 }, { seq: 1, heardAt: 5001 })).toBe(true);
});

test('every press is admitted once, through wraps, power-ups and late repeats', () => {
  const step = fc.record({
    powersUp: fc.integer({ min: 0, max: 9 }).map((roll) => roll === 0),
    pauseMs: fc.integer({ min: 0, max: 1000 }),
    repeatsBehind: fc.array(fc.integer({ min: 0, max: 4 })),
  });

  fc.assert(
    fc.property(fc.nat(255), fc.array(step, { minLength: 50 }), (firstSeq, steps) => {
      const presses = [];
      const heard = [];
      let press = { clickerId: '3F08D2', boot: 0, seq: firstSeq, heardAt: 0 };
      for (const { powersUp, pauseMs, repeatsBehind } of steps) {
        const heardAt = press.heardAt + pauseMs;
        const next = powersUp ? { boot: press.boot + 1, seq: 0 } : { seq: (press.seq + 1) % 256 };
        press = { ...press, ...next, heardAt };
        presses.push(press);
        const repeats = repeatsBehind.map((behind) => presses.at(-1 - behind) ?? press);
        heard.push(press, ...repeats.map((repeat) => ({ ...repeat, heardAt })));
      }
      const filter = new RepeatFilter();

      expect(heard.filter((record) => filter.admit(record))).toEqual(presses);
    }),
  );
});
