import { canBeDueAt } from '@clicker/core/homework/status';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../device/useDevice';
import type { ScreenProps } from '../../navigation/routes';
import { useRead, useWrite } from '../../store/hooks';
import { Button } from '../../ui/Button';
import { useConfirm } from '../../ui/Confirm';
import { FieldError } from '../../ui/form/Field';
import { useDiscardGuard } from '../../ui/form/useDiscardGuard';
import { Ban, Undo2 } from '../../ui/icons';
import { Column } from '../../ui/layout';
import { IconRow } from '../../ui/ListRow';
import { LoadingScreen } from '../../ui/Loading';
import { Screen } from '../../ui/Screen';
import { BackBar } from '../../ui/TopBar';
import { DueField } from '../assign/DueField';
import { changeAssignment, readAssignmentProgress } from './assignments';
import { WorksheetRows } from './WorksheetRows';

export function AssignmentActionsScreen({ route }: ScreenProps<'AssignmentActions'>): ReactNode {
  const id = route.params.assignmentId;
  const { t } = useTranslation();
  const { now } = useDevice();
  const confirm = useConfirm();
  const progress = useRead(readAssignmentProgress, id);
  const [dueAt, setDueAt] = useState<number | null>(null);
  const { close } = useDiscardGuard(dueAt !== null);
  const change = useWrite(changeAssignment, close);
  if (!progress.data) return <LoadingScreen query={progress} />;

  const { assignment } = progress.data;
  const isInPast = dueAt !== null && !canBeDueAt(dueAt, now());

  function assignAgain(): void {
    if (!isInPast) change.mutate({ id, withdrawnAt: null, dueAt: dueAt ?? assignment.dueAt });
  }

  function confirmWithdrawal(): void {
    confirm({
      title: t('assignment.withdrawTitle'),
      message: t('assignment.withdrawMessage'),
      confirmLabel: t('assignment.withdrawConfirm'),
      onConfirm: () => change.mutate({ id, withdrawnAt: now() }),
    });
  }

  return (
    <Screen
      top={<BackBar title={assignment.title} />}
      footer={
        dueAt !== null && (
          <Button
            label={t('assignment.saveDue')}
            disabled={isInPast}
            busy={change.isPending}
            onPress={() => change.mutate({ id, dueAt })}
          />
        )
      }
    >
      <Column padded gap="small">
        <DueField value={dueAt ?? assignment.dueAt} onChange={setDueAt} />
        <FieldError message={isInPast ? t('assign.dueInPast') : undefined} />
      </Column>
      <WorksheetRows {...progress.data} />
      {assignment.withdrawnAt === null ? (
        <IconRow icon={Ban} title={t('assignment.withdraw')} onPress={confirmWithdrawal} />
      ) : (
        <IconRow icon={Undo2} title={t('assignment.reassign')} onPress={assignAgain} />
      )}
    </Screen>
  );
}
