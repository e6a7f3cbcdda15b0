import { buttonOf } from '@clicker/core/live/choice';
import type { ShownQuestion } from '@clicker/core/rows/question';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceMark } from '../../ui/ChoiceMark';
import { Fill, Row } from '../../ui/layout';
import { RichText } from '../../ui/RichText';
import { Text } from '../../ui/Text';

export function Mistakes({ question }: { question: ShownQuestion }): ReactNode {
  const { options, mistakes = [] } = question;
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
