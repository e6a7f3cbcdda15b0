import type { Class } from '@clicker/core/rows/class';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/routes';
import { IconBadge, NumberBadge } from '../../ui/Badge';
import { EmptyState } from '../../ui/EmptyState';
import { BluetoothSearching, KeyRound, UserPlus } from '../../ui/icons';
import { List } from '../../ui/List';
import { ListHeading, ListRow } from '../../ui/ListRow';
import { clickerName } from '../clickers/clicker-name';
import type { PairedPupil } from '../clickers/pairings';
import { usePullToSync } from '../sync/useSync';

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
      items={pupils}
      keyOf={(pupil) => pupil.id}
      header={
        <>
          <ListRow
            start={<IconBadge icon={KeyRound} />}
            title={t('classes.code')}
            detail={taught.joinCode ?? t('classes.codeAfterSync')}
          />
          {pupils.length > 0 && <RosterActions taught={taught} pupils={pupils} />}
        </>
      }
      renderItem={(pupil) => (
        <ListRow
          start={<NumberBadge number={pupil.rollNumber} />}
          title={pupil.rosterName}
          detail={clickerName(pupil.held, t)}
          onPress={() => navigation.navigate('Pupil', { enrollmentId: pupil.id })}
        />
      )}
      empty={<EmptyState title={t('roster.empty')} detail={t('roster.emptyDetail')} />}
      pullToRefresh={pullToSync}
    />
  );
}

function RosterActions({ taught, pupils }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const classId = taught.id;
  const unpaired = pupils.filter((pupil) => !pupil.held);

  return (
    <>
      <ListRow
        start={<IconBadge icon={BluetoothSearching} />}
        title={t('scan.title')}
        detail={t('scan.withoutClicker', { count: unpaired.length })}
        onPress={() => navigation.navigate('ScanClickers', { classId })}
      />
      <ListRow
        start={<IconBadge icon={UserPlus} />}
        title={t('roster.add')}
        onPress={() => navigation.navigate('AddPupils', { classId })}
      />
      <ListHeading title={t('roster.count', { count: pupils.length })} />
    </>
  );
}
