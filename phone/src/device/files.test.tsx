import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { files } from './files';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const BYTES = Uint8Array.from([1, 2, 3]);

function choose({ size }) {
  const file = new File(Paths.cache, 'roster.csv');
  file.create({ overwrite: true });
  file.write(BYTES);
  getDocumentAsync.mockResolvedValue({ assets: [{ uri: file.uri, name: 'roster.csv', size }] });
  return file;
}

test('a file of the largest size is read', async () => {
  choose({ size: 3 });

  expect(await files.pick(3)).toEqual({ outcome: 'picked', name: 'roster.csv', bytes: BYTES });
});

test.each([3, undefined])('a larger file is refused when its size is given as %s', async (size) => {
  choose({ size });

  expect(await files.pick(2)).toEqual({ outcome: 'tooLarge' });
});

test('the picked file is removed only on iOS, where it is a copy', async () => {
  const file = choose({ size: 3 });

  await files.pick(2);

  expect(file.exists).toBe(Platform.OS === 'android');
});
