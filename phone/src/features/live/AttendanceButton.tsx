import { hasAnswered, markAbsent, markPresent } from '@clicker/core/live/state';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/Button';
import { Column } from '../../ui/layout';
import { Picker } from '../../ui/Picker';
import { Text } from '../../ui/Text';
import { AttendanceGrid } from './AttendanceGrid';
import { useLive } from './useLive';

/** Changes who is absent while the session goes on. */
export function AttendanceButton(): ReactNode {
  const { t } = useTranslation();
  const { session, state } = useLive();
  const [open, setOpen] = useState(false);

  return (
    <>
      <Button kind="plain" label={t('attendance.title')} onPress={() => setOpen(true)} />
      {open && (
        <Picker title={t('attendance.title')} onClose={() => setOpen(false)}>
          <AttendanceGrid
            roster={state.roster}
            absentIds={state.plan.absentIds}
            heardIds={state.plan.enrollmentIds.filter((id) => hasAnswered(state, id))}
            onPresent={(pupil) => session.apply((current) => markPresent(current, pupil.id))}
            onAbsent={(pupil) => session.apply((current) => markAbsent(current, pupil.id))}
          >
            <Column padded>
              <Text color="quietText">{t('attendance.liveHint')}</Text>
            </Column>
          </AttendanceGrid>
        </Picker>
      )}
    </>
  );
}
