import { BUILT_IN_IMAGES } from '@clicker/core/rows/activity-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useRead, useWrite } from '../../store/hooks';
import { Icon } from '../../ui/Icon';
import { Circle, CircleCheck } from '../../ui/icons';
import { Column, Fill } from '../../ui/layout';
import { LoadingScreen } from '../../ui/Loading';
import { Screen } from '../../ui/Screen';
import { space } from '../../ui/theme';
import { BackBar } from '../../ui/TopBar';
import { Touchable } from '../../ui/Touchable';
import { useAccount } from '../accounts/useAccounts';
import { PictureField } from '../pictures/PictureField';
import { usePicturePicker } from '../pictures/usePicturePicker';
import { chooseActivityImage, type ChosenImage, readActivityImage } from './activity-image';
import { FramedImage } from './ActivityImage';

export function ActivityImageScreen(): ReactNode {
  const chosen = useRead(readActivityImage);
  if (!chosen.data) return <LoadingScreen query={chosen} />;
  return <Choices {...chosen.data} />;
}

function Choices({ builtIn, pictureId }: ChosenImage): ReactNode {
  const { t } = useTranslation();
  const { id } = useAccount();
  const choose = useWrite(chooseActivityImage);
  const chooseOwn = (own: string | null): void => choose.mutate({ builtIn, pictureId: own });
  const picker = usePicturePicker((_holderId, own) => chooseOwn(own));

  return (
    <Screen top={<BackBar title={t('activityImage.title')} />}>
      <Column padded gap="medium">
        <PictureField holder={{ id, pictureId }} picker={picker} onChange={chooseOwn} />
        {BUILT_IN_IMAGES.map((name) => {
          const on = pictureId === null && name === builtIn;
          return (
            <Touchable
              key={name}
              role="radio"
              on={on}
              label={t(`activityImage.names.${name}`)}
              onPress={() => choose.mutate({ builtIn: name, pictureId: null })}
              style={styles.choice}
            >
              <Icon shape={on ? CircleCheck : Circle} color={on ? 'accent' : 'outline'} />
              <Fill>
                <FramedImage builtIn={name} pictureId={null} />
              </Fill>
            </Touchable>
          );
        })}
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  choice: { flexDirection: 'row', alignItems: 'center', gap: space.medium },
});
