import { BTHOME_SERVICE_UUID } from '@clicker/core/clickers/bthome';
import {
  bthomeAdvertisement,
  ownAdvertisement,
  SimulatedClicker,
} from '@clicker/dev/stand-ins/simulated-clicker';
import { SimulatedRadio } from '@clicker/dev/stand-ins/simulated-radio';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { Scanner } from './scanner';

let radio, clicker, scanner, buttons;

const start = () => scanner.start(({ press }) => buttons.push(press.button));
const state = () => scanner.status.getState().state;

beforeEach(() => {
  vi.useFakeTimers();
  radio = new SimulatedRadio();
  clicker = new SimulatedClicker(radio, { clickerId: '3F08D2' });
  buttons = [];
  scanner = new Scanner({
    bluetooth: radio,
    now: Date.now,
  });
});

afterEach(() => {
  vi.useRealTimers();
});

describe('presses', () => {
  const pressHeardByIphone = {
    ...bthomeAdvertisement({ clickerId: '3F08D2', seq: 1, button: 'D' }),
    deviceId: '6B1D7C52-0E94-4A3F-8C21-57D0E9A41F08',
  };

  test.each(['own', 'bthome'])('a repeated press in the %s format counts once', async (format) => {
    await start();

    new SimulatedClicker(radio, { clickerId: '000001', format }).press('IDK');
    await vi.advanceTimersByTimeAsync(10_000);

    expect(buttons).toEqual(['IDK']);
  });

  test('repeats are still known after a stop', async () => {
    const advertisement = ownAdvertisement({ clickerId: '3F08D2', seq: 5, button: 'B' });
    await start();
    radio.broadcast(advertisement);

    scanner.stop();
    await start();
    radio.broadcast(advertisement);

    expect(buttons).toEqual(['B']);
  });

  test('a press that waits for an address is reported though nothing more is heard', async () => {
    await start();

    radio.broadcast(pressHeardByIphone);
    await vi.advanceTimersByTimeAsync(1000);

    expect(buttons).toEqual(['D']);
  });

  test('a waiting press is not reported after a stop', async () => {
    await start();
    radio.broadcast(pressHeardByIphone);

    scanner.stop();
    await vi.advanceTimersByTimeAsync(1000);

    expect(buttons).toEqual([]);
  });

  test('an encrypted device shows in the status', async () => {
    await start();

    radio.broadcast({
      deviceId: '11:22:33:44:55:66',
      serviceData: { [BTHOME_SERVICE_UUID]: Uint8Array.of(0x45, 0x9c, 0x41) },
      manufacturerData: null,
    });

    expect(scanner.status.getState()).toEqual({ state: 'scanning', heardEncrypted: true });
  });

  test('presses do not wake those who watch the status', async () => {
    const watcher = vi.fn();
    await start();
    scanner.status.subscribe(watcher);

    clicker.press('A');

    expect(watcher).not.toHaveBeenCalled();
  });
});

describe('permission', () => {
  test('the radio is not touched before a start', async () => {
    const watchState = vi.spyOn(radio, 'watchState');

    await scanner.returnedToForeground();

    expect(watchState).not.toHaveBeenCalled();
  });

  test('a screen that closes during the prompt starts no scan', async () => {
    const starting = start();
    scanner.stop();
    await starting;

    expect(radio.isScanning).toBe(false);
  });

  test('a return to the foreground does not prompt again', async () => {
    radio.setCondition('denied');
    await start();
    const prompt = vi.spyOn(radio, 'requestPermission');

    await scanner.returnedToForeground();

    expect(prompt).not.toHaveBeenCalled();
  });

  test('permission given in the settings is noticed on return', async () => {
    radio.setCondition('blocked');
    await start();

    radio.setCondition('on');
    await scanner.returnedToForeground();

    expect(state()).toBe('scanning');
  });

  test.each(['denied', 'blocked'])('the fix for %s asks again', async (condition) => {
    radio.setCondition(condition);
    await start();

    radio.setCondition('on');
    await scanner.fix();

    expect(state()).toBe('scanning');
  });

  test('a prompt that fails shows as a failure', async () => {
    vi.spyOn(radio, 'requestPermission').mockRejectedValue(new Error('No activity'));

    await start();

    expect(state()).toBe('failed');
  });
});

describe('problems', () => {
  test.each(['denied', 'blocked', 'off', 'locationOff', 'unsupported', 'failed'])(
    '%s shows in the status',
    async (condition) => {
      radio.setCondition(condition);

      await start();

      expect(state()).toBe(condition);
    },
  );

  test.each([
    ['blocked', 'app'],
    ['off', 'bluetooth'],
    ['locationOff', 'location'],
  ])('the fix for %s opens the %s settings', async (condition, page) => {
    radio.setCondition(condition);
    await start();

    await scanner.fix();

    expect(radio.openedSettings).toEqual([page]);
  });

  test('the banner stays when the settings cannot be opened', async () => {
    vi.spyOn(radio, 'openSettings').mockRejectedValue(new Error('No such page'));
    radio.setCondition('off');
    await start();

    await scanner.fix();

    expect(state()).toBe('off');
  });

  test('a press counts as soon as Bluetooth is back on', async () => {
    await start();
    radio.setCondition('off');

    radio.setCondition('on');
    clicker.press('C');

    expect(buttons).toEqual(['C']);
  });

  test('the fix for a failed scan retries at once', async () => {
    radio.setCondition('failed');
    await start();
    radio.setCondition('on');

    await scanner.fix();
    clicker.press('C');

    expect(buttons).toEqual(['C']);
  });

  test.each(['failed', 'locationOff'])('the scan recovers from %s by itself', async (condition) => {
    radio.setCondition(condition);
    await start();

    radio.setCondition('on');
    await vi.advanceTimersByTimeAsync(11_000);

    expect(state()).toBe('scanning');
  });

  test('retries that fail do not make the banner blink', async () => {
    const watcher = vi.fn();
    radio.setCondition('locationOff');
    await start();
    scanner.status.subscribe(watcher);

    await vi.advanceTimersByTimeAsync(60_000);

    expect(watcher).not.toHaveBeenCalled();
  });
});

test('after a refusal, the next screen does not ask again', async () => {
  radio.setCondition('denied');
  await start();
  const prompt = vi.spyOn(radio, 'requestPermission');

  await new Scanner({ bluetooth: radio, now: Date.now }).start(vi.fn());

  expect(prompt).not.toHaveBeenCalled();
});
