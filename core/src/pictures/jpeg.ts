export const PICTURE_TYPE = 'image/jpeg';

const MARKER = 0xff;
const START_OF_IMAGE = 0xd8;
const END_OF_IMAGE = 0xd9;

/** Looks at both ends, which tells a JPEG from another kind of file and from one cut short. */
export function isJpeg(bytes: Uint8Array): boolean {
  const starts = bytes[0] === MARKER && bytes[1] === START_OF_IMAGE && bytes[2] === MARKER;
  const ends = bytes[bytes.length - 2] === MARKER && bytes[bytes.length - 1] === END_OF_IMAGE;
  return starts && ends;
}
