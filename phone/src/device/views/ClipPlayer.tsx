import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import type { ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import type { PlayerProps } from '../device';

export function ClipPlayer({ source, onError }: PlayerProps): ReactNode {
  const player = useVideoPlayer(source, (created) => created.play());
  useEventListener(player, 'statusChange', ({ status }) => {
    if (status === 'error') onError();
  });
  // Android's full screen is another activity, which the app would take for being left.
  return (
    <VideoView
      player={player}
      fullscreenOptions={{ enable: Platform.OS !== 'android' }}
      style={styles.video}
    />
  );
}

const styles = StyleSheet.create({
  video: { width: '100%', aspectRatio: 16 / 9 },
});
