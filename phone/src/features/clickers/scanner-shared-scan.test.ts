import { SimulatedClicker } from '@clicker/dev/stand-ins/simulated-clicker';
import { SimulatedRadio } from '@clicker/dev/stand-ins/simulated-radio';
import fc from 'fast-check';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { Scanner } from './scanner';

const MINUTE = 60_000;

/** Goes deaf five minutes after each start, and reports nothing. */
class TiringRadio extends SimulatedRadio {
  starts = [];

  scan(listener) {
    this.starts.push(Date.now());
    return super.scan(listener);
  }

  broadcast(advertisement) {
    if (Date.now() - this.starts.at(-1) < 5 * MINUTE) super.broadcast(advertisement);
  }
}

let radio, clicker;

async function openScreen(bluetooth = radio) {
  const buttons = [];
  const scanner = new Scanner({
    bluetooth,
    now: Date.now,
  });
  await scanner.start(({ press }) => buttons.push(press.button));
  return { scanner, buttons };
}

async function flickThroughScreens(count) {
  for (let opened = 0; opened < count; opened++) (await openScreen()).scanner.stop();
}

beforeEach(() => {
  vi.useFakeTimers({ now: 0 });
  radio = new TiringRadio();
  clicker = new SimulatedClicker(radio, { clickerId: '3F08D2' });
});

afterEach(() => {
  vi.useRealTimers();
});

describe('restarts', () => {
  test('the last press of a 45-minute lesson counts', async () => {
    const { buttons } = await openScreen();

    await vi.advanceTimersByTimeAsync(45 * MINUTE);
    clicker.press('D');

    expect(buttons).toEqual(['D']);
  });

  test('a press that is repeated across a restart counts once', async () => {
    const { buttons } = await openScreen();

    await vi.advanceTimersByTimeAsync(4 * MINUTE - 1000);
    clicker.press('A');
    await vi.advanceTimersByTimeAsync(5000);

    expect(buttons).toEqual(['A']);
  });

  test('a scan two minutes old restarts between questions', async () => {
    const { scanner } = await openScreen();

    await vi.advanceTimersByTimeAsync(2 * MINUTE);
    scanner.betweenQuestions();

    expect(radio.starts).toEqual([0, 2 * MINUTE]);
  });

  test('a younger scan is left alone between questions', async () => {
    const { scanner } = await openScreen();

    await vi.advanceTimersByTimeAsync(2 * MINUTE - 1);
    scanner.betweenQuestions();

    expect(radio.starts).toEqual([0]);
  });

  test('a return to the foreground restarts the scan', async () => {
    const { scanner } = await openScreen();

    await vi.advanceTimersByTimeAsync(MINUTE);
    await scanner.returnedToForeground();

    expect(radio.starts).toEqual([0, MINUTE]);
  });

  test('a restart waits until the scan is seven seconds old', async () => {
    const { scanner } = await openScreen();

    await scanner.returnedToForeground();
    await vi.advanceTimersByTimeAsync(MINUTE);

    expect(radio.starts).toEqual([0, 7000]);
  });

  test('a clock set back does not put off the restart', async () => {
    await openScreen();

    vi.setSystemTime(-60 * MINUTE);
    await vi.advanceTimersByTimeAsync(4 * MINUTE);

    expect(radio.starts).toHaveLength(2);
  });
});

describe('several screens', () => {
  test('a screen still hears when the one before it closes late', async () => {
    const first = await openScreen();
    const second = await openScreen();

    first.scanner.stop();
    clicker.press('B');

    expect([first.buttons, second.buttons]).toEqual([[], ['B']]);
  });

  test('the scan ends with the last screen', async () => {
    await flickThroughScreens(1);

    expect(radio.isScanning).toBe(false);
  });

  test("a screen hears at once though Android's starts are used up", async () => {
    await flickThroughScreens(10);

    const { buttons } = await openScreen();
    clicker.press('B');

    expect(buttons).toEqual(['B']);
  });

  test('a scan kept for the next screen goes on once that screen has it', async () => {
    await flickThroughScreens(10);
    await openScreen();

    await vi.advanceTimersByTimeAsync(MINUTE);

    expect(radio.isScanning).toBe(true);
  });

  test('a scan kept for the next screen ends if none opens', async () => {
    await flickThroughScreens(10);

    await vi.advanceTimersByTimeAsync(MINUTE);

    expect(radio.isScanning).toBe(false);
  });
});

describe('whatever the teacher does', () => {
  const ACTIONS = {
    start: (scanner) => scanner.start(vi.fn()),
    stop: (scanner) => scanner.stop(),
    next: (scanner) => scanner.betweenQuestions(),
    return: (scanner) => scanner.returnedToForeground(),
    fix: (scanner) => scanner.fix(),
    switchOn: (_, bluetooth) => bluetooth.setCondition('on'),
    switchOff: (_, bluetooth) => bluetooth.setCondition('off'),
    fail: (_, bluetooth) => bluetooth.setCondition('failed'),
  };
  const stories = fc.array(
    fc.record({
      action: fc.constantFrom(...Object.keys(ACTIONS)),
      screen: fc.nat(1),
      pauseMs: fc.nat(1000),
    }),
    { minLength: 60 },
  );

  async function play(story) {
    vi.clearAllTimers();
    const bluetooth = new TiringRadio();
    const scanners = [(await openScreen(bluetooth)).scanner, (await openScreen(bluetooth)).scanner];
    for (const { action, screen, pauseMs } of story) {
      await ACTIONS[action](scanners[screen], bluetooth);
      await vi.advanceTimersByTimeAsync(pauseMs);
    }
    return { bluetooth, scanners };
  }

  test('no 30 seconds hold six starts', async () => {
    await fc.assert(
      fc.asyncProperty(stories, async (story) => {
        const { starts } = (await play(story)).bluetooth;

        expect(starts.slice(5).filter((time, index) => time - starts[index] <= 30_000)).toEqual([]);
      }),
    );
  });

  test('an open screen ends up scanning once the radio works', async () => {
    await fc.assert(
      fc.asyncProperty(stories, async (story) => {
        const { bluetooth, scanners } = await play(story);

        await scanners[0].start(vi.fn());
        bluetooth.setCondition('on');
        await vi.advanceTimersByTimeAsync(32_000);

        expect([scanners[0].status.getState().state, bluetooth.isScanning]).toEqual([
          'scanning',
          true,
        ]);
      }),
    );
  });

  test('nothing is left running after every screen has closed', async () => {
    await fc.assert(
      fc.asyncProperty(stories, async (story) => {
        const { bluetooth, scanners } = await play(story);

        for (const scanner of scanners) scanner.stop();
        await vi.advanceTimersByTimeAsync(32_000);

        expect([bluetooth.isScanning, vi.getTimerCount()]).toEqual([false, 0]);
      }),
    );
  });
});
