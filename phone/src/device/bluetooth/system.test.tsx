import { Linking, PermissionsAndroid } from 'react-native';
import { createAndroidSystem } from './system';

const { ACCESS_FINE_LOCATION, BLUETOOTH_CONNECT, BLUETOOTH_SCAN } = PermissionsAndroid.PERMISSIONS;

function answerPromptWith(...results) {
  return jest
    .spyOn(PermissionsAndroid, 'requestMultiple')
    .mockImplementation(async (names) =>
      Object.fromEntries(names.map((name, index) => [name, results[index]])),
    );
}

afterEach(() => jest.restoreAllMocks());

test.each([
  [30, [ACCESS_FINE_LOCATION]],
  [31, [BLUETOOTH_SCAN, BLUETOOTH_CONNECT]],
])('API level %i asks for %j', async (apiLevel, permissions) => {
  const prompt = answerPromptWith('granted', 'granted');

  await createAndroidSystem(apiLevel).requestPermission();

  expect(prompt).toHaveBeenCalledWith(permissions);
});

test.each([
  [['granted', 'granted'], 'granted'],
  [['granted', 'denied'], 'denied'],
  [['denied', 'never_ask_again'], 'blocked'],
])('the answers %j mean %s', async (results, permission) => {
  answerPromptWith(...results);

  expect(await createAndroidSystem(31).requestPermission()).toBe(permission);
});

test('two requests at once share one prompt', async () => {
  const prompt = answerPromptWith('granted', 'granted');
  const system = createAndroidSystem(31);

  await Promise.all([system.requestPermission(), system.requestPermission()]);

  expect(prompt).toHaveBeenCalledTimes(1);
});

test('a request after a refusal prompts again', async () => {
  const prompt = answerPromptWith('denied', 'denied');
  const system = createAndroidSystem(31);

  await system.requestPermission();
  await system.requestPermission();

  expect(prompt).toHaveBeenCalledTimes(2);
});

test('one permission of two is not enough', async () => {
  jest
    .spyOn(PermissionsAndroid, 'check')
    .mockImplementation(async (name) => name === BLUETOOTH_SCAN);

  expect(await createAndroidSystem(31).hasPermission()).toBe(false);
});

test('the location page is the one with the location switch', async () => {
  const sendIntent = jest.spyOn(Linking, 'sendIntent');

  await createAndroidSystem(30).openSettings('location');

  expect(sendIntent).toHaveBeenCalledWith('android.settings.LOCATION_SOURCE_SETTINGS');
});
