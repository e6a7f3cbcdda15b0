import { sumOf } from '@clicker/core/results/tally';
import { kindOf } from '@clicker/core/rows/assignment';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/routes';
import { useRead, useReadInSight } from '../../store/hooks';
import { IconBadge } from '../../ui/Badge';
import { EmptyState } from '../../ui/EmptyState';
import { List } from '../../ui/List';
import { ListRow } from '../../ui/ListRow';
import { Loading } from '../../ui/Loading';
import type { AssignmentHeading } from '../homework/assigned-work';
import { KIND_ICONS } from '../homework/kind-icons';
import { Accuracy } from '../results/Accuracy';
import { usePullToSync } from '../sync/useSync';
import { readAssignments, readAssignmentProgress } from './assignments';

export function AssignmentList({ classId }: { classId: string }): ReactNode {
  const { t } = useTranslation();
  const assignments = useRead(readAssignments, classId);
  const pullToSync = usePullToSync();
  if (!assignments.data) return <Loading query={assignments} />;

  return (
    <List
      items={assignments.data}
      keyOf={({ id }) => id}
      renderItem={(assignment) => <AssignmentRow assignment={assignment} />}
      empty={<EmptyState title={t('homework.empty')} detail={t('assignment.emptyDetail')} />}
      pullToRefresh={pullToSync}
    />
  );
}

function AssignmentRow({ assignment }: { assignment: AssignmentHeading }): ReactNode {
  const { id: assignmentId, title, dueAt, withdrawnAt } = assignment;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const pupils = useReadInSight(readAssignmentProgress, assignmentId).data?.pupils;
  const handedIn = pupils?.flatMap(({ tally }) => tally ?? []) ?? [];
  const lines = [
    withdrawnAt === null ? t('homework.due', { at: dueAt }) : t('homework.withdrawn'),
    pupils && t('assignment.handedIn', { number: handedIn.length, total: pupils.length }),
  ];

  return (
    <ListRow
      start={<IconBadge icon={KIND_ICONS[kindOf(assignment)]} />}
      title={title}
      detail={lines.join('\n')}
      status={<Accuracy tally={sumOf(handedIn)} />}
      onPress={() => navigation.navigate('Assignment', { assignmentId })}
    />
  );
}
