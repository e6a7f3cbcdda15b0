import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useDevice } from '../../device/useDevice';
import { useAccountStore } from '../../store/hooks';
import { savePicture } from '../../store/pictures';

interface RecoveredPhoto {
  /** Gives the picture's id, after which it is no longer on offer. */
  take: () => string;
}

/** The photo that was being taken when Android closed the app to free memory, if any. */
export function useRecoveredPhoto(): RecoveredPhoto | null {
  const { pictures } = useDevice();
  const store = useAccountStore();
  const queries = useQueryClient();
  const queryKey = ['recovered photo', store.userId];
  const { data: pictureId } = useQuery({
    queryKey,
    async queryFn() {
      const base64 = await pictures.recover();
      return base64 === null ? null : savePicture(store, base64);
    },
    // The system hands it over only once, and the teacher has yet to turn to its question.
    staleTime: 'static',
    gcTime: Infinity,
  });
  if (!pictureId) return null;

  return {
    take() {
      queries.setQueryData(queryKey, null);
      return pictureId;
    },
  };
}
