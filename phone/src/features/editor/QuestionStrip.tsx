import { type ReactNode, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Direction } from '../../ui/Direction';
import { Icon } from '../../ui/Icon';
import { CircleAlert } from '../../ui/icons';
import { useReducedMotion } from '../../ui/Motion';
import { Text } from '../../ui/Text';
import { radius, space } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useColors } from '../../ui/useColors';

/** How many earlier questions stay in sight before the one that is shown. */
const LEAD = 2;

interface Props {
  /** For each question, whether something in it needs putting right. */
  faults: boolean[];
  shown: number;
  onShow: (index: number) => void;
}

/** A quiz's question numbers, to move between them. */
export function QuestionStrip({ faults, shown, onShow }: Props): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const animated = !useReducedMotion();
  const strip = useRef<ScrollView>(null);
  const [stripWidth, setStripWidth] = useState(0);
  const offset = (stripWidth / faults.length) * Math.max(0, shown - LEAD);

  useEffect(() => {
    strip.current?.scrollTo({ x: offset, animated });
  }, [offset, animated]);

  return (
    // Android counts a scroll position from the left, whatever the layout.
    <Direction direction="ltr">
      <ScrollView
        ref={strip}
        role="tablist"
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        onContentSizeChange={(width) => setStripWidth(width)}
        contentContainerStyle={styles.strip}
      >
        {faults.map((faulty, index) => {
          const on = index === shown;
          const number = index + 1;
          return (
            <Touchable
              key={number}
              role="tab"
              on={on}
              label={
                faulty ? t('quiz.faultyQuestion', { number }) : t('quiz.goToQuestion', { number })
              }
              onPress={() => onShow(index)}
              style={[styles.number, { backgroundColor: on ? colors.accent : colors.raised }]}
            >
              <Text variant="strong" color={on ? 'onAccent' : 'text'}>
                {number}
              </Text>
              {faulty && <Icon shape={CircleAlert} color={on ? 'onAccent' : 'wrong'} size={16} />}
            </Touchable>
          );
        })}
      </ScrollView>
    </Direction>
  );
}

const styles = StyleSheet.create({
  strip: { gap: space.small },
  number: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.tiny,
    paddingHorizontal: space.tiny,
    borderRadius: radius.field,
  },
});
