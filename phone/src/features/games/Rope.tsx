import { WINNING_LEAD } from '@clicker/core/class-kit/games';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { NumberBadge } from '../../ui/Badge';
import { Row } from '../../ui/layout';
import { radius } from '../../ui/theme';
import { useColors } from '../../ui/useColors';

const LEADS = Array.from({ length: 2 * WINNING_LEAD + 1 }, (_empty, index) => WINNING_LEAD - index);

/** The knot moves towards the team that leads. */
export function Rope({ lead }: { lead: number }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View
      accessible
      aria-label={
        lead === 0
          ? t('games.level')
          : t('games.leads', { number: lead > 0 ? 1 : 2, lead: Math.abs(lead) })
      }
    >
      <Row gap="tiny">
        <NumberBadge number={1} />
        <View style={styles.marks}>
          <View style={[styles.rope, { backgroundColor: colors.faint }]} />
          {LEADS.map((mark) => (
            <View
              key={mark}
              style={
                mark === lead
                  ? [styles.knot, { backgroundColor: colors.accent }]
                  : [styles.mark, { backgroundColor: colors.outline }]
              }
            />
          ))}
        </View>
        <NumberBadge number={2} />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  marks: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  rope: { position: 'absolute', width: '100%', height: 6 },
  mark: { width: 4, height: 16, borderRadius: radius.pill },
  knot: { width: 32, height: 32, borderRadius: radius.pill },
});
