import type { Device, PicturePick, PictureSource } from '../../device/device';

const KEY = 'photo-owner';

type Picking = Pick<Device, 'pictures' | 'secrets'>;

/** Notes who is picking, since Android hands a stranded photo to whoever asks for it first. */
export async function pickAs(
  userId: string,
  source: PictureSource,
  { pictures, secrets }: Picking,
): Promise<PicturePick> {
  await secrets.set(KEY, userId);
  return pictures.pick(source);
}

export async function recoverFor(
  userId: string,
  { pictures, secrets }: Picking,
): Promise<string | null> {
  return (await secrets.get(KEY)) === userId ? pictures.recover() : null;
}
