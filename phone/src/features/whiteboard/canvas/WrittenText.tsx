import type { TextShape } from '@clicker/core/rows/note';
import { PICTURE_HEIGHT, TEXT_WIDTH } from '@clicker/core/whiteboard/bounds';
import type { Camera } from '@clicker/core/whiteboard/camera';
import { place } from '@clicker/core/whiteboard/geometry';
import type { ReactNode } from 'react';
import { Image, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useRead } from '../../../store/hooks';
import { readPicture } from '../../../store/pictures';
import { FigureView } from '../../../ui/FigureView';
import { RichText } from '../../../ui/RichText';
import { INK_COLORS } from './inks';

/** Ordinary text, since SVG text is drawn letter by letter and that breaks Indic scripts. */
export function WrittenText({ shape, camera }: { shape: TextShape; camera: Camera }): ReactNode {
  // Large text is undone, so that ink drawn over the words stays on them on every phone.
  const { fontScale } = useWindowDimensions();
  const [translateX, translateY] = place([shape.x, shape.y], camera);
  const scale = (shape.scale * camera.scale) / fontScale;

  return (
    <View
      style={[
        styles.text,
        { width: TEXT_WIDTH * fontScale, transform: [{ translateX }, { translateY }, { scale }] },
      ]}
    >
      <RichText variant="heading" color={INK_COLORS[shape.ink]}>
        {shape.text}
      </RichText>
      <FigureView figure={shape.figure} />
      {shape.pictureId ? (
        <QuestionPicture id={shape.pictureId} height={PICTURE_HEIGHT * fontScale} />
      ) : null}
    </View>
  );
}

function QuestionPicture({ id, height }: { id: string; height: number }): ReactNode {
  const uri = useRead(readPicture, id).data;
  return uri ? (
    <Image source={{ uri }} resizeMode="contain" style={[styles.picture, { height }]} />
  ) : null;
}

const styles = StyleSheet.create({
  text: { position: 'absolute', alignItems: 'flex-start', transformOrigin: '0 0' },
  picture: { alignSelf: 'stretch' },
});
