import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import type { Sharing } from './device';

/** In points. iOS takes its margins from here, and Android from the page's own CSS. */
const A4 = { width: 595, height: 842, margins: { top: 28, right: 28, bottom: 28, left: 28 } };

/** A file stays here after the share sheet closes, because the other app may read it much later. */
function sharedFolder(): Directory {
  const folder = new Directory(Paths.cache, 'shared');
  folder.create({ idempotent: true });
  return folder;
}

async function shareAs(fileName: string, uri: string): Promise<void> {
  const named = new File(sharedFolder(), fileName);
  await new File(uri).move(named, { overwrite: true });
  await shareAsync(named.uri);
}

// Both systems tell a file's type from its name.
export const sharing: Sharing = {
  async shareText(message) {
    await Share.share({ message });
  },

  async sharePdf(fileName, html) {
    await shareAs(fileName, (await printToFileAsync({ html, ...A4 })).uri);
  },

  async shareView(fileName, view) {
    const captured = await captureRef(view, { format: 'png' });
    // iOS gives a bare path.
    await shareAs(fileName, captured.startsWith('/') ? `file://${captured}` : captured);
  },

  async shareFile(fileName, write) {
    const file = new File(sharedFolder(), fileName);
    file.create({ overwrite: true });
    try {
      await write((text) => file.write(text, { append: true }));
    } catch (error) {
      // If it has filled the disk, no other save would get through either.
      file.delete();
      throw error;
    }
    await shareAsync(file.uri);
  },

  eraseFiles: () => sharedFolder().delete(),
};
