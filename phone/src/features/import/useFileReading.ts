import { MAX_IMPORT_BYTES } from '@clicker/core/import/read-quiz';
import { UnreadableFile } from '@clicker/core/spreadsheets/unreadable-file';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { TFunction } from 'i18next';
import { useDevice } from '../../device/useDevice';

export interface FileReading<Content> {
  /** Without its ending. */
  name: string;
  content: Content;
}

/** Has the user pick a file, and keeps only what `read` makes of it. Null when they cancel. */
export function useFileReading<Content>(
  read: (bytes: Uint8Array) => Content,
): UseMutationResult<FileReading<Content> | null, Error, void> {
  const { files } = useDevice();
  return useMutation({
    async mutationFn() {
      const picked = await files.pick(MAX_IMPORT_BYTES);
      if (picked.outcome === 'tooLarge') throw new UnreadableFile({ code: 'tooLarge' });
      if (picked.outcome !== 'picked') return null;
      return { name: picked.name.replace(/\.\w+$/, ''), content: read(picked.bytes) };
    },
  });
}

export function whyUnreadable(error: Error | null, t: TFunction): string | undefined {
  if (!error) return undefined;
  if (!(error instanceof UnreadableFile)) return t('import.cannotOpen');
  const { code, ...facts } = error.problem;
  return t(`import.problems.${code}`, { ...facts, megabytes: MAX_IMPORT_BYTES / 1e6 });
}
