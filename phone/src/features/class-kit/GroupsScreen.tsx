import { seededRandom } from '@clicker/core/bank/random';
import { mixedGroups, randomGroups } from '@clicker/core/class-kit/groups';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../device/useDevice';
import type { ScreenProps } from '../../navigation/routes';
import { useRead } from '../../store/hooks';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Chips } from '../../ui/Chips';
import { Shuffle } from '../../ui/icons';
import { Column } from '../../ui/layout';
import { LoadingScreen } from '../../ui/Loading';
import { Screen } from '../../ui/Screen';
import { Stepper } from '../../ui/Stepper';
import { Text } from '../../ui/Text';
import { BackBar } from '../../ui/TopBar';
import { nameList } from '../roster/pupil-name';
import { type RatedPupil, readRatedPupils } from './class-kit';

const GROUP_COUNTS = Array.from({ length: 39 }, (_empty, index) => index + 2);
const USUAL_SIZE = 5;

export function GroupsScreen({ route }: ScreenProps<'Groups'>): ReactNode {
  const pupils = useRead(readRatedPupils, route.params);
  if (!pupils.data) return <LoadingScreen query={pupils} />;
  return <Groups present={pupils.data} />;
}

function Groups({ present }: { present: RatedPupil[] }): ReactNode {
  const { t } = useTranslation();
  const { newId } = useDevice();
  // Fixed on opening, so that a sync cannot regroup a class that is already moving its chairs.
  const [pupils] = useState(present);
  const [count, setCount] = useState(Math.max(2, Math.round(pupils.length / USUAL_SIZE)));
  const [isMixed, setMixed] = useState(false);
  const [seed, setSeed] = useState(newId);
  const groups = (isMixed ? mixedGroups : randomGroups)(pupils, count, seededRandom(seed));

  return (
    <Screen
      top={<BackBar title={t('classKit.tools.Groups')} />}
      footer={
        <Button icon={Shuffle} label={t('classKit.regroup')} onPress={() => setSeed(newId())} />
      }
    >
      <Column padded gap="small">
        <Chips
          label={t('classKit.tools.Groups')}
          options={[
            { value: false, label: t('classKit.random') },
            { value: true, label: t('classKit.mixed') },
          ]}
          value={isMixed}
          onChange={setMixed}
        />
        <Stepper
          label={t('classKit.groups', { count })}
          lessLabel={t('classKit.fewerGroups')}
          moreLabel={t('classKit.moreGroups')}
          steps={GROUP_COUNTS.filter((each) => each <= pupils.length / 2)}
          value={count}
          onChange={setCount}
        />
        {groups.map((group, index) => (
          <Card key={index} title={t('classKit.group', { number: index + 1 })}>
            {/* In roll order, so that nobody can tell who was counted as weak. */}
            <Text>{nameList(pupils.filter((pupil) => group.includes(pupil)))}</Text>
          </Card>
        ))}
      </Column>
    </Screen>
  );
}
