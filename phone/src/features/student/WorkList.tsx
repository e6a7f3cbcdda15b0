import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRead } from '../../store/hooks';
import { NumberBadge } from '../../ui/Badge';
import { EmptyState } from '../../ui/EmptyState';
import { List } from '../../ui/List';
import { ListHeading, ListRow } from '../../ui/ListRow';
import { Loading } from '../../ui/Loading';
import { WorkRow } from '../homework/WorkRow';
import { PupilAnswers } from '../results/PupilAnswers';
import { Score } from '../results/Score';
import { readSummary } from '../results/sessions';
import { usePullToSync } from '../sync/useSync';
import { type Attendance, readStudentWork } from './student-work';

interface Props {
  studentId: string;
  /** Shown when the student is in no class and has no results. */
  noClass: ReactElement;
  /** Scrolls above the list. */
  children?: ReactNode;
}

/** One student's classes and results, as the student or a parent sees them. */
export function WorkList({ studentId, noClass, children }: Props): ReactNode {
  const { t } = useTranslation();
  const work = useRead(readStudentWork, studentId);
  const pullToSync = usePullToSync();
  if (!work.data) return <Loading query={work} />;

  const { classes, results } = work.data;
  return (
    <List
      header={
        <>
          {children}
          {classes.length > 0 && <ListHeading title={t('classes.title')} />}
          {classes.map(({ id, grade, subject, name }) => (
            <ListRow
              key={id}
              start={<NumberBadge number={grade} />}
              title={subject}
              detail={name}
            />
          ))}
          {results.length > 0 && <ListHeading title={t('student.results')} />}
        </>
      }
      items={results}
      keyOf={({ id }) => id}
      renderItem={(result) =>
        'work' in result ? (
          <WorkRow work={result.work} studentId={studentId} />
        ) : (
          <ResultRow {...result} />
        )
      }
      empty={
        classes.length === 0 ? (
          noClass
        ) : (
          <EmptyState title={t('student.noResults')} detail={t('student.noResultsDetail')} />
        )
      }
      pullToRefresh={pullToSync}
    />
  );
}

function ResultRow({ sessionId, enrollmentId }: Attendance): ReactNode {
  const { t } = useTranslation();
  const summary = useRead(readSummary, sessionId).data;
  const [open, setOpen] = useState(false);
  const result = summary?.pupils.get(enrollmentId);
  if (!summary || !result) return <ListRow title="" />;

  const { title, startedAt } = summary.session;
  const when = t('common.date', { at: startedAt });
  if (result.absent)
    return <ListRow title={title} detail={`${when} · ${t('attendance.absent')}`} />;

  return (
    <>
      <ListRow
        title={title}
        detail={`${when} · ${t('results.answered', { ...result.tally })}`}
        status={<Score session={summary.session} tally={result.tally} />}
        onPress={() => setOpen(true)}
      />
      {open && (
        <PupilAnswers
          title={title}
          results={summary}
          enrollmentId={enrollmentId}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
