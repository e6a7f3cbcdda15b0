import { youtubeLink } from '@clicker/core/import/youtube';
import type { DateTimePickerProps, PlayerProps } from '@clicker/phone/src/device/device';
import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import { Button, Linking } from 'react-native';

export function BrowserDateTimePicker({ value, onPick }: DateTimePickerProps): ReactNode {
  return (
    <input
      type="datetime-local"
      aria-label="Date and time"
      defaultValue={dayjs(value).format('YYYY-MM-DDTHH:mm')}
      onChange={({ target }) => {
        if (target.value) onPick(dayjs(target.value).valueOf());
      }}
      style={{ padding: 12, fontSize: 17 }}
    />
  );
}

/** The real player needs a web view, which cannot be bundled for a browser. */
export function YouTubeLink({ source }: PlayerProps): ReactNode {
  const link = youtubeLink(source);
  return <Button title={link} onPress={() => void Linking.openURL(link)} />;
}
