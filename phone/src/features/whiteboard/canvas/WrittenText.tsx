import type { TextShape } from '@clicker/core/rows/note';
import { PICTURE_HEIGHT, TEXT_WIDTH } from '@clicker/core/whiteboard/bounds';
import type { Camera } from '@clicker/core/whiteboard/camera';
import { place } from '@clicker/core/whiteboard/geometry';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { FigureView } from '../../../ui/FigureView';
import { RichText } from '../../../ui/RichText';
import { Text } from '../../../ui/Text';
import { FIXED, TextScaleContext } from '../../../ui/text-size';
import { INK_COLORS } from './inks';
import { useBoardPicture } from './useBoardPicture';

/** Ordinary text, since SVG text is drawn letter by letter and that breaks Indic scripts. */
export function WrittenText({ shape, camera }: { shape: TextShape; camera: Camera }): ReactNode {
  const [translateX, translateY] = place([shape.x, shape.y], camera);
  const scale = shape.scale * camera.scale;

  return (
    <View style={[styles.text, { transform: [{ translateX }, { translateY }, { scale }] }]}>
      <TextScaleContext value={FIXED}>
        <RichText variant="heading" color={INK_COLORS[shape.ink]}>
          {shape.text}
        </RichText>
        <FigureView figure={shape.figure} />
        {shape.pictureId ? <QuestionPicture id={shape.pictureId} /> : null}
      </TextScaleContext>
    </View>
  );
}

function QuestionPicture({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const uri = useBoardPicture(id);
  if (uri === null) return <Text color="quietText">{t('picture.notYet')}</Text>;
  return uri ? <Image source={{ uri }} resizeMode="contain" style={styles.picture} /> : null;
}

const styles = StyleSheet.create({
  text: {
    position: 'absolute',
    width: TEXT_WIDTH,
    alignItems: 'flex-start',
    transformOrigin: '0 0',
  },
  picture: { height: PICTURE_HEIGHT, alignSelf: 'stretch' },
});
