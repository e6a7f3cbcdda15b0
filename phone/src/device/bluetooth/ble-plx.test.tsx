import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';
import { createBluetooth } from './ble-plx';

// The library's own JavaScript runs, over a stand-in for its native half.
jest.mock('react-native-ble-plx', () => {
  jest.requireActual('react-native').NativeModules.BlePlx = {
    ScanEvent: 'ScanEvent',
    StateChangeEvent: 'StateChangeEvent',
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    createClient: jest.fn(),
    startDeviceScan: jest.fn(),
    stopDeviceScan: jest.fn(),
    state: async () => 'Unknown',
  };
  return jest.requireActual('react-native-ble-plx');
});

const BTHOME = '0000fcd2-0000-1000-8000-00805f9b34fb';

test('opening the app does not start the native client, which would prompt on iOS', () => {
  createBluetooth();

  expect(NativeModules.BlePlx.createClient).not.toHaveBeenCalled();
});

test('a watcher is told the state that the radio is already in', async () => {
  const state = await new Promise((resolve) => createBluetooth().watchState(resolve));

  expect(state).toBe('unknown');
});

test.each([
  ['PoweredOn', 'on'],
  ['PoweredOff', 'off'],
  ['Resetting', 'unknown'],
  ['Unauthorized', 'blocked'],
  ['Unsupported', 'unsupported'],
])('state %s is reported as %s', (nativeState, state) => {
  const listener = jest.fn();
  const stopWatching = createBluetooth().watchState(listener);

  DeviceEventEmitter.emit('StateChangeEvent', nativeState);
  stopWatching();

  expect(listener.mock.calls).toEqual([[state]]);
});

describe('a scan', () => {
  let listener, stopScan;

  beforeEach(() => {
    listener = { onAdvertisement: jest.fn(), onProblem: jest.fn() };
    stopScan = createBluetooth().scan(listener);
  });

  afterEach(() => stopScan());

  test('asks for every advertisement of every device', () => {
    expect(NativeModules.BlePlx.startDeviceScan).toHaveBeenLastCalledWith(null, {
      allowDuplicates: true,
      scanMode: 2,
    });
  });

  test('gives advertisements as bytes', () => {
    const device = {
      id: '11:22:33:44:55:66',
      serviceData: { [BTHOME]: 'RAAH' },
      manufacturerData: 'qQs=',
    };

    DeviceEventEmitter.emit('ScanEvent', [null, device]);

    expect(listener.onAdvertisement).toHaveBeenCalledWith({
      deviceId: '11:22:33:44:55:66',
      serviceData: { [BTHOME]: Uint8Array.of(0x44, 0x00, 0x07) },
      manufacturerData: Uint8Array.of(0xa9, 0x0b),
    });
  });

  test('accepts a device that sends no data', () => {
    const device = { id: '11:22:33:44:55:66', serviceData: null, manufacturerData: null };

    DeviceEventEmitter.emit('ScanEvent', [null, device]);

    expect(listener.onAdvertisement).toHaveBeenCalledWith({
      deviceId: '11:22:33:44:55:66',
      serviceData: {},
      manufacturerData: null,
    });
  });

  test('gives nothing once it is stopped', () => {
    stopScan();

    DeviceEventEmitter.emit('ScanEvent', [null, { id: '11:22:33:44:55:66' }]);

    expect(listener.onAdvertisement).not.toHaveBeenCalled();
  });

  test.each([
    [100, 'unsupported'],
    [101, Platform.select({ android: 'denied', ios: 'blocked' })],
    [102, 'off'],
    [103, 'failed'],
    [104, 'failed'],
    [600, 'failed'],
    [601, 'locationOff'],
  ])('reports error %i as %s', (errorCode, problem) => {
    DeviceEventEmitter.emit('ScanEvent', [JSON.stringify({ errorCode }), null]);

    expect(listener.onProblem.mock.calls).toEqual([[problem]]);
  });
});
