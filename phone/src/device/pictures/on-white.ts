import UPNG from '@pdf-lib/upng';
import type { Size } from './shrink';

const WHITE = 255;
const OPAQUE = 255;
const HEADER_BYTES = 54;

/** Lays a PNG on a white ground. The result is a BMP, which both systems read and is quick to write. */
export function onWhite(png: Uint8Array): Uint8Array {
  const image = UPNG.decode(png.slice().buffer);
  const [frame] = UPNG.toRGBA8(image);
  if (!frame) throw new Error('The PNG holds no image.');

  const { width, height } = image;
  const rgba = new DataView(frame);
  const rowBytes = Math.ceil((width * 3) / 4) * 4;
  const bmp = new Uint8Array(HEADER_BYTES + rowBytes * height);
  writeHeader(new DataView(bmp.buffer), image);

  // A BMP's rows run from the bottom up, and its pixels are blue, green, red.
  let from = 0;
  for (let row = height - 1; row >= 0; row--) {
    let to = HEADER_BYTES + row * rowBytes;
    for (let column = 0; column < width; column++, from += 4) {
      const opacity = rgba.getUint8(from + 3) / OPAQUE;
      bmp[to++] = WHITE - (WHITE - rgba.getUint8(from + 2)) * opacity;
      bmp[to++] = WHITE - (WHITE - rgba.getUint8(from + 1)) * opacity;
      bmp[to++] = WHITE - (WHITE - rgba.getUint8(from)) * opacity;
    }
  }
  return bmp;
}

function writeHeader(bmp: DataView, { width, height }: Size): void {
  bmp.setUint16(0, 0x424d); // "BM"
  bmp.setUint32(2, bmp.byteLength, true);
  bmp.setUint32(10, HEADER_BYTES, true);
  bmp.setUint32(14, 40, true); // The size of the header from here on
  bmp.setInt32(18, width, true);
  bmp.setInt32(22, height, true);
  bmp.setUint16(26, 1, true); // Colour planes
  bmp.setUint16(28, 24, true); // Bits in a pixel
}
