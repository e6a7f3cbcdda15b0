import { PICTURE_TYPE } from '@clicker/core/pictures/jpeg';
import type { Pictures } from '@clicker/phone/src/device/device';
import { shrink, type Size } from '@clicker/phone/src/device/pictures/shrink';
import { chooseFile } from './browser-files';

/** The file dialog stands for both the camera and the gallery. */
export const browserPictures: Pictures = {
  async pick() {
    const file = await chooseFile('image/*');
    if (!file) return { outcome: 'cancelled' };

    const image = await createImageBitmap(file);
    const base64 = await shrink(image, (size, quality) =>
      Promise.resolve(encode(image, size, quality)),
    );
    return { outcome: 'picked', base64 };
  },
  recover: () => Promise.resolve(null),
  openSettings: () => Promise.resolve(),
};

function encode(image: ImageBitmap, { width, height }: Size, quality: number): string {
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const context = canvas.getContext('2d');
  if (!context) throw new Error('This browser cannot draw on a canvas.');

  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(image, 0, 0, width, height);
  const dataUri = canvas.toDataURL(PICTURE_TYPE, quality);
  return dataUri.slice(dataUri.indexOf(',') + 1);
}
