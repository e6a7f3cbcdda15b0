import type { ShownQuestion } from '@clicker/core/rows/question';
import { lazy, type ReactNode, Suspense, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Lightbulb } from '../../ui/icons';
import { Column } from '../../ui/layout';
import { Picker } from '../../ui/Picker';
import { RichText } from '../../ui/RichText';
import { useTypedComplaint } from '../bank/ComplaintForm';
import { ReportForm } from '../bank/ReportForm';
import { Illustration } from '../questions/Illustration';
import { Mistakes } from './Mistakes';
import { Steps } from './Steps';
import { Videos } from './Videos';

// It imports the bank's topics, which are too many to load while the app starts.
const ConceptCard = lazy(() => import('./ConceptCard'));

/** Opens whatever explains a question. It is not shown for one that has nothing of the kind. */
export function SolutionButton({ question }: { question: ShownQuestion }): ReactNode {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const complaint = useTypedComplaint();
  const { stem, solution = [], flashcard, bankId, youtubeId, topicId, language } = question;
  if (solution.length === 0 && !flashcard && !bankId && !youtubeId) return null;

  return (
    <>
      <Button
        kind="plain"
        icon={Lightbulb}
        label={t('solution.title')}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Picker title={t('solution.title')} scrolls onClose={() => setOpen(false)}>
          <Column padded>
            <RichText variant="strong">{stem}</RichText>
            <Illustration question={question} />
            {solution.length > 0 && <Steps steps={solution} language={language} />}
            <Videos question={question} />
            <Mistakes question={question} />
            {flashcard && (
              <Card title={t('solution.flashcard')}>
                <RichText variant="strong">{flashcard.front}</RichText>
                <RichText>{flashcard.back}</RichText>
              </Card>
            )}
            {topicId ? (
              <Suspense>
                <ConceptCard topicId={topicId} language={language ?? ''} />
              </Suspense>
            ) : null}
            {bankId ? <ReportForm bankId={bankId} typed={complaint} /> : null}
          </Column>
        </Picker>
      )}
    </>
  );
}
