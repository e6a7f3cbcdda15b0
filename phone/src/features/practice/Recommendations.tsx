import { DAY } from '@clicker/core/durations';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useTime } from '../../device/useTime';
import { useReadInSight } from '../../store/hooks';
import { Dumbbell, RotateCcw, Sparkles, TrendingUp } from '../../ui/icons';
import { IconRow, ListHeading } from '../../ui/ListRow';
import { readRecommendations } from './recommended';
import { useBeginRound } from './useBeginRound';

const ICONS = { weak: Dumbbell, developing: TrendingUp, fading: RotateCcw, new: Sparkles };

interface Props {
  studentId: string;
  /** Set when a parent is choosing. */
  childName?: string;
}

export default function Recommendations({ studentId, childName }: Props): ReactNode {
  const { t } = useTranslation();
  const beginRound = useBeginRound(childName);
  const recommended = useReadInSight(readRecommendations, studentId, useTime(DAY)).data ?? [];
  if (recommended.length === 0) return null;

  return (
    <>
      <ListHeading title={t('practice.recommended')} />
      {recommended.map(({ topic: { id, name, course, subjectName }, reason, record }) => (
        <IconRow
          key={id}
          icon={ICONS[reason]}
          title={name}
          detail={t(`practice.reasons.${reason}`, { ...record, subjectName })}
          onPress={() => beginRound({ course, title: name, topicIds: [id] })}
        />
      ))}
    </>
  );
}
