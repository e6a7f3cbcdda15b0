import { mixedGroups, randomGroups } from '@clicker/core/class-kit/groups';
import { seededRandom } from '@clicker/core/random';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { localDateOf } from '../../device/local-date';
import { useDevice } from '../../device/useDevice';
import { useKeepAwake } from '../../device/useKeepAwake';
import type { ScreenProps } from '../../navigation/routes';
import { useRead } from '../../store/hooks';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Chips } from '../../ui/Chips';
import { Shuffle } from '../../ui/icons';
import { Column, Row } from '../../ui/layout';
import { LoadingScreen } from '../../ui/Loading';
import { Screen } from '../../ui/Screen';
import { Stepper } from '../../ui/Stepper';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { BackBar } from '../../ui/TopBar';
import { useKept } from '../accounts/useKept';
import { nameList } from '../roster/pupil-name';
import { type RatedPupil, readRatedPupils } from './class-kit';

const GROUP_COUNTS = Array.from({ length: 39 }, (_empty, index) => index + 2);
const USUAL_SIZE = 5;

interface Grouping {
  /** As they stood when they were grouped, so that a sync moves nobody. */
  pupils: RatedPupil[];
  count: number;
  isMixed: boolean;
  seed: string;
}

export function GroupsScreen({ route }: ScreenProps<'Groups'>): ReactNode {
  const { t } = useTranslation();
  const { now, newId } = useDevice();
  const [openedAt] = useState(now);
  const present = useRead(readRatedPupils, route.params);
  const [kept, keep] = useKept<Grouping>(`groups ${JSON.stringify(route.params)}`);
  useKeepAwake();
  if (!present.data) return <LoadingScreen query={present} />;

  const grouping = kept ?? {
    pupils: present.data,
    count: Math.max(2, Math.round(present.data.length / USUAL_SIZE)),
    isMixed: false,
    seed: localDateOf(openedAt),
  };
  const { pupils, count, isMixed, seed } = grouping;
  const groups = (isMixed ? mixedGroups : randomGroups)(pupils, count, seededRandom(seed));

  return (
    <Screen
      wide
      top={<BackBar title={t('classKit.tools.Groups')} />}
      footer={
        <Button
          icon={Shuffle}
          label={t('classKit.regroup')}
          onPress={() => keep({ ...grouping, pupils: present.data, seed: newId() })}
        />
      }
    >
      <Column padded gap="small">
        <Row wraps>
          <Chips
            label={t('classKit.tools.Groups')}
            options={[
              { value: false, label: t('classKit.random') },
              { value: true, label: t('classKit.mixed') },
            ]}
            value={isMixed}
            onChange={(chosen) => keep({ ...grouping, isMixed: chosen })}
          />
          <Stepper
            label={t('classKit.groups', { count })}
            lessLabel={t('classKit.fewerGroups')}
            moreLabel={t('classKit.moreGroups')}
            steps={GROUP_COUNTS.filter((each) => each <= pupils.length / 2)}
            value={count}
            onChange={(chosen) => keep({ ...grouping, count: chosen })}
          />
        </Row>
        <View style={styles.groups}>
          {groups.map((group, index) => (
            <View key={index} style={styles.group}>
              <Card title={t('classKit.group', { number: index + 1 })}>
                {/* In roll order, so that nobody can tell who was counted as weak. */}
                <Text>{nameList(pupils.filter((pupil) => group.includes(pupil)))}</Text>
              </Card>
            </View>
          ))}
        </View>
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  groups: { flexDirection: 'row', flexWrap: 'wrap', gap: space.small },
  group: { flexGrow: 1, flexBasis: 240 },
});
