import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Beside } from './layout';
import { Meter } from './Meter';
import { Text } from './Text';
import { space } from './theme';
import { Touchable } from './Touchable';

interface Props {
  title: string;
  figure: string;
  detail?: string;
  value: number;
  max: number;
  start?: ReactNode;
  onPress?: () => void;
}

/** A list row with a bar under its title. */
export function MeterRow({ title, figure, detail, value, max, start, onPress }: Props): ReactNode {
  const spoken = [title, figure, detail].filter(Boolean).join(', ');
  const content = (
    <>
      {start}
      <View style={styles.words}>
        <Beside>
          <Text variant="item">{title}</Text>
          <Text variant="strong">{figure}</Text>
        </Beside>
        <Meter value={value} max={max} />
        {detail ? (
          <Text variant="caption" color="quietText">
            {detail}
          </Text>
        ) : null}
      </View>
    </>
  );

  if (onPress) {
    return (
      <Touchable label={spoken} onPress={onPress} style={styles.row}>
        {content}
      </Touchable>
    );
  }
  return (
    <View accessible aria-label={spoken} style={styles.row}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.page,
    paddingHorizontal: space.page,
    paddingVertical: space.small,
  },
  words: { flex: 1, gap: space.tiny },
});
