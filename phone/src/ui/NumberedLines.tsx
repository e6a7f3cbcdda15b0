import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RichText } from './RichText';
import { Text } from './Text';
import { space } from './theme';

export function NumberedLines({ lines }: { lines: string[] }): ReactNode {
  return lines.map((line, index) => (
    <View key={index} style={styles.line}>
      <View style={styles.number}>
        <Text variant="strong" color="accent">
          {index + 1}
        </Text>
      </View>
      <RichText>{line}</RichText>
    </View>
  ));
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'flex-start', gap: space.small },
  number: { minWidth: space.page },
});
