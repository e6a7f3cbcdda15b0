import { UnreadableFile } from './unreadable-file';

/** A `Uint8Array`, or a file too large for one that is read a piece at a time. */
export interface FileBytes {
  length: number;
  slice: (start: number, end: number) => Uint8Array;
}

const ZIP = 'PK\x03\x04';
const GZIP = '\x1F\x8B';

/** Excel also wraps a workbook that has a password in this. */
const OLD_OFFICE = '\xD0\xCF\x11\xE0';

const OTHER_KINDS = {
  pdf: /^%PDF/,
  rtf: /^\{\\rtf/,
  png: /^\x89PNG/,
  jpeg: /^\xFF\xD8\xFF/,
  gif: /^GIF8[79]a/,
  webp: /^RIFF.{4}WEBP/s,
  heicOrMp4: /^\0.{3}ftyp/s,
};

/** By its first bytes, since a file that is shared to a phone often loses its name. */
export function kindOf(file: FileBytes): 'xlsx' | 'csv' {
  const start = String.fromCharCode(...file.slice(0, 12));
  if (start.startsWith(OLD_OFFICE)) throw new UnreadableFile({ code: 'oldOrLockedWorkbook' });
  if (start.startsWith(GZIP) || Object.values(OTHER_KINDS).some((kind) => kind.test(start))) {
    throw new UnreadableFile({ code: 'wrongKind' });
  }
  return start.startsWith(ZIP) ? 'xlsx' : 'csv';
}
