import { strFromU8, unzipSync } from 'fflate';
import type { FileBytes } from '../file-bytes';
import { MAX_XLSX_BYTES, MAX_XLSX_INFLATED_BYTES } from '../limits';
import { UnreadableFile } from '../unreadable-file';

/** Gives the XML at a path inside a workbook, if there is any. */
export type ReadPart = (path: string) => string | undefined;

/** A workbook is a zip archive of XML parts. */
export function openParts(file: FileBytes): ReadPart {
  if (file.length > MAX_XLSX_BYTES) throw new UnreadableFile({ code: 'tooLarge' });

  let inflatedBytes = 0;
  const parts = unzipSync(file.slice(0, file.length), {
    // An archive gains nothing by lying here: fflate keeps no more of a part than its stated size.
    filter({ name, size, originalSize }) {
      if (!/\.(xml|rels)$/.test(name)) return false;
      inflatedBytes += Math.max(size, originalSize);
      if (inflatedBytes > MAX_XLSX_INFLATED_BYTES) throw new UnreadableFile({ code: 'tooLarge' });
      return true;
    },
  });

  return (path) => {
    const bytes = parts[path];
    return bytes && strFromU8(bytes);
  };
}
