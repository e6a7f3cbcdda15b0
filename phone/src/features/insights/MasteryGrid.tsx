import { type Mastery, MASTERY_LEVELS, restsOnFewAnswers } from '@clicker/core/results/mastery';
import type { Topic } from '@clicker/core/results/topics';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useAppNavigation } from '../../navigation/routes';
import { IconButton } from '../../ui/IconButton';
import { ChevronLeft, ChevronRight } from '../../ui/icons';
import { Column, Fill, Row } from '../../ui/layout';
import { List } from '../../ui/List';
import { Tag, TONES } from '../../ui/Tag';
import { Text } from '../../ui/Text';
import { MAX_CONTENT_WIDTH, radius, space } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useColors } from '../../ui/useColors';
import { MASTERY_TONES, masteryText } from '../progress/TopicRow';
import { pupilName } from '../roster/pupil-name';
import type { ClassInsights, PupilFigures } from './class-insights';

const NAME_WIDTH = 110;
const COLUMN_WIDTH = 80;

/** Topics are turned a page at a time, so that names and headings never scroll out of sight. */
export function MasteryGrid({ taught, period, pupils, topics }: ClassInsights): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { width, fontScale } = useWindowDimensions();
  const [page, setPage] = useState(0);

  const room = Math.min(width, MAX_CONTENT_WIDTH) - NAME_WIDTH;
  const perPage = Math.max(1, Math.floor(room / (COLUMN_WIDTH * fontScale)));
  const pages = Math.max(1, Math.ceil(topics.length / perPage));
  const first = (page % pages) * perPage;
  const shown = [...topics].reverse().slice(first, first + perPage);

  return (
    <>
      <View style={styles.row}>
        <View style={styles.name}>
          <Row gap="none">
            <IconButton
              icon={ChevronLeft}
              label={t('grid.newer')}
              onPress={() => setPage(page + pages - 1)}
            />
            <IconButton
              icon={ChevronRight}
              label={t('grid.older')}
              onPress={() => setPage(page + 1)}
            />
          </Row>
          <Text variant="caption" color="quietText" centered>
            {t('common.outOf', { value: (page % pages) + 1, total: pages })}
          </Text>
        </View>
        {shown.map(({ id: topicId, name }) => (
          <Touchable
            key={topicId}
            onPress={() =>
              navigation.navigate('TopicInsights', { classId: taught.id, topicId, period })
            }
            style={styles.cell}
          >
            <Text variant="fine" centered lines={4}>
              {name}
            </Text>
          </Touchable>
        ))}
      </View>
      <Fill>
        <List
          header={<Legend />}
          items={pupils}
          keyOf={({ pupil }) => pupil.id}
          renderItem={(figures) => (
            <PupilRow
              {...figures}
              topics={shown}
              onPress={() =>
                navigation.navigate('PupilInsights', { enrollmentId: figures.pupil.id, period })
              }
            />
          )}
        />
      </Fill>
    </>
  );
}

function Legend(): ReactNode {
  const { t } = useTranslation();
  return (
    <Column padded gap="tiny">
      <Row wraps>
        {MASTERY_LEVELS.map((level) => (
          <Tag key={level} label={t(`mastery.levels.${level}`)} tone={MASTERY_TONES[level]} />
        ))}
      </Row>
      <Text variant="caption" color="quietText">
        {t('grid.legend')}
      </Text>
    </Column>
  );
}

function PupilRow(props: PupilFigures & { topics: Topic[]; onPress: () => void }): ReactNode {
  const { pupil, mastery, topics, onPress } = props;
  const { t } = useTranslation();
  const spoken = topics.map(({ id, name }) => `${name}: ${masteryText(mastery.get(id), t)}`);
  return (
    <Touchable
      label={[pupilName(pupil, t), ...spoken].join('. ')}
      onPress={onPress}
      style={styles.row}
    >
      <View style={styles.name}>
        <Text variant="caption" lines={2}>
          {[pupil.rollNumber, pupil.rosterName].join(' ')}
        </Text>
      </View>
      {topics.map(({ id }) => (
        <Cell key={id} mastery={mastery.get(id)} />
      ))}
    </Touchable>
  );
}

function Cell({ mastery }: { mastery: Mastery | undefined }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  if (!mastery) {
    return (
      <View style={styles.cell}>
        <Text color="quietText">{t('common.noFigure')}</Text>
      </View>
    );
  }

  const { ground, text } = TONES[MASTERY_TONES[mastery.level]];
  return (
    <View style={[styles.cell, { backgroundColor: colors[ground] }]}>
      <Text variant="label" color={text}>
        {t(restsOnFewAnswers(mastery) ? 'grid.unsure' : 'common.percent', {
          percent: mastery.accuracy,
        })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 2, paddingHorizontal: space.small, paddingVertical: 1 },
  name: { flex: NAME_WIDTH / COLUMN_WIDTH, justifyContent: 'center' },
  cell: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radius.small },
});
