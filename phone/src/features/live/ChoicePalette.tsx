import { buttonOf } from '@clicker/core/live/choice';
import { choicesOf } from '@clicker/core/results/marking';
import { countChoices } from '@clicker/core/results/tally';
import { plainText } from '@clicker/core/text/formulas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ChoiceMark } from '../../ui/ChoiceMark';
import { Icon } from '../../ui/Icon';
import { CircleCheck } from '../../ui/icons';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { radius, space } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useColors } from '../../ui/useColors';
import { choiceText } from '../questions/choice-text';
import { useLive } from './useLive';

interface Props {
  value: number;
  onChange: (choice: number) => void;
}

/** The options to mark pupils with, each with how many have it. */
export function ChoicePalette({ value, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { state, choicesShown } = useLive();
  const { question, answers, marked, plan, round } = state;
  const counts = countChoices((choicesShown ? answers : marked).values());

  return (
    <View
      role="radiogroup"
      aria-label={t('byHand.markAs')}
      style={[styles.palette, { borderColor: colors.divider }]}
    >
      {choicesOf(question, plan.session).map((choice) => {
        const isKey = round.revealed && choice === question.correctIndex;
        const on = choice === value;
        return (
          <Touchable
            key={choice}
            role="radio"
            on={on}
            label={t('results.choice', {
              letter: buttonOf(choice),
              text: plainText(choiceText(question, choice, t)),
            })}
            onPress={() => onChange(choice)}
            style={[styles.choice, { borderColor: on ? colors.text : colors.ground }]}
          >
            <ChoiceMark button={buttonOf(choice)} size={32} />
            <Row gap="tiny">
              <Text variant="label" color={isKey ? 'right' : 'text'}>
                {counts.get(choice) ?? 0}
              </Text>
              {isKey && <Icon shape={CircleCheck} color="right" size={16} />}
            </Row>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  palette: {
    flexDirection: 'row',
    paddingHorizontal: space.page,
    paddingTop: space.tiny,
    borderTopWidth: 1,
  },
  choice: {
    flex: 1,
    alignItems: 'center',
    paddingTop: space.tiny,
    borderWidth: 2,
    borderRadius: radius.field,
  },
});
