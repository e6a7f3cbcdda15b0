import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import type { PictureSource } from '../../device/device';
import { useDevice } from '../../device/useDevice';
import { type PictureProblem, pictureProblemOf } from '../editor/usePicturePicker';

export interface Photo {
  base64: string | null;
  /** Null unless Android closed the app while the camera was open. */
  takeRecovered: (() => void) | null;
  isPending: boolean;
  problem: PictureProblem | undefined;
  pick: (source: PictureSource) => void;
  remove: () => void;
}

/** The photo that goes with the next message. */
export function usePhoto(initial: string | null | undefined): Photo {
  const { pictures } = useDevice();
  const [chosen, setChosen] = useState(initial ?? null);
  const [isTaken, setTaken] = useState(false);
  const recovered = useQuery({
    queryKey: ['recovered for the tutor'],
    queryFn: pictures.recover,
    staleTime: 'static',
  });
  const picking = useMutation({
    mutationFn: (source: PictureSource) => pictures.pick(source),
    onSuccess(picked) {
      if (picked.outcome === 'picked') setChosen(picked.base64);
    },
  });

  function takeRecovered(): void {
    setChosen(recovered.data ?? null);
    setTaken(true);
  }

  return {
    base64: chosen,
    takeRecovered: recovered.data && !isTaken ? takeRecovered : null,
    isPending: picking.isPending,
    problem: pictureProblemOf(picking),
    pick: picking.mutate,
    remove: () => setChosen(null),
  };
}
