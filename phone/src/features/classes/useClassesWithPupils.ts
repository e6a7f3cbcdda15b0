import { useRead } from '../../store/hooks';
import { type ListedClass, readClasses } from './classes';

/** Those that can be taught now, the last one taught first. */
export function useClassesWithPupils(): ListedClass[] | undefined {
  return useRead(readClasses)
    .data?.filter(({ archivedAt, pupilCount }) => archivedAt === null && pupilCount > 0)
    .sort((a, b) => (b.lastSessionAt ?? 0) - (a.lastSessionAt ?? 0));
}
