import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../ui/Card';
import { RichText } from '../../ui/RichText';
import { radius, space } from '../../ui/theme';
import { useColors } from '../../ui/useColors';

interface Props {
  question?: string | null;
  material: string | null;
}

/** The pupil's side of a turn. */
export function Asked({ question, material }: Props): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <>
      {material ? (
        <Card title={t('tutor.about')}>
          <RichText>{material}</RichText>
        </Card>
      ) : null}
      {question ? (
        <View style={[styles.bubble, { backgroundColor: colors.tint }]}>
          <RichText color="onTint">{question}</RichText>
        </View>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  bubble: {
    alignSelf: 'flex-end',
    maxWidth: '88%',
    paddingHorizontal: space.medium,
    paddingVertical: space.small,
    borderRadius: radius.field,
  },
});
