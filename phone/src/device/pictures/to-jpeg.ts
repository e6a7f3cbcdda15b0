import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';
import type { ImagePickerAsset } from 'expo-image-picker';
import { onWhite } from './on-white';
import { fitWithin, LONGEST_SIDE, shrink, type Size } from './shrink';

const PHOTO_TYPES = ['image/jpeg', 'image/heic', 'image/heif'];

/** Takes what has to be done once the picture is finished, or has failed. */
type Defer = (cleanUp: () => void) => void;

/**
 * Gives a picked image as base64, and removes the picker's copy of it. The manipulator turns an
 * image upright as it loads it, and saves only the pixels, so the photo's location is left behind.
 */
export async function toJpeg({ uri, mimeType }: ImagePickerAsset): Promise<string> {
  const cleanUps = [(): void => new File(uri).delete()];
  const defer: Defer = (cleanUp) => cleanUps.push(cleanUp);

  try {
    const original = await render(defer, uri);
    const isPhoto = PHOTO_TYPES.some((type) => type === mimeType);
    const opaque = isPhoto ? original : await flatten(defer, original);
    return await shrink(opaque, async (size, quality) => {
      const resized = await render(defer, opaque, size);
      return (await save(defer, resized, SaveFormat.JPEG, quality)).base64();
    });
  } finally {
    for (const cleanUp of cleanUps) cleanUp();
  }
}

/** Android saves transparent pixels as black, and the manipulator cannot paint a ground there. */
async function flatten(defer: Defer, image: ImageRef): Promise<ImageRef> {
  const resized = await render(defer, image, fitWithin(image, LONGEST_SIDE));
  const png = await save(defer, resized, SaveFormat.PNG);

  const bmp = new File(Paths.cache, `${randomUUID()}.bmp`);
  bmp.create();
  defer(() => bmp.delete());
  bmp.write(onWhite(await png.bytes()));
  return render(defer, bmp.uri);
}

/** A photo takes tens of megabytes, which is too much to leave to the garbage collector. */
async function render(defer: Defer, source: string | ImageRef, size?: Size): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(source);
  defer(() => context.release());
  if (size) context.resize(size);

  const image = await context.renderAsync();
  defer(() => image.release());
  return image;
}

async function save(defer: Defer, image: ImageRef, format: SaveFormat, quality = 1): Promise<File> {
  const file = new File((await image.saveAsync({ format, compress: quality })).uri);
  defer(() => file.delete());
  return file;
}
