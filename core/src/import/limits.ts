import { UnreadableFile } from '../spreadsheets/unreadable-file';

/** A phone holds what a teacher imports in memory whole. */
export const MAX_IMPORT_BYTES = 5_000_000;

export function checkImportSize({ length }: { length: number }): void {
  if (length > MAX_IMPORT_BYTES) throw new UnreadableFile({ code: 'tooLarge' });
}
