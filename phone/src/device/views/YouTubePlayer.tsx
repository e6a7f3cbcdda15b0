import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { Platform, View } from 'react-native';
import YoutubeIframe from 'react-native-youtube-iframe';
import type { PlayerProps } from '../device';

/** YouTube plays only for a referrer, which for an app is its identifier. */
const REFERRER = 'https://org.classroomclicker.quiz';

/** Offline, the player stays blank and reports nothing. */
const READY_WITHIN_MS = 20_000;

/** In Android's full screen, Back would close the screen underneath instead. */
const PLAYER_PARAMS = { rel: false, preventFullScreen: Platform.OS === 'android' };

export function YouTubePlayer({ source, onError }: PlayerProps): ReactNode {
  const [width, setWidth] = useState(0);
  const [isReady, setReady] = useState(false);
  const giveUp = useEffectEvent(onError);

  useEffect(() => {
    if (isReady) return undefined;
    const timer = setTimeout(() => giveUp(), READY_WITHIN_MS);
    return () => clearTimeout(timer);
  }, [isReady]);

  return (
    <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <YoutubeIframe
        videoId={source}
        height={(width * 9) / 16}
        // Otherwise the library loads its page from its author's site.
        useLocalHTML
        baseUrlOverride={REFERRER}
        initialPlayerParams={PLAYER_PARAMS}
        onReady={() => setReady(true)}
        onError={onError}
      />
    </View>
  );
}
