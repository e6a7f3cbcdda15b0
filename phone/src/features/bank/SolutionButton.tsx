import { buttonOf } from '@clicker/core/live/choice';
import type { ShownQuestion } from '@clicker/core/rows/question';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { NumberBadge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { ChoiceMark } from '../../ui/ChoiceMark';
import { FigureView } from '../../ui/FigureView';
import { Lightbulb } from '../../ui/icons';
import { Column, Fill, Row } from '../../ui/layout';
import { Picker } from '../../ui/Picker';
import { RichText } from '../../ui/RichText';
import { Text } from '../../ui/Text';
import { ReportForm } from './ReportForm';

/** Opens what the bank knows about a question. A teacher's own question has nothing to open. */
export function SolutionButton({ question }: { question: ShownQuestion }): ReactNode {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const { stem, figure, solution, flashcard, bankId } = question;
  if (solution.length === 0 && bankId === null) return null;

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
            <FigureView figure={figure} />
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
            {bankId !== null && <ReportForm bankId={bankId} />}
          </Column>
        </Picker>
      )}
    </>
  );
}

function Mistakes({ question: { options, mistakes } }: { question: ShownQuestion }): ReactNode {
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
