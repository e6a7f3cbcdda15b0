import { type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Direction } from '../../ui/Direction';
import { useReducedMotion } from '../../ui/Motion';
import { Text } from '../../ui/Text';
import { radius, space, touchHeight } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useColors } from '../../ui/useColors';

const NUMBERS_KEPT_BEHIND = 2;

interface Props {
  /** Null for a question that has no answer yet. */
  choices: (number | null)[];
  index: number;
  onChange: (index: number) => void;
}

/** Shows which questions are answered, and jumps to any. */
export function QuestionNumbers({ choices, index, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const animated = !useReducedMotion();
  const strip = useRef<ScrollView>(null);
  useEffect(() => {
    strip.current?.scrollTo({
      x: Math.max(index - NUMBERS_KEPT_BEHIND, 0) * touchHeight.least,
      animated,
    });
  }, [index, animated]);

  return (
    // Android counts a scroll position from the left, whatever the layout.
    <Direction direction="ltr">
      <ScrollView ref={strip} horizontal role="tablist" contentContainerStyle={styles.strip}>
        {choices.map((choice, each) => {
          const number = each + 1;
          const isAnswered = choice !== null;
          return (
            <Touchable
              key={number}
              role="tab"
              on={each === index}
              label={t(isAnswered ? 'attempt.numberAnswered' : 'attempt.numberOpen', { number })}
              onPress={() => onChange(each)}
              style={[styles.target, { borderColor: each === index ? colors.accent : colors.band }]}
            >
              <View
                style={[
                  styles.disc,
                  { backgroundColor: isAnswered ? colors.accent : colors.ground },
                ]}
              >
                <Text variant="label" color={isAnswered ? 'onAccent' : 'text'}>
                  {number}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </ScrollView>
    </Direction>
  );
}

const styles = StyleSheet.create({
  strip: { paddingHorizontal: space.small },
  target: { alignItems: 'center', justifyContent: 'center', borderBottomWidth: 3 },
  disc: {
    minWidth: 32,
    minHeight: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
