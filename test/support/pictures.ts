import { randomUUID } from 'node:crypto';
import type { Class } from '@clicker/core/rows/class';
import { anAskedQuestion, aSession } from './rows';

const GREY_SQUARE = Buffer.from(
  '/9j/4AAQSkZJRgABAQAAAQABAAD/2wBDAFA3PEY8MlBGQUZaVVBfeMiCeG5uePWvuZHI////////////////////////////////////////////////////wAALCAAIAAgBAREA/8QAFAABAAAAAAAAAAAAAAAAAAAAAP/EABQQAQAAAAAAAAAAAAAAAAAAAAD/2gAIAQEAAD8AP//Z',
  'base64',
);

/** A real JPEG, which a comment makes unlike any other. */
export function aJpeg() {
  const text = Buffer.from(randomUUID());
  const comment = [0xff, 0xfe, 0, text.length + 2, ...text];
  return Uint8Array.from([...GREY_SQUARE.subarray(0, 2), ...comment, ...GREY_SQUARE.subarray(2)]);
}

/** Padded before its end marker, as the format allows. */
export function aJpegOf(size: number) {
  const bytes = new Uint8Array(size).fill(0xff);
  bytes.set(GREY_SQUARE.subarray(0, -2));
  bytes.set(GREY_SQUARE.subarray(-2), size - 2);
  return bytes;
}

export function aSessionShowing(schoolClass: Class, pictureId: string) {
  return aSession(schoolClass, {
    questions: [anAskedQuestion(), { ...anAskedQuestion(), pictureId }],
  });
}
