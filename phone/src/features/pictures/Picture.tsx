import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import { useRead } from '../../store/hooks';
import { readPicture } from '../../store/pictures';
import { Picker } from '../../ui/Picker';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';

/** A question's picture. Tapping it fills the screen with it. */
export function Picture({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const uri = useRead(readPicture, id).data;
  const [enlarged, setEnlarged] = useState(false);
  if (uri === undefined) return null;
  if (uri === null)
    return (
      <Text variant="caption" color="quietText">
        {t('picture.notYet')}
      </Text>
    );

  const image = <Image source={{ uri }} resizeMode="contain" style={styles.image} />;
  return (
    <>
      <Touchable
        label={t('picture.enlarge')}
        onPress={() => setEnlarged(true)}
        style={styles.frame}
      >
        {image}
      </Touchable>
      {enlarged && (
        <Picker title={t('picture.title')} onClose={() => setEnlarged(false)}>
          {image}
        </Picker>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  frame: { height: 180 },
  image: { flex: 1 },
});
