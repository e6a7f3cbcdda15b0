import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../ui/Icon';
import { Check, CircleStar, Flame, type IconShape } from '../../ui/icons';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { radius, space } from '../../ui/theme';
import { useColors } from '../../ui/useColors';
import type { ShownRewards } from './useRewards';

export function StreakCard({ streak, coins, week }: ShownRewards): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const activeDays = week.filter(({ isActive }) => isActive).length;
  return (
    <View style={[styles.card, { backgroundColor: colors.raised }]}>
      <Row wraps>
        <Counter icon={Flame} count={streak.days} label={t('rewards.streak')} />
        <Counter icon={CircleStar} count={coins} label={t('rewards.coins', { count: coins })} />
      </Row>
      <View
        accessible
        aria-label={t('rewards.activeDays', { days: activeDays })}
        style={styles.week}
      >
        {week.map(({ at, isActive }) => (
          <View key={at} style={styles.day}>
            <View
              style={[styles.dot, { backgroundColor: isActive ? colors.accent : colors.divider }]}
            >
              {isActive && <Icon shape={Check} color="onAccent" size={18} />}
            </View>
            <Text variant="caption" color="quietText" lines={1}>
              {t('rewards.weekday', { at })}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

function Counter(props: { icon: IconShape; count: number; label: string }): ReactNode {
  const { icon: Shape, count, label } = props;
  const colors = useColors();
  return (
    <View accessible aria-label={`${count} ${label}`} style={styles.counter}>
      <Shape
        size={44}
        strokeWidth={1.5}
        color={count > 0 ? colors.accent : colors.outline}
        fill={count > 0 ? colors.gold : colors.divider}
      />
      <View>
        <Text variant="count">{count}</Text>
        <Text variant="label" color="quietText">
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: space.small,
    marginHorizontal: space.page,
    marginTop: space.medium,
    padding: space.medium,
    borderRadius: radius.field,
  },
  counter: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: space.small },
  week: { flexDirection: 'row' },
  day: { flex: 1, alignItems: 'center' },
  dot: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
