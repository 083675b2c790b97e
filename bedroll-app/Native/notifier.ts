import { sendIntent } from "expo-linking";
import * as Notifications from "expo-notifications";
import pLimit from "p-limit";
import { Platform } from "react-native";
import type { Notice, NoticePermission, NoticeTarget, Notifier } from "../Ports/Notifier";

const ANDROID_12 = 31;
/** A date that passes on its way to the system is dropped by Android and refused by iOS. */
const TOO_SOON_MS = 2000;

const { AndroidImportance, SchedulableTriggerInputTypes } = Notifications;
const CHANNELS: Record<NoticeTarget["kind"], Notifications.NotificationChannelInput> = {
  obstacle: {
    name: "Obstacles",
    importance: AndroidImportance.MAX,
    enableVibrate: true,
    vibrationPattern: [0, 350, 150, 350],
  },
  reminder: { name: "Cover left open", importance: AndroidImportance.HIGH },
  news: { name: "News", importance: AndroidImportance.DEFAULT },
};

// Without a handler nothing shows while the app is open, and without sound Android shows no banner.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** In order, so that a cancel can't overtake the schedule that it undoes. */
const inOrder = pLimit(1);

async function openChannel(id: NoticeTarget["kind"]): Promise<void> {
  if (Platform.OS === "android") await Notifications.setNotificationChannelAsync(id, CHANNELS[id]);
}

function schedule({ id, title, body, target }: Notice, date: number): Promise<void> {
  return inOrder(async () => {
    const channelId = target.kind;
    await openChannel(channelId);
    const isDue = date - Date.now() < TOO_SOON_MS;
    await Notifications.cancelScheduledNotificationAsync(id);
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, data: target, sound: true },
      trigger: isDue ? { channelId } : { type: SchedulableTriggerInputTypes.DATE, date, channelId },
    });
  });
}

function toPermission({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): NoticePermission {
  if (granted) return "granted";
  return canAskAgain ? "unasked" : "denied";
}

export const notifier: Notifier = {
  permission: async () => toPermission(await Notifications.getPermissionsAsync()),

  async askPermission() {
    // Android 13 won't prompt for an app that has no channel.
    await openChannel("obstacle");
    return toPermission(await Notifications.requestPermissionsAsync());
  },

  schedule,
  show: (notice) => schedule(notice, 0),

  cancel: (id) =>
    inOrder(async () => {
      await Notifications.cancelScheduledNotificationAsync(id);
      await Notifications.dismissNotificationAsync(id);
    }),

  cancelAll: () =>
    inOrder(async () => {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    }),

  onTap(listener) {
    function take(response: Notifications.NotificationResponse | null): void {
      const target = response?.notification.request.content.data;
      if (!target?.kind) return;
      Notifications.clearLastNotificationResponse();
      listener(target as NoticeTarget);
    }
    const subscription = Notifications.addNotificationResponseReceivedListener(take);
    take(Notifications.getLastNotificationResponse());
    return () => subscription.remove();
  },

  allowExactAlarms:
    Platform.OS === "android" && Platform.Version >= ANDROID_12
      ? () => sendIntent("android.settings.REQUEST_SCHEDULE_EXACT_ALARM")
      : null,
};
