import { builtInTopic } from '@clicker/content/topics/index';
import { translation } from '@clicker/content/topics/topic';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../ui/Card';
import { RichText } from '../../ui/RichText';

interface Props {
  topicId: string;
  language: string;
}

export default function ConceptCard({ topicId, language }: Props): ReactNode {
  const { t } = useTranslation();
  const topic = builtInTopic(topicId);
  if (!topic) return null;

  return (
    <Card title={t('solution.concept')}>
      <RichText variant="strong">{translation(topic.name, language)}</RichText>
      <RichText>{translation(topic.card, language)}</RichText>
    </Card>
  );
}
