import NativePicker from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import type { DateTimePickerProps } from '../device';

const IOS_DISPLAYS = { date: 'inline', time: 'spinner' } as const;

/** On Android it is a dialog, which closes at the first pick. On iOS it stays in the page. */
export function DateTimePicker({ mode, value, onPick, onClose }: DateTimePickerProps): ReactNode {
  const isDialog = Platform.OS === 'android';
  return (
    <NativePicker
      mode={mode}
      display={isDialog ? 'default' : IOS_DISPLAYS[mode]}
      value={new Date(value)}
      onValueChange={(_event, picked) => {
        if (isDialog) onClose();
        onPick(picked.getTime());
      }}
      onDismiss={onClose}
    />
  );
}
