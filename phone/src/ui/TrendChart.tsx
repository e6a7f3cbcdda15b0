import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { LineChart } from 'react-native-wagmi-charts';
import { Direction } from './Direction';
import { Text } from './Text';
import { space } from './theme';
import { useColors } from './useColors';

const PLOT_HEIGHT = 140;
const GUTTER = 11;
const GRID_PERCENTS = [100, 50, 0];

/** The library keeps this much under the plot, and the dates are drawn in it. */
const LABELS_HEIGHT = 40;

export interface TrendPoint {
  at: number;
  percent: number;
}

/** A percentage over time, from at least two points. A finger on the line reads off a point. */
export default function TrendChart({ points }: { points: TrendPoint[] }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const [touched, setTouched] = useState(-1);
  const [first] = points;
  const last = points.at(-1);
  if (!first || !last) return null;

  const describe = (point: TrendPoint): string => t('chart.point', { ...point });
  return (
    <View accessible role="img" aria-label={points.map(describe).join(', ')} style={styles.chart}>
      <Text variant="label">{describe(points[touched] ?? last)}</Text>
      <Direction direction="ltr" style={styles.plot}>
        <View style={styles.scale}>
          {GRID_PERCENTS.map((percent) => (
            <Text key={percent} variant="caption" color="quietText">
              {t('common.percent', { percent })}
            </Text>
          ))}
        </View>
        <GestureHandlerRootView
          style={styles.line}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        >
          {width > 0 && (
            <LineChart.Provider
              data={points.map(({ at, percent }) => ({ timestamp: at, value: percent }))}
              yRange={{ min: 0, max: 100 }}
              onCurrentIndexChange={setTouched}
            >
              <LineChart width={width} height={PLOT_HEIGHT + LABELS_HEIGHT} yGutter={GUTTER}>
                <LineChart.Path color={colors.accent}>
                  <LineChart.Gradient />
                  {GRID_PERCENTS.map((value) => (
                    <LineChart.HorizontalLine key={value} at={{ value }} color={colors.divider} />
                  ))}
                </LineChart.Path>
                <LineChart.CursorCrosshair color={colors.accent} minDurationMs={150} />
              </LineChart>
            </LineChart.Provider>
          )}
          <View style={styles.dates}>
            {[first, last].map(({ at }, end) => (
              <Text key={end} variant="caption" color="quietText">
                {t('chart.date', { at })}
              </Text>
            ))}
          </View>
        </GestureHandlerRootView>
      </Direction>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { paddingHorizontal: space.page },
  plot: { flexDirection: 'row', gap: space.small },
  scale: { height: PLOT_HEIGHT, alignItems: 'flex-end', justifyContent: 'space-between' },
  line: { flex: 1, height: PLOT_HEIGHT + LABELS_HEIGHT },
  dates: {
    position: 'absolute',
    top: PLOT_HEIGHT,
    width: '100%',
    flexDirection: 'row',
    justifyContent: 'space-between',
  },
});
