import type { ShownQuestion } from '@clicker/core/rows/question';
import type { ReactNode } from 'react';
import { FigureView } from '../../ui/FigureView';
import { Picture } from '../pictures/Picture';

/** A question's drawing and picture, where it has them. */
export function Illustration({
  question,
}: {
  question: Pick<ShownQuestion, 'figure' | 'pictureId'>;
}): ReactNode {
  return (
    <>
      <FigureView figure={question.figure} />
      {question.pictureId ? <Picture id={question.pictureId} /> : null}
    </>
  );
}
