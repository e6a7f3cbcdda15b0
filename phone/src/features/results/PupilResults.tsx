import type { Enrollment } from '@clicker/core/rows/enrollment';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { NumberBadge } from '../../ui/Badge';
import { List } from '../../ui/List';
import { ListRow } from '../../ui/ListRow';
import { MarksRow } from '../reports/MarksRow';
import { PupilAnswers } from './PupilAnswers';
import { Score } from './Score';
import type { Summary } from './sessions';

interface Props {
  summary: Summary;
  header: ReactElement;
}

export function PupilResults({ summary, header }: Props): ReactNode {
  const { t } = useTranslation();
  const [opened, setOpened] = useState<Enrollment | null>(null);

  return (
    <>
      <List
        header={
          <>
            {header}
            {summary.session.quizId !== null && <SessionMarks summary={summary} />}
          </>
        }
        items={summary.roster}
        keyOf={(pupil) => pupil.id}
        renderItem={(pupil) => {
          const result = summary.pupils.get(pupil.id);
          const badge = <NumberBadge number={pupil.rollNumber} />;
          if (!result || result.absent) {
            return (
              <ListRow start={badge} title={pupil.rosterName} detail={t('attendance.absent')} />
            );
          }
          return (
            <ListRow
              start={badge}
              title={pupil.rosterName}
              detail={t('results.answered', { ...result.tally })}
              status={<Score session={summary.session} tally={result.tally} />}
              onPress={() => setOpened(pupil)}
            />
          );
        }}
      />
      {opened && (
        <PupilAnswers
          title={opened.rosterName}
          results={summary}
          enrollmentId={opened.id}
          onClose={() => setOpened(null)}
        />
      )}
    </>
  );
}

function SessionMarks({ summary: { session, roster, pupils } }: { summary: Summary }): ReactNode {
  const { t } = useTranslation();

  const marks = roster.map((pupil) => {
    const result = pupils.get(pupil.id);
    return result && !result.absent
      ? { pupil, status: t('attendance.present'), tally: result.tally }
      : { pupil, status: t('attendance.absent'), tally: null };
  });
  return <MarksRow activity={session} totalMarks={session.exam?.marks ?? null} pupils={marks} />;
}
