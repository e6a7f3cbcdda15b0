import type { ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
import { IconBadge } from './Badge';
import { Icon } from './Icon';
import { Circle, CircleCheck, type IconShape, Square, SquareCheck } from './icons';
import { Fill, Row } from './layout';
import { Text } from './Text';
import { space, touchHeight } from './theme';
import { Touchable } from './Touchable';
import { useColors } from './useColors';
import { useHasLargeText } from './useHasLargeText';

interface Words {
  title: string;
  detail?: string;
}

interface ListRowProps extends Words {
  start?: ReactNode;
  /** Words at the end. They go below the title when text is large. */
  status?: ReactNode;
  end?: ReactNode;
  onPress?: () => void;
}

export function ListRow({ title, detail, start, status, end, onPress }: ListRowProps): ReactNode {
  const hasLargeText = useHasLargeText();
  const content = (
    <>
      {start}
      <RowWords title={title} detail={detail}>
        {hasLargeText && <Row>{status}</Row>}
      </RowWords>
      {!hasLargeText && status}
      {end}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  );
}

interface IconRowProps extends Words {
  icon: IconShape;
  onPress?: () => void;
}

export function IconRow({ icon, title, detail, onPress }: IconRowProps): ReactNode {
  return (
    <ListRow start={<IconBadge icon={icon} />} title={title} detail={detail} onPress={onPress} />
  );
}

interface SwitchRowProps extends Words {
  on: boolean;
  onChange: (on: boolean) => void;
}

/** The whole row is the switch, for a thumb and for a screen reader. */
export function SwitchRow({ title, detail, on, onChange }: SwitchRowProps): ReactNode {
  const colors = useColors();
  return (
    <Touchable role="switch" on={on} onPress={() => onChange(!on)} style={styles.row}>
      <RowWords title={title} detail={detail} />
      <View aria-hidden style={styles.untouchable}>
        <Switch
          value={on}
          thumbColor={colors.raised}
          trackColor={{ false: colors.outline, true: colors.accent }}
        />
      </View>
    </Touchable>
  );
}

/** One of a list in which several can be ticked. */
export function CheckRow({ title, detail, on, onChange }: SwitchRowProps): ReactNode {
  return (
    <Touchable role="checkbox" on={on} onPress={() => onChange(!on)} style={styles.row}>
      <Icon shape={on ? SquareCheck : Square} color={on ? 'accent' : 'outline'} />
      <RowWords title={title} detail={detail} />
    </Touchable>
  );
}

export function RadioRow({
  title,
  detail,
  on,
  onPress,
}: Words & { on: boolean; onPress: () => void }): ReactNode {
  return (
    <Touchable role="radio" on={on} onPress={onPress} style={styles.row}>
      <Icon shape={on ? CircleCheck : Circle} color={on ? 'accent' : 'outline'} />
      <RowWords title={title} detail={detail} />
    </Touchable>
  );
}

function RowWords({ title, detail, children }: Words & { children?: ReactNode }): ReactNode {
  return (
    <Fill>
      <Text variant="item">{title}</Text>
      {detail ? (
        <Text variant="caption" color="quietText">
          {detail}
        </Text>
      ) : null}
      {children}
    </Fill>
  );
}

export function ListHeading({ title }: { title: string }): ReactNode {
  return (
    <View style={styles.heading}>
      <Text variant="label" color="accent" role="heading">
        {title}
      </Text>
    </View>
  );
}

export function ListNote({ children }: { children: string }): ReactNode {
  return (
    <View style={styles.note}>
      <Text variant="caption" color="quietText">
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.page,
    minHeight: touchHeight.row,
    paddingHorizontal: space.page,
    paddingVertical: space.small,
  },
  heading: { paddingHorizontal: space.page, paddingTop: space.page },
  note: { paddingHorizontal: space.page, paddingVertical: space.small },
  untouchable: { pointerEvents: 'none' },
});
