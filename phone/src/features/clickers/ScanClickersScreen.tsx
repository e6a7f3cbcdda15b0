import { numberInKit } from '@clicker/core/clickers/kit';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../navigation/routes';
import { useRead, useWrite } from '../../store/hooks';
import { IconBadge, NumberBadge } from '../../ui/Badge';
import { EmptyState } from '../../ui/EmptyState';
import { ListOrdered, Radio } from '../../ui/icons';
import { List } from '../../ui/List';
import { ListHeading, ListRow } from '../../ui/ListRow';
import { LoadingScreen } from '../../ui/Loading';
import { Picker } from '../../ui/Picker';
import { Screen } from '../../ui/Screen';
import { BackBar } from '../../ui/TopBar';
import { pupilName } from '../roster/pupil-name';
import { PupilSearch } from '../roster/PupilSearch';
import { Battery } from './Battery';
import { BluetoothBanner } from './BluetoothBanner';
import { clickerName } from './clicker-name';
import { readKit } from './kit';
import { pairClicker, readPairedPupils } from './pairings';
import { type HeardClicker, useHeardClickers } from './useHeardClickers';

export function ScanClickersScreen({ route, navigation }: ScreenProps<'ScanClickers'>): ReactNode {
  const { t } = useTranslation();
  const { scanner, heard } = useHeardClickers();
  const kit = useRead(readKit);
  const pupils = useRead(readPairedPupils, route.params.classId);
  const [pairingId, setPairingId] = useState<string | null>(null);
  const pair = useWrite(pairClicker, () => setPairingId(null));
  if (!kit.data) return <LoadingScreen query={kit} />;
  if (!pupils.data) return <LoadingScreen query={pupils} />;

  // The list keeps its order, so that a press cannot move a row from under the teacher's thumb.
  const inRange = [...heard.values()];
  const [lastPressed] = inRange.filter((clicker) => clicker.lastPressAt).sort(lastPressedFirst);

  const rowOf = ({ clickerId, battery }: HeardClicker): ReactElement => {
    const number = numberInKit(kit.data, clickerId);
    const holder = pupils.data.find((pupil) => pupil.held?.clickerId === clickerId);
    return (
      <ListRow
        start={number === null ? <IconBadge icon={Radio} /> : <NumberBadge number={number} />}
        title={clickerId}
        detail={holder ? pupilName(holder, t) : t('scan.unpaired')}
        status={<Battery percent={battery} />}
        onPress={() => setPairingId(clickerId)}
      />
    );
  };

  return (
    <Screen top={<BackBar title={t('scan.title')} />} scrolls={false}>
      <List
        header={
          <>
            <BluetoothBanner scanner={scanner} />
            <ListRow
              start={<IconBadge icon={ListOrdered} />}
              title={t('kit.number')}
              detail={t('kit.why')}
              onPress={() => navigation.navigate('NumberKit')}
            />
            {lastPressed && inRange.length > 1 && (
              <>
                <ListHeading title={t('scan.lastPressed')} />
                {rowOf(lastPressed)}
              </>
            )}
            {inRange.length > 0 && <ListHeading title={t('scan.nearby')} />}
          </>
        }
        items={inRange}
        keyOf={(clicker) => clicker.clickerId}
        renderItem={rowOf}
        empty={<EmptyState title={t('scan.empty')} detail={t('scan.emptyDetail')} />}
      />
      {pairingId !== null && (
        <Picker
          title={t('clickers.whoHas', { name: pairingId })}
          onClose={() => setPairingId(null)}
        >
          <PupilSearch
            pupils={pupils.data}
            detailOf={(pupil) => clickerName(pupil.held, t)}
            onPick={(pupil) => pair.mutate({ clickerId: pairingId, enrollmentId: pupil.id })}
          />
        </Picker>
      )}
    </Screen>
  );
}

function lastPressedFirst(a: HeardClicker, b: HeardClicker): number {
  return (b.lastPressAt ?? 0) - (a.lastPressAt ?? 0);
}
