import { spacedCode } from '@clicker/core/accounts/codes';
import type { Class } from '@clicker/core/rows/class';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/routes';
import { NumberBadge } from '../../ui/Badge';
import { EmptyState } from '../../ui/EmptyState';
import { BluetoothSearching, KeyRound, UserPlus } from '../../ui/icons';
import { List } from '../../ui/List';
import { IconRow, ListHeading, ListRow } from '../../ui/ListRow';
import { clickerName } from '../clickers/clicker-name';
import type { PairedPupil } from '../clickers/pairings';
import { usePullToSync } from '../sync/useSync';
import { isNewcomer } from './roster';

interface Props {
  taught: Class;
  pupils: PairedPupil[];
}

export function RosterList({ taught, pupils }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const pullToSync = usePullToSync();

  return (
    <List
      items={[...pupils.filter(isNewcomer), ...pupils.filter((pupil) => !isNewcomer(pupil))]}
      keyOf={(pupil) => pupil.id}
      header={
        <>
          <IconRow
            icon={KeyRound}
            title={t('access.title')}
            detail={taught.joinCode ? spacedCode(taught.joinCode) : t('classes.codeAfterSync')}
            onPress={() => navigation.navigate('ClassAccess', { classId: taught.id })}
          />
          {pupils.length > 0 && <RosterActions taught={taught} pupils={pupils} />}
        </>
      }
      renderItem={(pupil) => (
        <ListRow
          start={<NumberBadge number={pupil.rollNumber} />}
          title={pupil.rosterName}
          detail={detailOf(pupil, t)}
          onPress={() => navigation.navigate('Pupil', { enrollmentId: pupil.id })}
        />
      )}
      empty={<EmptyState title={t('roster.empty')} detail={t('roster.emptyDetail')} />}
      pullToRefresh={pullToSync}
    />
  );
}

function detailOf(pupil: PairedPupil, t: TFunction): string {
  const clicker = clickerName(pupil.held, t);
  if (pupil.studentId === null) return clicker;
  return isNewcomer(pupil) ? t('roster.joinedByCode') : `${clicker} · ${t('pupilAccount.has')}`;
}

function RosterActions({ taught, pupils }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const classId = taught.id;
  const unpaired = pupils.filter((pupil) => !pupil.held);

  return (
    <>
      <IconRow
        icon={BluetoothSearching}
        title={t('scan.title')}
        detail={t('scan.withoutClicker', { count: unpaired.length })}
        onPress={() => navigation.navigate('ScanClickers', { classId })}
      />
      <IconRow
        icon={UserPlus}
        title={t('roster.add')}
        onPress={() => navigation.navigate('AddPupils', { classId })}
      />
      <ListHeading title={t('roster.count', { count: pupils.length })} />
    </>
  );
}
