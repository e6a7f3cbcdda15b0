import { DAY } from '@clicker/core/durations';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../device/useToday';
import { useReadInSight } from '../../store/hooks';
import { ListHeading, ListRow } from '../../ui/ListRow';
import { Text } from '../../ui/Text';
import { readRecentPractice } from '../practice/practice-sheets';

const SHOWN = 3;

/** A child's latest rounds and mock tests of the past week. It is not shown when there are none. */
export function RecentPractice({ studentId }: { studentId: string }): ReactNode {
  const { t } = useTranslation();
  const sheets = useReadInSight(readRecentPractice, [studentId], useToday() - 7 * DAY).data ?? [];
  const latest = [...sheets].sort((a, b) => b.submittedAt - a.submittedAt).slice(0, SHOWN);
  if (latest.length === 0) return null;

  return (
    <>
      <ListHeading title={t('family.recentPractice')} />
      {latest.map(({ id, title, submittedAt, answers, bankIds }) => (
        <ListRow
          key={id}
          title={title}
          detail={t('common.date', { at: submittedAt })}
          status={
            <Text variant="heading">
              {t('exam.score', {
                scored: answers.filter(({ correct }) => correct).length,
                total: bankIds.length,
              })}
            </Text>
          }
        />
      ))}
    </>
  );
}
