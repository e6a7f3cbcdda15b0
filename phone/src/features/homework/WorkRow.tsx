import { MINUTE } from '@clicker/core/durations';
import { statusOf } from '@clicker/core/homework/status';
import { kindOf } from '@clicker/core/rows/assignment';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useTime } from '../../device/useTime';
import { useAppNavigation } from '../../navigation/routes';
import { IconBadge } from '../../ui/Badge';
import { ListRow } from '../../ui/ListRow';
import { Tag } from '../../ui/Tag';
import type { AssignedWork } from './assigned-work';
import { KIND_ICONS } from './kind-icons';
import { StatusMark } from './StatusMark';

export function WorkRow({ work, studentId }: { work: AssignedWork; studentId: string }): ReactNode {
  const { assignment, subject } = work;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <ListRow
      start={<IconBadge icon={KIND_ICONS[kindOf(assignment)]} />}
      title={assignment.title}
      detail={`${subject}\n${t('homework.dueDay', { at: assignment.dueAt })}`.trim()}
      status={<WorkStatus work={work} />}
      onPress={() => navigation.navigate('Work', { assignmentId: assignment.id, studentId })}
    />
  );
}

export function WorkStatus({ work }: { work: AssignedWork }): ReactNode {
  const { assignment, isToDo, submittedAt, tally } = work;
  const { t } = useTranslation();
  const status = statusOf(assignment.dueAt, work, useTime(MINUTE));
  if (!isToDo && submittedAt === null) return <Tag label={t('homework.withdrawn')} tone="quiet" />;
  return <StatusMark status={status} tally={tally} marks={assignment.marks} />;
}
