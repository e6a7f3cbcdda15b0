import type { ShownQuestion } from '@clicker/core/rows/question';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RichText } from '../../ui/RichText';
import { Illustration } from './Illustration';

/** A question's number, words and illustration, as one of a list. */
export function Stem({
  question,
  number,
}: {
  question: Pick<ShownQuestion, 'stem' | 'figure' | 'pictureId'>;
  number: number;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <RichText variant="strong">
        {t('results.numberedStem', { number, stem: question.stem })}
      </RichText>
      <Illustration question={question} />
    </>
  );
}
