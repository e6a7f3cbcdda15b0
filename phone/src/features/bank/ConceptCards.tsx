import { builtInTopic } from '@clicker/content/topics/index';
import { translation } from '@clicker/content/topics/topic';
import type { OutlineItem } from '@clicker/core/curriculum/outline';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { Column } from '../../ui/layout';
import { RichText } from '../../ui/RichText';

export function ConceptCards({
  topics,
  language,
}: {
  topics: OutlineItem[];
  language: string;
}): ReactNode {
  const { t } = useTranslation();
  if (topics.length === 0)
    return <EmptyState title={t('curriculum.topics.empty')} detail={t('bank.addWithPencil')} />;

  return (
    <Column padded>
      {topics.map(({ key, name }) => {
        const card = translation(builtInTopic(key)?.card ?? {}, language) || t('bank.noCard');
        return (
          <Card key={key} title={name}>
            {card.split('\n').map((line) => (
              <RichText key={line}>{line}</RichText>
            ))}
          </Card>
        );
      })}
    </Column>
  );
}
