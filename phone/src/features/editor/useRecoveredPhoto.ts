import { useQuery } from '@tanstack/react-query';
import { useDevice } from '../../device/useDevice';
import { useAccountStore } from '../../store/hooks';
import { savePicture } from '../../store/pictures';

/** The id of a photo that was being taken when Android closed the app to free memory, if any. */
export function useRecoveredPhoto(): string | null {
  const { pictures } = useDevice();
  const store = useAccountStore();
  const recovered = useQuery({
    queryKey: ['recovered photo', store.userId],
    async queryFn() {
      const base64 = await pictures.recover();
      return base64 === null ? null : savePicture(store, base64);
    },
    // The system hands it over only once, and the teacher has yet to turn to its question.
    staleTime: 'static',
    gcTime: Infinity,
  });
  return recovered.data ?? null;
}
