import { choicesOf } from '@clicker/core/results/marking';
import { countChoices } from '@clicker/core/results/tally';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { IconButton } from '../../ui/IconButton';
import { X } from '../../ui/icons';
import { Grow, Row } from '../../ui/layout';
import { RichText } from '../../ui/RichText';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { TextScaleContext } from '../../ui/text-size';
import { space } from '../../ui/theme';
import { ChoiceBars } from '../questions/ChoiceBars';
import { Illustration } from '../questions/Illustration';
import { SolutionButton } from '../solutions/SolutionButton';
import { AnsweredCount } from './AnsweredCount';
import { Countdown } from './Countdown';
import { progressText } from './progress-text';
import { StepButton } from './StepButton';
import { Strays } from './Strays';
import { Troubles } from './Troubles';
import { useLive } from './useLive';

/** A longer one is set smaller, to leave room for the options. */
const LONG_STEM = 55;

/** The shorter side of a large phone. */
const PHONE_SIDE = 430;

/** The live session as the class sees it on a mirrored screen: no bars and no key until Reveal. */
export function TvView({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { state, standings, grid } = useLive();
  const { question, answers, round, plan } = state;
  // A tablet, or a split screen, can refuse to turn.
  const { width, height } = useWindowDimensions();
  const landscape = width > height;
  // The TV is the same size whatever is mirrored to it, and however that is set.
  const textScale = useMemo(
    () => ({ zoom: Math.max(1, Math.min(width, height) / PHONE_SIDE), limit: 1 }),
    [width, height],
  );

  return (
    <TextScaleContext value={textScale}>
      <Screen wide scrolls={false}>
        <StatusBar hidden />
        <View style={[styles.fill, landscape && styles.sideBySide]}>
          <View style={styles.fill}>
            <Row wraps>
              <IconButton icon={X} label={t('live.leaveTv')} onPress={onClose} />
              <Grow>
                <Text color="quietText">{progressText(plan, t)}</Text>
              </Grow>
              {round.revealed ? <SolutionButton question={question} /> : <Countdown />}
            </Row>
            <ScrollView key={question.id} contentContainerStyle={styles.question}>
              <Troubles />
              <RichText variant={question.stem.length > LONG_STEM ? 'heading' : 'question'}>
                {question.stem}
              </RichText>
              <ChoiceBars
                question={question}
                choices={choicesOf(question, plan.session)}
                counts={round.revealed ? countChoices(answers.values()) : null}
                keyShown={round.revealed}
                size={landscape ? 'tv' : 'summary'}
              />
            </ScrollView>
            <Strays />
          </View>
          <View style={[styles.panel, landscape ? styles.beside : styles.below]}>
            <ScrollView contentContainerStyle={styles.answered}>
              {standings}
              <AnsweredCount />
              <Illustration question={question} />
              {grid}
            </ScrollView>
            <StepButton />
          </View>
        </View>
      </Screen>
    </TextScaleContext>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sideBySide: { flexDirection: 'row' },
  question: { gap: space.tiny, paddingHorizontal: space.page },
  panel: { gap: space.tiny, padding: space.small },
  answered: { gap: space.small },
  beside: { width: '41%' },
  below: { maxHeight: '40%' },
});
