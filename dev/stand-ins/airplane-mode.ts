import type { Network } from '@clicker/phone/src/device/device';
import type { StoreApi } from 'zustand/vanilla';

/** The real network behind a switch. */
export function networkBehind(airplaneMode: StoreApi<boolean>, serverUrl: string): Network {
  return {
    serverUrl,
    fetch: (input, init) =>
      airplaneMode.getState()
        ? Promise.reject(new TypeError('Network request failed'))
        : fetch(input, init),
    onConnected: (listener) =>
      airplaneMode.subscribe((on) => {
        if (!on) listener();
      }),
  };
}
