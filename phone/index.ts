import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './src/App';
import { runNowAndThen } from './src/device/background';
import { FreshOnAndroid } from './src/device/FreshOnAndroid';
import { createPhoneDevice } from './src/device/phone-device';
import { syncInBackground } from './src/features/accounts/accounts-in-use';

const serverUrl: unknown = process.env.EXPO_PUBLIC_API_URL;
if (typeof serverUrl !== 'string' || !/^https?:\/\/./.test(serverUrl)) {
  throw new Error(
    "Set EXPO_PUBLIC_API_URL to the server's address, such as https://quiz.example.org. See docs/development-build.md.",
  );
}

const device = createPhoneDevice(serverUrl);

runNowAndThen(() => syncInBackground(device));
registerRootComponent(() => createElement(FreshOnAndroid, null, createElement(App, { device })));
