import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';
import type { DateTimePickerProps } from '../device';

export const DateTimePicker = Platform.OS === 'android' ? AndroidDialog : InlinePicker;

/** It is opened once. The library's component would reset the dialog at each render. */
function AndroidDialog({ mode, value, onPick, onClose }: DateTimePickerProps): ReactNode {
  const open = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode,
      value: new Date(value),
      onValueChange(_event, picked) {
        onClose();
        onPick(picked.getTime());
      },
      onDismiss: onClose,
    });
  });
  useEffect(() => open(), []);
  return null;
}

function InlinePicker({ mode, value, onPick }: DateTimePickerProps): ReactNode {
  return (
    <NativePicker
      mode={mode}
      display={mode === 'date' ? 'inline' : 'spinner'}
      value={new Date(value)}
      onValueChange={(_event, picked) => onPick(picked.getTime())}
    />
  );
}
