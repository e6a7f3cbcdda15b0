import UPNG from '@pdf-lib/upng';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import * as Picker from 'expo-image-picker';
import { Platform } from 'react-native';
import { pictures } from './pictures';

jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));

const GRANTED = { granted: true, canAskAgain: true };
const DENIED = { granted: false, canAskAgain: true };
const BLOCKED = { granted: false, canAskAgain: false };

const SAVED = {
  jpeg: 'shrunk',
  png: new Uint8Array(UPNG.encode([new ArrayBuffer(16 * 16 * 4)], 16, 16, 0)),
};

function cached(name, content) {
  const file = new File(Paths.cache, name);
  file.create();
  file.write(content);
  return file.uri;
}

const aResult = (mimeType) => ({ assets: [{ uri: cached('picked', 'original'), mimeType }] });

function renderWith(renderAsync) {
  ImageManipulator.manipulate.mockReturnValue({ resize() {}, release() {}, renderAsync });
}

beforeEach(() => {
  jest.restoreAllMocks();
  Picker.requestCameraPermissionsAsync.mockResolvedValue(BLOCKED);
  Picker.launchCameraAsync.mockResolvedValue({ assets: null });
  renderWith(async () => ({
    width: 16,
    height: 16,
    release() {},
    saveAsync: async ({ format }) => ({ uri: cached(`saved.${format}`, SAVED[format]) }),
  }));
});

test('the gallery works with the camera blocked', async () => {
  Picker.launchImageLibraryAsync.mockResolvedValue(aResult('image/jpeg'));

  expect(await pictures.pick('gallery')).toEqual({ outcome: 'picked', base64: btoa('shrunk') });
});

test.each([
  ['denied', DENIED],
  ['blocked', BLOCKED],
])('a camera that is %s says so', async (outcome, permission) => {
  Picker.requestCameraPermissionsAsync.mockResolvedValue(permission);

  expect(await pictures.pick('camera')).toEqual({ outcome });
});

test.each([
  [28, 'denied'],
  [29, 'cancelled'],
])('without storage, the camera on Android API level %i ends as %s', async (level, outcome) => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(level);
  Picker.requestCameraPermissionsAsync.mockResolvedValue(GRANTED);
  Picker.requestMediaLibraryPermissionsAsync.mockResolvedValue(DENIED);

  expect(await pictures.pick('camera')).toEqual({ outcome });
});

test.each(['image/jpeg', 'image/png'])('picking an %s leaves no file behind', async (type) => {
  Picker.launchImageLibraryAsync.mockResolvedValue(aResult(type));

  await pictures.pick('gallery');

  expect(Paths.cache.list()).toEqual([]);
});

test('an image that cannot be read leaves no file behind', async () => {
  Picker.launchImageLibraryAsync.mockResolvedValue(aResult('image/jpeg'));
  renderWith(() => Promise.reject(new Error('Loading bitmap failed')));

  await expect(pictures.pick('gallery')).rejects.toThrow('Loading bitmap failed');

  expect(Paths.cache.list()).toEqual([]);
});

test('a photo that Android kept over a kill is shrunk like any other', async () => {
  Picker.getPendingResultAsync.mockResolvedValue(aResult('image/jpeg'));

  expect(await pictures.recover()).toBe(btoa('shrunk'));
});
