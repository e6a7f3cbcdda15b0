import type { Enrollment } from '@clicker/core/rows/enrollment';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { MAX_CONTENT_WIDTH, radius, space } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useColors } from '../../ui/useColors';
import { pupilName } from '../roster/pupil-name';

const TILE_WIDTH = 70;

export interface TileLook {
  fill: 'plain' | 'lit' | 'hollow';
  /** Drawn beside the roll number. */
  mark: ReactNode;
  /** The same in words, for a screen reader. */
  state: string;
}

interface Props {
  pupils: Enrollment[];
  lookOf: (pupil: Enrollment) => TileLook;
  onPress: (pupil: Enrollment) => void;
  /** Scrolls above the tiles. */
  children: ReactNode;
}

/** A class as tiles to tap, small enough that most of 55 are in sight at once. */
export function PupilGrid({ pupils, lookOf, onPress, children }: Props): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const columns = Math.max(
    2,
    Math.floor(Math.min(width, MAX_CONTENT_WIDTH) / (TILE_WIDTH * fontScale)),
  );

  return (
    <FlatList
      // A list cannot change its number of columns, so turning the phone makes a new one.
      key={columns}
      numColumns={columns}
      data={pupils}
      ListHeaderComponent={<>{children}</>}
      columnWrapperStyle={styles.row}
      renderItem={({ item: pupil }) => (
        <View style={[styles.cell, { width: `${100 / columns}%` }]}>
          <Tile pupil={pupil} look={lookOf(pupil)} onPress={() => onPress(pupil)} />
        </View>
      )}
    />
  );
}

const FILLS = {
  plain: { ground: 'raised', border: 'raised', text: 'text' },
  lit: { ground: 'tint', border: 'tint', text: 'onTint' },
  hollow: { ground: 'ground', border: 'outline', text: 'quietText' },
} as const;

interface TileProps {
  pupil: Enrollment;
  look: TileLook;
  onPress: () => void;
}

function Tile({ pupil, look, onPress }: TileProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { ground, border, text } = FILLS[look.fill];

  return (
    <Touchable
      label={t('form.labelAndValue', { label: pupilName(pupil, t), value: look.state })}
      onPress={onPress}
      style={[styles.tile, { backgroundColor: colors[ground], borderColor: colors[border] }]}
    >
      <Row gap="tiny">
        <Text variant="strong" color={text} lines={1}>
          {pupil.rollNumber ?? t('common.noFigure')}
        </Text>
        {look.mark}
      </Row>
      <Text variant="caption" color={text} lines={1}>
        {pupil.rosterName}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.small },
  cell: { padding: 2 },
  tile: { paddingHorizontal: space.tiny, borderWidth: 1, borderRadius: radius.small },
});
