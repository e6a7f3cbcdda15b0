import { useMutation } from '@tanstack/react-query';
import type { PictureSource } from '../../device/device';
import { useDevice } from '../../device/useDevice';
import { useWrite } from '../../store/hooks';
import { savePicture } from '../../store/pictures';

interface Wanted {
  questionId: string;
  source: PictureSource;
}

export interface PicturePicker {
  pick: (wanted: Wanted) => void;
  /** Where a picture is coming from, until it has been shrunk and stored. */
  pending: PictureSource | undefined;
  problem: 'denied' | 'blocked' | 'tooLarge' | 'unreadable' | undefined;
}

/** Shrinking takes a while, and by then the teacher may have turned to another question. */
export function usePicturePicker(
  onPicked: (questionId: string, pictureId: string) => void,
): PicturePicker {
  const { pictures } = useDevice();
  const save = useWrite(savePicture);
  const picking = useMutation({
    mutationFn: (wanted: Wanted) => pictures.pick(wanted.source),
    onSuccess(picked, { questionId }) {
      if (picked.outcome !== 'picked') return;
      save.mutate(picked.base64, { onSuccess: (pictureId) => onPicked(questionId, pictureId) });
    },
  });
  const outcome = picking.isError ? 'unreadable' : picking.data?.outcome;

  return {
    pick: picking.mutate,
    pending: picking.isPending || save.isPending ? picking.variables?.source : undefined,
    problem: outcome === 'picked' || outcome === 'cancelled' ? undefined : outcome,
  };
}
