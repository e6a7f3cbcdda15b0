import { useMutation } from '@tanstack/react-query';
import type { PicturePick, PictureSource } from '../../device/device';
import { useDevice } from '../../device/useDevice';
import { useAccountStore, useWrite } from '../../store/hooks';
import { savePicture } from '../../store/pictures';
import { pickAs } from './photo-owner';
import { useRecoveredPhoto } from './useRecoveredPhoto';

interface Wanted {
  holderId: string;
  source: PictureSource;
}

export type PictureProblem = 'denied' | 'blocked' | 'tooLarge' | 'unreadable';

export interface PicturePicker {
  pick: (wanted: Wanted) => void;
  /** Where a picture is coming from, until it has been shrunk and stored. */
  pending: PictureSource | undefined;
  problem: PictureProblem | undefined;
  openSettings: () => void;
  /** Null unless Android closed the app while the camera was open. */
  takeRecovered: ((holderId: string) => void) | null;
}

/** Shrinking takes a while, and by then the teacher may have turned to another question. */
export function usePicturePicker(
  onPicked: (holderId: string, pictureId: string) => void,
): PicturePicker {
  const device = useDevice();
  const { userId } = useAccountStore();
  const save = useWrite(savePicture);
  const recovered = useRecoveredPhoto();
  const picking = useMutation({
    mutationFn: (wanted: Wanted) => pickAs(userId, wanted.source, device),
    onSuccess(picked, { holderId }) {
      if (picked.outcome !== 'picked') return;
      save.mutate(picked.base64, { onSuccess: (pictureId) => onPicked(holderId, pictureId) });
    },
  });

  function takeRecovered(holderId: string): void {
    if (!recovered) return;
    save.mutate(recovered.base64, {
      onSuccess(pictureId) {
        recovered.markUsed();
        onPicked(holderId, pictureId);
      },
    });
  }

  return {
    pick: picking.mutate,
    pending: picking.isPending || save.isPending ? picking.variables?.source : undefined,
    problem: pictureProblemOf(picking),
    openSettings() {
      picking.reset();
      void device.pictures.openSettings();
    },
    takeRecovered: recovered && takeRecovered,
  };
}

export function pictureProblemOf(picking: {
  isError: boolean;
  data?: PicturePick;
}): PictureProblem | undefined {
  const outcome = picking.isError ? 'unreadable' : picking.data?.outcome;
  return outcome === 'picked' || outcome === 'cancelled' ? undefined : outcome;
}
