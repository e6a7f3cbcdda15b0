import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useDevice } from '../../device/useDevice';
import { useAccountStore } from '../../store/hooks';
import { recoverFor } from './photo-owner';

interface RecoveredPhoto {
  base64: string;
  /** After this it is no longer on offer. */
  markUsed: () => void;
}

/** The photo that was being taken when Android closed the app to free memory, if any. */
export function useRecoveredPhoto(): RecoveredPhoto | null {
  const device = useDevice();
  const store = useAccountStore();
  const queries = useQueryClient();
  const queryKey = ['recovered photo', store.userId];
  const { data: base64 } = useQuery({
    queryKey,
    queryFn: () => recoverFor(store.userId, device),
    // The system hands it over only once, and the user has yet to turn to its question.
    staleTime: 'static',
    gcTime: Infinity,
  });
  return base64 ? { base64, markUsed: () => queries.setQueryData(queryKey, null) } : null;
}
