import { type Mastery, type MasteryLevel, restsOnFewAnswers } from '@clicker/core/results/mastery';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../ui/ListRow';
import { Tag, type Tone } from '../../ui/Tag';

const TONES: Record<MasteryLevel, Tone> = { weak: 'quiet', developing: 'warm', strong: 'loud' };

interface Props {
  name: string;
  mastery: Mastery | undefined;
  onPress?: () => void;
}

export function TopicRow({ name, mastery, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  if (!mastery) return <ListRow title={name} detail={t('mastery.untried')} onPress={onPress} />;

  const detail = restsOnFewAnswers(mastery) ? 'mastery.fewAnswers' : 'mastery.latest';
  return (
    <ListRow
      title={name}
      detail={t(detail, { ...mastery })}
      end={<Tag label={t(`mastery.levels.${mastery.level}`)} tone={TONES[mastery.level]} />}
      onPress={onPress}
    />
  );
}
