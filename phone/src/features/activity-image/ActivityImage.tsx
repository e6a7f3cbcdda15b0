import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { useRead } from '../../store/hooks';
import { readPicture } from '../../store/pictures';
import { radius } from '../../ui/theme';
import { useColors } from '../../ui/useColors';
import { type ChosenImage, readActivityImage } from './activity-image';
import { BuiltInPicture } from './BuiltInPicture';

/** The one that the teacher chose in Settings. */
export function ActivityImage(): ReactNode {
  const chosen = useRead(readActivityImage).data;
  return chosen ? <FramedImage {...chosen} /> : <View style={styles.frame} />;
}

/** The built-in picture stands in while the teacher's own has yet to download. */
export function FramedImage({ builtIn, pictureId }: ChosenImage): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const uri = useRead(readPicture, pictureId ?? '').data;
  return (
    <View
      accessible
      role="img"
      aria-label={t(`activityImage.names.${uri ? 'own' : builtIn}`)}
      style={[styles.frame, { backgroundColor: colors.band }]}
    >
      {uri ? (
        <Image source={{ uri }} resizeMode="contain" style={StyleSheet.absoluteFill} />
      ) : (
        <BuiltInPicture name={builtIn} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: '100%',
    maxWidth: 360,
    height: 104,
    alignSelf: 'center',
    borderRadius: radius.field,
    overflow: 'hidden',
  },
});
