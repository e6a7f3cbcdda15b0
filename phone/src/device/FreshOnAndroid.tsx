import { reloadAppAsync } from 'expo';
import { getLastNotificationResponse } from 'expo-notifications';
import { type ReactNode, useEffect, useState } from 'react';
import { Platform } from 'react-native';

let hasMountedBefore = false;

/**
 * Android can make the app's activity anew while its process lives on, as after Back. Speech, the
 * picture picker and keep-awake do not survive that, so the app starts again with new modules.
 */
export function FreshOnAndroid({ children }: { children: ReactNode }): ReactNode {
  const [mustReload, setMustReload] = useState(
    // A reload would forget the alert that was tapped, which matters more.
    () => Platform.OS === 'android' && hasMountedBefore && !getLastNotificationResponse(),
  );

  useEffect(() => {
    hasMountedBefore = true;
    if (mustReload) reloadAppAsync('The activity is new').catch(() => setMustReload(false));
  }, [mustReload]);

  return mustReload ? null : children;
}
