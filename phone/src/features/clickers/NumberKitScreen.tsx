import { nextFreeNumber } from '@clicker/core/clickers/kit';
import { openRound, wasPressedInTime } from '@clicker/core/live/round';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDevice } from '../../device/useDevice';
import type { ScreenProps } from '../../navigation/routes';
import { useRead, useWrite } from '../../store/hooks';
import { AlertText } from '../../ui/AlertText';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Check, Info } from '../../ui/icons';
import { LoadingScreen } from '../../ui/Loading';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { radius, space } from '../../ui/theme';
import { BackBar } from '../../ui/TopBar';
import { useColors } from '../../ui/useColors';
import { BluetoothBanner } from './BluetoothBanner';
import { numberClicker, readKit, removeFromKit } from './kit';
import { useScanner } from './useScanner';

export function NumberKitScreen({ navigation }: ScreenProps<'NumberKit'>): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const kit = useRead(readKit);
  const [firstNumber, setFirstNumber] = useState(1);
  const numbering = useWrite(numberClicker);
  const undo = useWrite(removeFromKit, numbering.reset);
  const { now } = useDevice();
  // A clicker that was tried on the screen before may still be repeating that press.
  const [listening] = useState(() => openRound(null, now()));
  const scanner = useScanner(({ clickerId, press, heardAt }) => {
    if (press && wasPressedInTime(listening, press.ageMs, heardAt)) {
      numbering.mutate({ clickerId, firstNumber });
    }
  });
  if (!kit.data) return <LoadingScreen query={kit} />;

  const number = nextFreeNumber(kit.data, firstNumber);
  const last = numbering.data;

  return (
    <Screen
      top={<BackBar title={t('kit.number')} detail={t('kit.count', { count: kit.data.length })} />}
      footer={<Button label={t('common.done')} onPress={() => navigation.goBack()} />}
    >
      <BluetoothBanner scanner={scanner} />
      {number === null ? (
        <Banner icon={Info} message={t('kit.full')} />
      ) : (
        <View style={styles.prompt}>
          <View style={[styles.disc, { backgroundColor: colors.tint }]}>
            <Text variant="count" color="onTint">
              {number}
            </Text>
          </View>
          <AlertText variant="heading" centered>
            {t('kit.press', { number })}
          </AlertText>
          <Text color="quietText" centered>
            {t('kit.write', { number })}
          </Text>
          <Button
            kind="plain"
            label={t('kit.skip', { number })}
            onPress={() => setFirstNumber(number + 1)}
          />
        </View>
      )}
      {last?.isNew === true && (
        <Banner icon={Check} message={t('kit.numbered', { ...last })}>
          <Button
            kind="plain"
            label={t('common.undo')}
            onPress={() => undo.mutate(last.clickerId)}
          />
        </Banner>
      )}
      {last?.isNew === false && last.number !== null && (
        <Banner icon={Info} message={t('kit.alreadyNumbered', { ...last })} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  prompt: { alignItems: 'center', gap: space.small, padding: space.page },
  disc: {
    width: 128,
    height: 128,
    margin: space.small,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
