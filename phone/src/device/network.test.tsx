import { createNetwork } from './network';

const mockListeners = new Set();

jest.mock('expo-network', () => ({
  addNetworkStateListener(listener) {
    mockListeners.add(listener);
    return { remove: () => mockListeners.delete(listener) };
  },
}));

const OFFLINE = { type: 'NONE', isConnected: false, isInternetReachable: false };
const SCHOOL_LAN = { type: 'WIFI', isConnected: true, isInternetReachable: false };
const WIFI = { type: 'WIFI', isConnected: true, isInternetReachable: true };
const MOBILE = { type: 'CELLULAR', isConnected: true, isInternetReachable: true };

const network = createNetwork('https://quiz.example.org');

function report(state) {
  for (const listener of mockListeners) listener(state);
}

test.each([
  ['going offline', 0, [OFFLINE]],
  ['joining a network with no internet', 1, [OFFLINE, SCHOOL_LAN]],
  ['hearing of one network twice', 1, [WIFI, WIFI]],
  ['rejoining a network', 2, [WIFI, OFFLINE, WIFI]],
  ['moving from mobile data to Wi-Fi', 2, [MOBILE, WIFI]],
  ['a network that gains internet', 2, [SCHOOL_LAN, WIFI]],
])('%s makes %i connections', (_, connections, states) => {
  const listener = jest.fn();
  network.onConnected(listener);

  states.forEach(report);

  expect(listener).toHaveBeenCalledTimes(connections);
});

test('a stopped listener hears nothing', () => {
  const listener = jest.fn();
  const stop = network.onConnected(listener);

  stop();
  report(WIFI);

  expect(listener).not.toHaveBeenCalled();
});
