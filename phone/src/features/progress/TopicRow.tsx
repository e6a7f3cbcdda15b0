import { type Mastery, type MasteryLevel, restsOnFewAnswers } from '@clicker/core/results/mastery';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../ui/ListRow';
import { Tag, type Tone } from '../../ui/Tag';

/** The loudest is what needs attention. */
export const MASTERY_TONES: Record<MasteryLevel, Tone> = {
  weak: 'loud',
  developing: 'warm',
  strong: 'quiet',
};

interface Props {
  name: string;
  mastery: Mastery | undefined;
  onPress?: () => void;
}

export function TopicRow({ name, mastery, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <ListRow
      title={name}
      detail={masteryText(mastery, t)}
      status={
        mastery && (
          <Tag label={t(`mastery.levels.${mastery.level}`)} tone={MASTERY_TONES[mastery.level]} />
        )
      }
      onPress={onPress}
    />
  );
}

export function masteryText(mastery: Mastery | undefined, t: TFunction): string {
  if (!mastery) return t('mastery.untried');
  return t(restsOnFewAnswers(mastery) ? 'mastery.fewAnswers' : 'mastery.latest', { ...mastery });
}
