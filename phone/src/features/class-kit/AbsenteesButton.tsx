import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRead } from '../../store/hooks';
import { Button } from '../../ui/Button';
import { UserX } from '../../ui/icons';
import { ListNote } from '../../ui/ListRow';
import { Picker } from '../../ui/Picker';
import { AttendanceGrid } from '../live/AttendanceGrid';
import { readPupils } from '../roster/roster';
import type { Room } from './class-kit';

export function AbsenteesButton({
  room,
  onChange,
}: {
  room: Room;
  onChange: (room: Room) => void;
}): ReactNode {
  const { classId, absentIds } = room;
  const { t } = useTranslation();
  const roster = useRead(readPupils, classId).data ?? [];
  const [open, setOpen] = useState(false);

  return (
    <>
      <Button
        kind="plain"
        icon={UserX}
        label={t('classKit.absent', { count: absentIds.length })}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Picker title={t('attendance.title')} onClose={() => setOpen(false)}>
          <AttendanceGrid
            roster={roster}
            absentIds={absentIds}
            heardIds={[]}
            onPresent={(pupil) =>
              onChange({ classId, absentIds: absentIds.filter((id) => id !== pupil.id) })
            }
            onAbsent={(pupil) => onChange({ classId, absentIds: [...absentIds, pupil.id] })}
          >
            <ListNote>{t('classKit.absentHint')}</ListNote>
          </AttendanceGrid>
        </Picker>
      )}
    </>
  );
}
