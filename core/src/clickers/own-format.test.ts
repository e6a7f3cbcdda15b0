import { expect, test } from 'vitest';
import { decodeOwnFormat } from './own-format';

const decode = (hex) => decodeOwnFormat(Buffer.from(hex.replaceAll(' ', ''), 'hex'), 1000);

test("the manual's example is read field by field", () => {
  expect(decode('01 3f08d2 2a 02 4b 91 03')).toEqual({
    clickerId: '3F08D2',
    seq: 42,
    boot: 0x91,
    battery: 75,
    press: { button: 'C', long: false, ageMs: 300 },
    heardAt: 1000,
  });
});

test('an id keeps its leading zeros', () => {
  expect(decode('01 00000c 2a 02 4b 91 03').clickerId).toBe('00000C');
});

test('button 4 is IDK', () => {
  expect(decode('01 3f08d2 2a 04 4b 91 03').press.button).toBe('IDK');
});

test.each(['ff', '05'])('button %s is no press', (button) => {
  expect(decode(`01 3f08d2 2a ${button} 4b 91 03`).press).toBeNull();
});

test.each(['ff', '65'])('battery %s is unknown', (battery) => {
  expect(decode(`01 3f08d2 2a 02 ${battery} 91 03`).battery).toBeNull();
});

test('age ff is unknown', () => {
  expect(decode('01 3f08d2 2a 02 4b 91 ff').press.ageMs).toBeNull();
});

test('bytes after the ninth are ignored', () => {
  expect(decode('01 3f08d2 2a 02 4b 91 03 beef').seq).toBe(42);
});

test('a short packet is refused', () => {
  expect(decode('01 3f08d2 2a 02 4b 91')).toBeNull();
});

test('another version is refused', () => {
  expect(decode('02 3f08d2 2a 02 4b 91 03')).toBeNull();
});
