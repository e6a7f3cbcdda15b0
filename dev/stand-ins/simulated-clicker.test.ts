import { decodeOwnFormat, OWN_SERVICE_UUID } from '@clicker/core/clickers/own-format';
import { BUTTONS } from '@clicker/core/clickers/press';
import { Receiver } from '@clicker/core/clickers/receiver';
import fc from 'fast-check';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { bthomeAdvertisement, ownAdvertisement, SimulatedClicker } from './simulated-clicker';
import { SimulatedRadio } from './simulated-radio';

let clicker, heard;

beforeEach(() => {
  vi.useFakeTimers();
  const radio = new SimulatedRadio();
  clicker = new SimulatedClicker(radio, { clickerId: '3F08D2' });
  heard = [];
  radio.scan({
    onAdvertisement: ({ serviceData }) =>
      heard.push(decodeOwnFormat(serviceData[OWN_SERVICE_UUID], 0)),
  });
});

afterEach(() => {
  vi.useRealTimers();
});

test.each([
  ['our format', ownAdvertisement],
  ['BTHome', bthomeAdvertisement],
])('a press in %s is received as it was sent', (_, encode) => {
  const packets = fc.record({
    clickerId: fc.stringMatching(/^[0-9A-F]{6}$/),
    seq: fc.nat(255),
    button: fc.constantFrom(...BUTTONS),
    battery: fc.option(fc.nat(100)),
  });

  fc.assert(
    fc.property(packets, (packet) => {
      const { clickerId, battery, button } = packet;

      const events = new Receiver().receive(encode(packet), 0);

      expect(events).toMatchObject([{ clickerId, battery, press: { button } }]);
    }),
  );
});

test('each repeat of a press is older', () => {
  clicker.press('A');
  vi.advanceTimersByTime(200);

  expect(heard.map(({ press }) => press.ageMs)).toEqual([0, 100, 200]);
});

test('repeats end after five seconds', () => {
  clicker.press('A');
  vi.runAllTimers();

  expect(heard.at(-1).press.ageMs).toBe(5000);
});

test('a new press replaces the one being repeated', () => {
  clicker.press('A');
  clicker.press('B');
  vi.advanceTimersByTime(100);

  expect(heard.map(({ seq }) => seq)).toEqual([1, 2, 2]);
});

test('switching off ends the repeats', () => {
  clicker.press('A');
  clicker.switchOff();
  vi.runAllTimers();

  expect(heard).toHaveLength(1);
});
