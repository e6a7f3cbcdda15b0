import type { Enrollment } from '@clicker/core/rows/enrollment';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../ui/Icon';
import { Check, UserX } from '../../ui/icons';
import { PupilGrid, type TileLook } from './PupilGrid';

interface Props {
  roster: Enrollment[];
  absentIds: string[];
  /** Pupils who have shown that they are here, by pressing or answering. */
  heardIds: string[];
  onPresent: (pupil: Enrollment) => void;
  onAbsent: (pupil: Enrollment) => void;
  children: ReactNode;
}

export function AttendanceGrid(props: Props): ReactNode {
  const { roster, absentIds, heardIds, onPresent, onAbsent, children } = props;
  const { t } = useTranslation();

  function lookOf({ id }: Enrollment): TileLook {
    if (absentIds.includes(id)) {
      return {
        fill: 'hollow',
        mark: <Icon shape={UserX} size={18} />,
        state: t('attendance.absent'),
      };
    }
    if (heardIds.includes(id)) {
      return {
        fill: 'lit',
        mark: <Icon shape={Check} color="onTint" size={18} />,
        state: t('attendance.heard'),
      };
    }
    return { fill: 'plain', mark: null, state: t('attendance.present') };
  }

  return (
    <PupilGrid
      pupils={roster}
      lookOf={lookOf}
      onPress={(pupil) => (absentIds.includes(pupil.id) ? onPresent(pupil) : onAbsent(pupil))}
    >
      {children}
    </PupilGrid>
  );
}
