import { MAX_MEGAPIXELS } from '@clicker/core/pictures/limits';
import {
  getPendingResultAsync,
  type ImagePickerOptions,
  launchCameraAsync,
  launchImageLibraryAsync,
  type PermissionResponse,
  requestCameraPermissionsAsync,
  requestMediaLibraryPermissionsAsync,
} from 'expo-image-picker';
import { Linking, Platform } from 'react-native';
import type { Pictures } from '../device';
import { toJpeg } from './to-jpeg';

const ANDROID_10 = 29;
const WRITE_ONLY = true;

/** Full quality, so that the picture is compressed only once, after it has been shrunk. */
const OPTIONS: ImagePickerOptions = { mediaTypes: ['images'], quality: 1 };

export const pictures: Pictures = {
  async pick(source) {
    // The system's gallery needs no permission, since the app sees only what the user chooses.
    if (source === 'camera') {
      const { granted, canAskAgain } = await requestCamera();
      if (!granted) return { outcome: canAskAgain ? 'denied' : 'blocked' };
    }

    const launch = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
    const asset = (await launch(OPTIONS)).assets?.[0];
    if (!asset) return { outcome: 'cancelled' };
    if (asset.width * asset.height > MAX_MEGAPIXELS * 1e6) return { outcome: 'tooLarge' };
    return { outcome: 'picked', base64: await toJpeg(asset) };
  },

  async recover() {
    const result = await getPendingResultAsync();
    const asset = result && 'assets' in result ? result.assets?.[0] : null;
    return asset ? toJpeg(asset) : null;
  },

  openSettings: () => Linking.openSettings(),
};

/** Before Android 10, expo-image-picker opens the camera only if it may also write to storage. */
async function requestCamera(): Promise<PermissionResponse> {
  const camera = await requestCameraPermissionsAsync();
  const needsStorage = Platform.OS === 'android' && Platform.Version < ANDROID_10;
  return camera.granted && needsStorage ? requestMediaLibraryPermissionsAsync(WRITE_ONLY) : camera;
}
