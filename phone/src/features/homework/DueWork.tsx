import { MINUTE } from '@clicker/core/durations';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useTime } from '../../device/useTime';
import { useReadInSight } from '../../store/hooks';
import { Button } from '../../ui/Button';
import { ListHeading } from '../../ui/ListRow';
import { readAssignedWork, stillToDo } from './assigned-work';
import { WorkRow } from './WorkRow';

const SHOWN_AT_FIRST = 3;

/** The work that a student has yet to hand in. It is not shown when there is none. */
export function DueWork({ studentId }: { studentId: string }): ReactNode {
  const { t } = useTranslation();
  const work = useReadInSight(readAssignedWork, studentId).data ?? [];
  const toDo = stillToDo(work, useTime(MINUTE));
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  if (toDo.length === 0) return null;

  return (
    <>
      <ListHeading title={t('homework.workDue')} />
      {toDo.slice(0, shown).map((each) => (
        <WorkRow key={each.assignment.id} work={each} studentId={studentId} />
      ))}
      {toDo.length > shown && (
        <Button kind="plain" label={t('common.showMore')} onPress={() => setShown(shown * 4)} />
      )}
    </>
  );
}
