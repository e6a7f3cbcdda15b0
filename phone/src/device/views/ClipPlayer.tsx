import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { PlayerProps } from '../device';

export function ClipPlayer({ source, onError }: PlayerProps): ReactNode {
  const player = useVideoPlayer(source, (created) => created.play());
  useEventListener(player, 'statusChange', ({ status }) => {
    if (status === 'error') onError();
  });
  return <VideoView player={player} style={styles.video} />;
}

const styles = StyleSheet.create({
  video: { width: '100%', aspectRatio: 16 / 9 },
});
