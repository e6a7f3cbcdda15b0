import { withNextPicked } from '@clicker/core/class-kit/name-picker';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../navigation/routes';
import { useRead, useWrite } from '../../store/hooks';
import { AlertText } from '../../ui/AlertText';
import { Button } from '../../ui/Button';
import { Emblem } from '../../ui/Emblem';
import { Dices } from '../../ui/icons';
import { LoadingScreen } from '../../ui/Loading';
import { Meter } from '../../ui/Meter';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { BackBar } from '../../ui/TopBar';
import { changeClassKit, readClassKit, readPresent } from './class-kit';
import { Stage } from './Stage';

export function NamePickerScreen({ route }: ScreenProps<'NamePicker'>): ReactNode {
  const { classId } = route.params;
  const { t } = useTranslation();
  const present = useRead(readPresent, route.params);
  const pickedIds = useRead(readClassKit, classId).data?.pickedIds ?? [];
  const [hasPicked, setHasPicked] = useState(false);
  const changing = useWrite(changeClassKit, () => setHasPicked(true));
  if (!present.data) return <LoadingScreen query={present} />;

  const presentIds = present.data.map(({ id }) => id);
  const picked = hasPicked ? present.data.find(({ id }) => id === pickedIds.at(-1)) : undefined;
  const turns = presentIds.filter((id) => pickedIds.includes(id)).length;

  function pick(): void {
    changing.mutate({
      classId,
      change: (kit) => ({ pickedIds: withNextPicked(kit.pickedIds, presentIds, Math.random) }),
    });
  }

  return (
    <Screen
      top={<BackBar title={t('classKit.tools.NamePicker')} />}
      footer={
        <Button
          icon={Dices}
          label={t('classKit.pick')}
          disabled={presentIds.length === 0}
          onPress={pick}
        />
      }
    >
      <Stage>
        <Emblem />
        {picked && (
          <AlertText variant="poster" color="accent" centered>
            {picked.rosterName}
          </AlertText>
        )}
        {typeof picked?.rollNumber === 'number' && (
          <Text variant="heading" centered>
            {t('classKit.roll', { number: picked.rollNumber })}
          </Text>
        )}
        <Meter value={turns} max={presentIds.length} />
        <Text color="quietText" centered>
          {t('classKit.turns', { turns, total: presentIds.length })}
        </Text>
      </Stage>
    </Screen>
  );
}
