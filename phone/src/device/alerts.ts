import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import { z } from 'zod';
import { i18n } from '../i18n/i18n';
import type { Permission } from './bluetooth/bluetooth';
import type { Alerts } from './device';

const CHANNEL_ID = 'assignments';

const targetSchema = z.object({ userId: z.string(), assignmentId: z.string() });

export function createAlerts(): Alerts {
  // Without a handler, an alert that is raised while the app is open is not shown.
  Notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
  });

  return {
    permission: async () => permissionOf(await Notifications.getPermissionsAsync()),

    async requestPermission() {
      await createChannel();
      return permissionOf(await Notifications.requestPermissionsAsync());
    },

    openSettings: () => Linking.openSettings(),

    async show({ title, body, target }) {
      await createChannel();
      await Notifications.scheduleNotificationAsync({
        // Should the app be killed before it notes an alert, the repeat takes the first one's place.
        identifier: `${target.userId}.${target.assignmentId}`,
        content: { title, body, data: { ...target }, sound: true },
        trigger: Platform.OS === 'android' ? { channelId: CHANNEL_ID } : null,
      });
    },

    onTap(listener) {
      function report(response: Notifications.NotificationResponse | null): void {
        const { data: target } = targetSchema.safeParse(
          response?.notification.request.content.data,
        );
        if (!target) return;
        Notifications.clearLastNotificationResponse();
        listener(target);
      }

      const subscription = Notifications.addNotificationResponseReceivedListener(report);
      report(Notifications.getLastNotificationResponse());
      return () => subscription.remove();
    },
  };
}

/** Android 13 shows no permission prompt until the app has a channel. */
async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: i18n.t('inbox.channel'),
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

async function permissionOf(
  status: Notifications.NotificationPermissionsStatus,
): Promise<Permission> {
  if (status.granted) return (await isChannelOff()) ? 'blocked' : 'granted';
  return status.canAskAgain ? 'denied' : 'blocked';
}

/** Android lets the user switch a channel off while the app keeps its permission. */
async function isChannelOff(): Promise<boolean> {
  if (Platform.OS !== 'android') return false;
  const channel = await Notifications.getNotificationChannelAsync(CHANNEL_ID);
  return channel?.importance === Notifications.AndroidImportance.NONE;
}
