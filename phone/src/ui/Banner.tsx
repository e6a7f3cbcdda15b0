import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AlertText } from './AlertText';
import { Icon } from './Icon';
import type { IconShape } from './icons';
import { Fill, Row } from './layout';
import { radius, space } from './theme';
import { useColors } from './useColors';

interface Props {
  icon: IconShape;
  message: string;
  /** Plain buttons that deal with it. */
  children?: ReactNode;
}

export function Banner({ icon, message, children }: Props): ReactNode {
  const colors = useColors();
  return (
    <View style={[styles.banner, { backgroundColor: colors.raised }]}>
      <View style={[styles.message, !children && styles.alone]}>
        <Row gap="medium">
          <Icon shape={icon} color="accent" />
          <Fill>
            <AlertText variant="caption">{message}</AlertText>
          </Fill>
        </Row>
      </View>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: space.page, marginVertical: space.small, borderRadius: radius.field },
  message: { paddingHorizontal: space.medium, paddingTop: space.medium },
  alone: { paddingBottom: space.medium },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end' },
});
