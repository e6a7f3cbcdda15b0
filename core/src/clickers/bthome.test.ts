import { expect, test } from 'vitest';
import { decodeBthome } from './bthome';

const decode = (hex) => decodeBthome(Buffer.from(hex.replaceAll(' ', ''), 'hex'));

test('a press on a four-button remote is read field by field', () => {
  expect(decode('44 0007 0150 3a00 3a00 3a01 3a00')).toEqual({
    encrypted: false,
    hasButtons: true,
    seq: 7,
    battery: 80,
    button: 'C',
    long: false,
  });
});

test('a fifth button is IDK', () => {
  expect(decode('44 0007 3a00 3a00 3a00 3a00 3a01').button).toBe('IDK');
});

test('packet id 0 is a packet id', () => {
  expect(decode('44 0000 3a01')).toMatchObject({ seq: 0, button: 'A' });
});

test.each(['01', '02', '03'])('event %s is a short press', (event) => {
  expect(decode(`44 0007 3a00 3a${event}`)).toMatchObject({ button: 'B', long: false });
});

test.each(['04', '05', '06'])('event %s is a long press', (event) => {
  expect(decode(`44 0007 3a00 3a${event}`)).toMatchObject({ button: 'B', long: true });
});

test.each([
  ['a beacon', '44 0007 3a00 3a00'],
  ['a hold', '44 0007 3a80 3a00'],
  ["Shelly's older hold", '44 0007 3afe 3a00'],
  ['a release', '44 0007 3a81 3a00'],
  ['an unknown event', '44 0007 3a07 3a00'],
  ['two buttons at once', '44 0007 3a01 3a01'],
  ['a press while another button is held', '44 0007 3a01 3a80'],
  ['a sixth button', '44 0007 3a00 3a00 3a00 3a00 3a00 3a01'],
  ['a press with no packet id', '44 0150 3a01'],
  ['a press after an unknown object', '44 0007 3000 3a01'],
  ['a button object that is cut short', '44 0007 3a'],
  ['an address that is cut short', '46 0007 3a01'],
  ['another version', '24 0007 3a01'],
  ['an encrypted packet', '45 0007 3a01'],
  ['an empty packet', ''],
])('%s gives no button', (_, hex) => {
  expect(decode(hex)).not.toHaveProperty('button');
});

test('an encrypted packet says so', () => {
  expect(decode('45 9c41d07e22').encrypted).toBe(true);
});

test('measurements of every size are stepped over, whatever their bytes look like', () => {
  expect(decode('44 0007 023a01 053a013a 2f3a 3a00 3a01').button).toBe('B');
});

test('an address in the packet gives the clicker id', () => {
  expect(decode('46 665504332211 0007 3a01')).toMatchObject({ clickerId: '045566', button: 'A' });
});

test('a thermometer has no buttons', () => {
  expect(decode('40 0007 0150 02d007').hasButtons).toBe(false);
});
