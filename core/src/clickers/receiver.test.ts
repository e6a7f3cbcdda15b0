import fc from 'fast-check';
import { beforeEach, describe, expect, test } from 'vitest';
import { BTHOME_SERVICE_UUID } from './bthome';
import { OWN_SERVICE_UUID } from './own-format';
import { Receiver } from './receiver';

const ANDROID_ID = '11:22:33:ab:cd:ef';
const IOS_ID = '6B1D7C52-0E94-4A3F-8C21-57D0E9A41F08';
const PRESS_A = '44 0007 0150 3a01 3a00';
const PRESS_B = '44 0008 0150 3a00 3a01';
const SHELLY_445566 = 'a90b 010100 0b0700 0a665544332211';

const bytes = (hex) => Buffer.from(hex.replaceAll(' ', ''), 'hex');

function from(deviceId, { own, bthome, manufacturer }) {
  return {
    deviceId,
    serviceData: {
      ...(own && { [OWN_SERVICE_UUID]: bytes(own) }),
      ...(bthome && { [BTHOME_SERVICE_UUID]: bytes(bthome) }),
    },
    manufacturerData: manufacturer ? bytes(manufacturer) : null,
  };
}

let receiver;

beforeEach(() => {
  receiver = new Receiver();
});

test('a clicker in our format is known by the id that it sends', () => {
  const events = receiver.receive(from(IOS_ID, { own: '01 3f08d2 2a 02 4b 91 03' }), 50);

  expect(events).toEqual([
    {
      clickerId: '3F08D2',
      battery: 75,
      press: { button: 'C', long: false, ageMs: 300 },
      heardAt: 50,
    },
  ]);
});

test('a BTHome clicker is known by its address on Android', () => {
  const events = receiver.receive(from(ANDROID_ID, { bthome: PRESS_A }), 50);

  expect(events).toEqual([
    {
      clickerId: 'ABCDEF',
      battery: 80,
      press: { button: 'A', long: false, ageMs: null },
      heardAt: 50,
    },
  ]);
});

test('a repeat gives nothing', () => {
  receiver.receive(from(ANDROID_ID, { bthome: PRESS_A }), 0);

  expect(receiver.receive(from(ANDROID_ID, { bthome: PRESS_A }), 100)).toEqual([]);
});

test('a beacon shows that the clicker is there', () => {
  const events = receiver.receive(from(ANDROID_ID, { bthome: '44 0007 010a 3a00 3a00' }), 0);

  expect(events).toMatchObject([{ clickerId: 'ABCDEF', battery: 10, press: null }]);
});

test.each([
  ['a thermometer', { bthome: '40 0007 0150 02d007' }],
  ['a Shelly door sensor', { bthome: '44 0007 0150 2d01', manufacturer: SHELLY_445566 }],
  ['a button with no packet id', { bthome: '44 3a01' }],
  ['a pair of earphones', { manufacturer: '4c00 0719' }],
])('%s is no clicker', (_, data) => {
  expect(receiver.receive(from(ANDROID_ID, data), 0)).toEqual([]);
});

test('an encrypted device is noticed', () => {
  receiver.receive(from(ANDROID_ID, { bthome: '45 9c41d07e22' }), 0);

  expect(receiver.heardEncrypted).toBe(true);
});

test('a damaged packet gives nothing, or an event with a well-formed id', () => {
  const damaged = (hex) => {
    const position = fc.nat(bytes(hex).length);
    return fc
      .tuple(position, fc.nat(255), position)
      .map(([index, value, length]) =>
        Buffer.from(bytes(hex).map((byte, at) => (at === index ? value : byte))).toString(
          'hex',
          0,
          length,
        ),
      );
  };
  const data = fc.record({
    own: damaged('01 3f08d2 2a 02 4b 91 03'),
    bthome: fc.oneof(damaged(PRESS_A), damaged('46 665544332211 0007 3a01')),
    manufacturer: damaged(SHELLY_445566),
  });

  fc.assert(
    fc.property(fc.constantFrom(ANDROID_ID, IOS_ID), data, (deviceId, sent) => {
      const events = new Receiver().receive(from(deviceId, sent), 0);

      expect(events.filter(({ clickerId }) => !/^[0-9A-F]{6}$/.test(clickerId))).toEqual([]);
    }),
    { numRuns: 2000 },
  );
});

describe('on an iPhone', () => {
  test('an address in the packet names the clicker at once', () => {
    const events = receiver.receive(from(IOS_ID, { bthome: '46 665544332211 0007 3a01' }), 0);

    expect(events).toMatchObject([{ clickerId: '445566' }]);
  });

  test("a Shelly's address is remembered for packets that lack it", () => {
    receiver.receive(from(IOS_ID, { manufacturer: SHELLY_445566 }), 0);

    const events = receiver.receive(from(IOS_ID, { bthome: PRESS_A }), 60_000);

    expect(events).toMatchObject([{ clickerId: '445566' }]);
  });

  test('a press waits for the address of its sender', () => {
    const events = [
      ...receiver.receive(from(IOS_ID, { bthome: PRESS_A }), 0),
      ...receiver.releaseOverdue(999),
    ];

    expect(events).toEqual([]);
  });

  test('a press that waited is given once, with the time it was first heard', () => {
    const events = [
      ...receiver.receive(from(IOS_ID, { bthome: PRESS_A }), 10),
      ...receiver.receive(from(IOS_ID, { bthome: PRESS_A, manufacturer: SHELLY_445566 }), 90),
      ...receiver.releaseOverdue(5000),
    ];

    expect(events).toMatchObject([{ clickerId: '445566', heardAt: 10 }]);
  });

  test('presses that waited keep their order', () => {
    receiver.receive(from(IOS_ID, { bthome: PRESS_A }), 0);
    receiver.receive(from(IOS_ID, { bthome: PRESS_B }), 600);

    const events = receiver.receive(from(IOS_ID, { manufacturer: SHELLY_445566 }), 700);

    expect(events.map(({ press }) => press.button)).toEqual(['A', 'B']);
  });

  test("a clicker that sends no address is known by the phone's id for it", () => {
    receiver.receive(from(IOS_ID, { bthome: PRESS_A }), 0);

    expect(receiver.releaseOverdue(1000)).toMatchObject([{ clickerId: 'A41F08', heardAt: 0 }]);
  });

  test('a clicker that sends no address waits only once', () => {
    receiver.receive(from(IOS_ID, { bthome: PRESS_A }), 0);
    receiver.releaseOverdue(1000);

    const events = receiver.receive(from(IOS_ID, { bthome: PRESS_B }), 2000);

    expect(events).toMatchObject([{ clickerId: 'A41F08' }]);
  });

  test('a press still reaches its own clicker when the address comes after the wait', () => {
    receiver.receive(from(IOS_ID, { bthome: PRESS_A }), 0);
    receiver.releaseOverdue(1000);

    const events = receiver.receive(
      from(IOS_ID, { bthome: PRESS_A, manufacturer: SHELLY_445566 }),
      1200,
    );

    expect(events).toMatchObject([{ clickerId: '445566', press: { button: 'A' } }]);
  });
});
