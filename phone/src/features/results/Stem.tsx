import type { ShownQuestion } from '@clicker/core/rows/question';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FigureView } from '../../ui/FigureView';
import { RichText } from '../../ui/RichText';

/** A question's number, words and drawing, as one of a list. */
export function Stem({ question, number }: { question: ShownQuestion; number: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <RichText variant="strong">
        {t('results.numberedStem', { number, stem: question.stem })}
      </RichText>
      <FigureView figure={question.figure} />
    </>
  );
}
