import { buttonOf } from '@clicker/core/live/choice';
import type { ShownQuestion } from '@clicker/core/rows/question';
import { plainText } from '@clicker/core/text/formulas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { directionOf } from '../../i18n/direction';
import { ChoiceMark } from '../../ui/ChoiceMark';
import { Direction } from '../../ui/Direction';
import { Icon } from '../../ui/Icon';
import { CircleCheck, CircleDot, CircleX } from '../../ui/icons';
import { Column, Fill, Row } from '../../ui/layout';
import { RichText } from '../../ui/RichText';
import { radius, space, touchHeight } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useColors } from '../../ui/useColors';
import { Illustration } from '../questions/Illustration';
import { ReadAloudButton } from '../reading-aloud/ReadAloudButton';

const LOOKS = {
  open: { ground: 'ground', line: 'divider', icon: null },
  chosen: { ground: 'band', line: 'accent', icon: CircleDot },
  right: { ground: 'ground', line: 'right', icon: CircleCheck },
  wrong: { ground: 'ground', line: 'wrong', icon: CircleX },
} as const;

interface Props {
  question: ShownQuestion;
  choice: number | null;
  keyShown: boolean;
  onChoose: (choice: number) => void;
}

/** A question for one person to answer by tapping. */
export function QuestionCard({ question, choice, keyShown, onChoose }: Props): ReactNode {
  const { stem, options, correctIndex, language } = question;
  const { t } = useTranslation();
  const colors = useColors();
  const named = options.map((option, index) =>
    t('results.choice', { letter: buttonOf(index), text: plainText(option) }),
  );

  function lookOf(index: number): keyof typeof LOOKS {
    if (keyShown && index === correctIndex) return 'right';
    if (index !== choice) return 'open';
    return keyShown ? 'wrong' : 'chosen';
  }

  return (
    <Direction direction={directionOf(stem)}>
      <Column padded gap="small">
        <Row gap="none">
          <Fill>
            <RichText variant="heading">{stem}</RichText>
          </Fill>
          <ReadAloudButton text={[stem, ...named].join('.\n')} language={language} />
        </Row>
        <Illustration question={question} />
        {options.map((option, index) => {
          const look = lookOf(index);
          const { ground, line, icon } = LOOKS[look];
          const spoken = [named[index], look === 'right' && t('results.correctAnswer')];
          return (
            <Touchable
              key={index}
              role="radio"
              on={index === choice}
              label={spoken.filter(Boolean).join(', ')}
              onPress={() => keyShown || onChoose(index)}
              style={[
                styles.option,
                { backgroundColor: colors[ground], borderColor: colors[line] },
              ]}
            >
              <ChoiceMark button={buttonOf(index)} />
              <Fill>
                <RichText variant="item">{option}</RichText>
              </Fill>
              {icon && <Icon shape={icon} color={line} />}
            </Touchable>
          );
        })}
      </Column>
    </Direction>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.medium,
    minHeight: touchHeight.row,
    paddingHorizontal: space.medium,
    paddingVertical: space.tiny,
    borderWidth: 2,
    borderRadius: radius.field,
  },
});
