import * as Notifications from 'expo-notifications';
import * as z from 'zod';

import { PUSH_CHANNELS, pushDataSchema } from '@/domain/notification';
import { PUSH_PLATFORMS } from '@/domain/user';

import type { PushMessage, PushService } from './bindings';

const deviceTokenSchema = z.object({ type: z.enum(PUSH_PLATFORMS), data: z.string() });

/** A push of an event that this version of the app does not know is ignored. */
function deliverNotification(
  notification: Notifications.Notification,
  handler: (message: PushMessage) => void,
): void {
  const { title, body, data } = notification.request.content;
  const result = pushDataSchema.safeParse(data);
  if (result.success) handler({ title: title ?? '', body: body ?? '', data: result.data });
}

/** Uses the device's own APNs or FCM token. The system shows no banner while the app is in the foreground. */
export function createExpoPushService(): PushService {
  let lastOpenedId: string | null = null;
  let permissionPrompt: Promise<unknown> | undefined;

  return {
    async register(channelNames) {
      // Android shows the permission prompt only once a channel exists. iOS ignores these calls.
      await Notifications.setNotificationChannelAsync(PUSH_CHANNELS.priority, {
        name: channelNames.priority,
        importance: Notifications.AndroidImportance.HIGH,
      });
      await Notifications.setNotificationChannelAsync(PUSH_CHANNELS.default, {
        name: channelNames.default,
        importance: Notifications.AndroidImportance.DEFAULT,
      });

      // Android's prompt sends the app to the background and back, which registers again, so a launch prompts once.
      await (permissionPrompt ??= Notifications.requestPermissionsAsync());
      const { granted } = await Notifications.getPermissionsAsync();
      if (!granted) return null;
      const { type, data } = deviceTokenSchema.parse(await Notifications.getDevicePushTokenAsync());
      return { token: data, platform: type };
    },

    onReceive(handler) {
      const subscription = Notifications.addNotificationReceivedListener((notification) =>
        deliverNotification(notification, handler),
      );
      return () => subscription.remove();
    },

    onOpen(handler) {
      // The tap that launched the app can arrive both as the last response and as an event.
      const handleResponse = ({ notification }: Notifications.NotificationResponse): void => {
        Notifications.clearLastNotificationResponse();
        if (notification.request.identifier === lastOpenedId) return;
        lastOpenedId = notification.request.identifier;
        deliverNotification(notification, handler);
      };
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse !== null) handleResponse(launchResponse);
      return () => subscription.remove();
    },
  };
}
