import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { IconButton } from '../../ui/IconButton';
import { Pause, Play } from '../../ui/icons';
import { useAnimation } from './useAnimation';

/** A drawing of 320 by 200. The readings beside it say the same in words. */
export function Scene({ children }: { children: ReactNode }): ReactNode {
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 320 200">
        {children}
      </Svg>
    </View>
  );
}

interface MovingProps {
  pace?: number;
  drawAt: (seconds: number) => ReactNode;
}

/** The clock is here, so that a frame redraws the scene and not the controls. */
export function MovingScene({ pace = 1, drawAt }: MovingProps): ReactNode {
  const { t } = useTranslation();
  const { seconds, isPlaying, toggle } = useAnimation(pace);
  return (
    <>
      <Scene>{drawAt(seconds)}</Scene>
      <View style={styles.corner}>
        <IconButton
          icon={isPlaying ? Pause : Play}
          label={isPlaying ? t('labs.pause') : t('labs.play')}
          onPress={toggle}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  corner: { alignSelf: 'flex-end' },
});
