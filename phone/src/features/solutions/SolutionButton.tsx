import { youtubeLink } from '@clicker/core/import/youtube';
import { buttonOf } from '@clicker/core/live/choice';
import type { ShownQuestion } from '@clicker/core/rows/question';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useDevice } from '../../device/useDevice';
import { NumberBadge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { ChoiceMark } from '../../ui/ChoiceMark';
import { Lightbulb, Play } from '../../ui/icons';
import { Column, Fill, Row } from '../../ui/layout';
import { Picker } from '../../ui/Picker';
import { RichText } from '../../ui/RichText';
import { Text } from '../../ui/Text';
import { Illustration } from '../results/Illustration';
import { ReportForm } from './ReportForm';

/** Opens whatever explains a question. It is not shown for one that has nothing of the kind. */
export function SolutionButton({ question }: { question: ShownQuestion }): ReactNode {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const { stem, solution = [], flashcard, bankId, youtubeId } = question;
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
            {solution.map((step, index) => (
              <Row key={index} gap="medium">
                <NumberBadge number={index + 1} />
                <RichText>{step}</RichText>
              </Row>
            ))}
            <Mistakes question={question} />
            {flashcard && (
              <Card title={t('solution.flashcard')}>
                <RichText variant="strong">{flashcard.front}</RichText>
                <RichText>{flashcard.back}</RichText>
              </Card>
            )}
            {youtubeId ? <VideoButton youtubeId={youtubeId} /> : null}
            {bankId ? <ReportForm bankId={bankId} /> : null}
          </Column>
        </Picker>
      )}
    </>
  );
}

function VideoButton({ youtubeId }: { youtubeId: string }): ReactNode {
  const { t } = useTranslation();
  const { toasts } = useDevice();
  const open = (): void =>
    void Linking.openURL(youtubeLink(youtubeId)).catch(() => toasts.error(t('errors.cannotOpen')));
  return <Button kind="plain" icon={Play} label={t('solution.video')} onPress={open} />;
}

function Mistakes({
  question: { options, mistakes = [] },
}: {
  question: ShownQuestion;
}): ReactNode {
  const { t } = useTranslation();
  if (mistakes.length === 0) return null;

  return (
    <>
      <Text variant="label" color="accent" role="heading">
        {t('solution.mistakes')}
      </Text>
      {[...mistakes]
        .sort((a, b) => a.option - b.option)
        .map(({ option, text }) => (
          <Row key={option} gap="medium">
            <ChoiceMark button={buttonOf(option)} />
            <Fill>
              <RichText variant="strong">{options[option] ?? ''}</RichText>
              <RichText color="quietText">{text}</RichText>
            </Fill>
          </Row>
        ))}
    </>
  );
}
