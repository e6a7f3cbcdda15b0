import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import YoutubeIframe from 'react-native-youtube-iframe';
import type { PlayerProps } from '../device';

/** YouTube plays only for a referrer, which for an app is its identifier. */
const REFERRER = 'https://org.classroomclicker.quiz';

export function YouTubePlayer({ source, onError }: PlayerProps): ReactNode {
  const [width, setWidth] = useState(0);
  return (
    <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <YoutubeIframe
        videoId={source}
        height={(width * 9) / 16}
        // Otherwise the library loads its page from its author's site.
        useLocalHTML
        baseUrlOverride={REFERRER}
        initialPlayerParams={{ rel: false }}
        onError={onError}
      />
    </View>
  );
}
