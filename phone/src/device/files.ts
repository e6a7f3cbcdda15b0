import { type DocumentPickerAsset, getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';
import type { FilePick, Files } from './device';

export const files: Files = {
  async pick(maxBytes) {
    // No filter by type: Android calls a CSV one of many things, and greys out what doesn't match.
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: false });
    const asset = assets?.[0];
    if (!asset) return { outcome: 'cancelled' };

    try {
      return await read(asset, maxBytes);
    } finally {
      // iOS always hands over a copy. On Android this is the user's own file.
      if (Platform.OS === 'ios') new File(asset.uri).delete();
    }
  },
};

async function read({ uri, name, size }: DocumentPickerAsset, maxBytes: number): Promise<FilePick> {
  if ((size ?? 0) > maxBytes) return { outcome: 'tooLarge' };

  // A cloud drive may not know a file's size until it has been read.
  const bytes = await new File(uri).bytes();
  return bytes.length > maxBytes ? { outcome: 'tooLarge' } : { outcome: 'picked', name, bytes };
}
