import { buttonOf } from '@clicker/core/live/choice';
import type { ShownQuestion } from '@clicker/core/rows/question';
import { plainText } from '@clicker/core/text/formulas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ChoiceMark } from '../../ui/ChoiceMark';
import { Icon } from '../../ui/Icon';
import { CircleCheck } from '../../ui/icons';
import { Fill, Row } from '../../ui/layout';
import { RichText } from '../../ui/RichText';
import { Text } from '../../ui/Text';
import { choiceColors, radius, space } from '../../ui/theme';
import { useColors } from '../../ui/useColors';
import { choiceText } from './choice-text';

const SIZES = {
  live: { box: { width: '100%', minHeight: 52 }, text: 'strong', count: 'count', countWidth: 48 },
  tv: { box: { width: '50%', minHeight: 72 }, text: 'heading', count: 'question', countWidth: 28 },
  summary: { box: { width: '100%', minHeight: 52 }, text: 'body', count: 'strong', countWidth: 28 },
} as const;

interface Props {
  question: Pick<ShownQuestion, 'options' | 'correctIndex'>;
  choices: number[];
  /** Null shows the options alone, with no bars. */
  counts: ReadonlyMap<number, number> | null;
  keyShown: boolean;
  size: keyof typeof SIZES;
}

/** A question's options, each with a bar for its share of the answers. */
export function ChoiceBars({ question, choices, counts, keyShown, size }: Props): ReactNode {
  const { t } = useTranslation();
  const total = [...(counts?.values() ?? [])].reduce((sum, count) => sum + count, 0);

  return (
    <View style={styles.bars}>
      {choices.map((choice) => (
        <ChoiceBar
          key={choice}
          choice={choice}
          text={choiceText(question, choice, t)}
          count={counts && (counts.get(choice) ?? 0)}
          total={total}
          isKey={keyShown && choice === question.correctIndex}
          size={size}
        />
      ))}
    </View>
  );
}

interface BarProps extends Pick<Props, 'size'> {
  choice: number;
  text: string;
  count: number | null;
  total: number;
  isKey: boolean;
}

function ChoiceBar({ choice, text, count, total, isKey, size }: BarProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const button = buttonOf(choice);
  const sizes = SIZES[size];
  const spoken = [
    t('results.choice', { letter: button, text: plainText(text) }),
    count !== null && t('roster.count', { count }),
    isKey && t('results.correctAnswer'),
  ];

  return (
    <View
      accessible
      aria-label={spoken.filter(Boolean).join(', ')}
      style={[styles.row, sizes.box, { borderColor: isKey ? colors.right : colors.ground }]}
    >
      <ChoiceMark button={button} />
      <Fill>
        <Row>
          <RichText variant={sizes.text} color={isKey ? 'right' : 'text'}>
            {text}
          </RichText>
          {isKey && <Icon shape={CircleCheck} color="right" size={22} />}
        </Row>
        {count !== null && (
          <View style={[styles.track, { backgroundColor: colors.track }]}>
            <View style={{ flex: count, backgroundColor: choiceColors[button].fill }} />
            <View style={{ flex: total - count }} />
          </View>
        )}
      </Fill>
      {count !== null && (
        <View style={[styles.count, { minWidth: sizes.countWidth }]}>
          <Text variant={sizes.count} color={count === 0 ? 'quietText' : 'text'}>
            {count}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bars: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -space.small },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.medium,
    paddingHorizontal: space.small - 2,
    borderWidth: 2,
    borderRadius: radius.field,
  },
  track: {
    flexDirection: 'row',
    height: 12,
    marginBottom: space.tiny,
    borderRadius: radius.small,
    overflow: 'hidden',
  },
  count: { alignItems: 'flex-end' },
});
