import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWrite } from '../../store/hooks';
import { discardRefusal, type Refusal } from '../../sync/refusals';
import { useConfirm } from '../../ui/Confirm';
import { IconButton } from '../../ui/IconButton';
import { Trash } from '../../ui/icons';
import { ListRow } from '../../ui/ListRow';

export function RefusalRow({ refusal }: { refusal: Refusal }): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const discard = useWrite(discardRefusal);
  const name = t('form.labelAndValue', {
    label: t(`sync.tables.${refusal.table}`),
    value: nameOf(refusal, t),
  });

  function confirmDiscard(): void {
    confirm({
      title: t('sync.discardTitle'),
      message: t('sync.discardMessage'),
      confirmLabel: t('form.discard.confirm'),
      onConfirm: () => discard.mutate(refusal.entryId),
    });
  }

  return (
    <ListRow
      title={name}
      detail={t(`sync.reasons.${refusal.reason}`)}
      end={<IconButton icon={Trash} label={t('sync.discard', { name })} onPress={confirmDiscard} />}
    />
  );
}

function nameOf({ table, row }: Refusal, t: TFunction): string {
  switch (table) {
    case 'schools':
    case 'users':
    case 'classes':
    case 'folders':
      return row.name;
    case 'kits':
      return t('kit.count', { count: row.clickers.length });
    case 'enrollments':
      return row.rosterName;
    case 'questions':
      return row.stem;
    case 'notes':
    case 'quizzes':
    case 'sessions':
    case 'assignments':
    case 'practiceSheets':
      return row.title;
    case 'curriculumEntries':
      return row.name ?? row.path.slice(0, 2).join(' ');
    case 'questionReports':
      return t(`report.reasons.${row.reason}`);
    case 'flashcards':
      return row.front;
    case 'certificates':
      return row.subjectName;
    case 'lessonPlans':
      return row.topic;
    case 'tutorTurns':
      return t('common.dateTime', { at: row.createdAt });
    case 'activityImages':
    case 'noteShapes':
    case 'assignmentItems':
    case 'assignmentStarts':
    case 'classTallies':
    case 'corrections':
    case 'syncTimes':
    case 'parentLinks':
    case 'placements':
      return t('common.dateTime', { at: row.updatedAt });
    case 'sheets':
      return t('common.dateTime', { at: row.submittedAt });
  }
}
