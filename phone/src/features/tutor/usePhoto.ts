import { useMutation } from '@tanstack/react-query';
import type { PictureSource } from '../../device/device';
import { useDevice } from '../../device/useDevice';
import { useAccountStore } from '../../store/hooks';
import { pickAs } from '../pictures/photo-owner';
import { type PictureProblem, pictureProblemOf } from '../pictures/usePicturePicker';
import { useRecoveredPhoto } from '../pictures/useRecoveredPhoto';

export interface Photo {
  base64: string | null;
  /** Null unless Android closed the app while the camera was open. */
  takeRecovered: (() => void) | null;
  isPending: boolean;
  problem: PictureProblem | undefined;
  pick: (source: PictureSource) => void;
  remove: () => void;
  forgetProblem: () => void;
}

/** The photo that goes with the next message. */
export function usePhoto(base64: string | null, onChange: (base64: string | null) => void): Photo {
  const device = useDevice();
  const { userId } = useAccountStore();
  const recovered = useRecoveredPhoto();
  const picking = useMutation({
    mutationFn: (source: PictureSource) => pickAs(userId, source, device),
    onSuccess(picked) {
      if (picked.outcome === 'picked') onChange(picked.base64);
    },
  });

  const problem = pictureProblemOf(picking);

  function takeRecovered(): void {
    onChange(recovered?.base64 ?? null);
    recovered?.markUsed();
  }

  return {
    base64,
    takeRecovered: recovered && takeRecovered,
    isPending: picking.isPending,
    problem,
    pick: picking.mutate,
    remove: () => onChange(null),
    forgetProblem: () => problem && picking.reset(),
  };
}
