import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import type { ReminderTarget } from '../../model/reminders';
import { anchorParts, type Timing } from '../../model/repeats';
import type { AlarmClock } from './contract';

const { AndroidImportance, SchedulableTriggerInputTypes: Trigger } = Notifications;

const CHANNEL_ID = 'reminders';

/** A date that passes on its way to the system is dropped by Android and refused by iOS. */
const SHORTEST_NOTICE_MS = 2000;

// Without a handler, nothing shows while the app is in front.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Creates Android's channel. One that exists keeps the importance that the user gave it. */
async function openChannel(): Promise<Notifications.NotificationChannel | null> {
  if (Platform.OS !== 'android') return null;
  return Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Reminders',
    importance: AndroidImportance.HIGH,
  });
}

function triggerOf({ fireAt, anchor, repeat }: Timing): Notifications.SchedulableNotificationTriggerInput {
  const { year, month, day, hour, minute } = anchorParts(anchor);
  switch (repeat) {
    case 'none':
      return { type: Trigger.DATE, date: Math.max(fireAt, Date.now() + SHORTEST_NOTICE_MS) };
    case 'daily':
      return { type: Trigger.DAILY, hour, minute };
    case 'weekly':
      return { type: Trigger.WEEKLY, weekday: new Date(year, month - 1, day).getDay() + 1, hour, minute };
    case 'monthly':
      return { type: Trigger.MONTHLY, day, hour, minute };
  }
}

export const alarmClock: AlarmClock = {
  async isAllowed() {
    const [channel, { granted }] = await Promise.all([openChannel(), Notifications.getPermissionsAsync()]);
    return granted && channel?.importance !== AndroidImportance.NONE;
  },

  async askPermission() {
    // Android shows no question to an app without a channel.
    await openChannel();
    await Notifications.requestPermissionsAsync();
  },

  async pendingIds() {
    return (await Notifications.getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier);
  },

  async set({ id, title, body, target, ...timing }) {
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true, data: { target } },
      trigger: { ...triggerOf(timing), channelId: CHANNEL_ID },
    });
  },

  cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),

  listen({ onTap }) {
    let lastTap: string | undefined;
    const hear = (response: Notifications.NotificationResponse | null): void => {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      const { date, request } = response.notification;
      const target = request.content.data?.target as ReminderTarget | undefined;
      // The tap that starts the app can arrive both ways.
      const tap = `${request.identifier} ${date}`;
      if (target && tap !== lastTap) onTap(target);
      lastTap = tap;
    };
    const subscription = Notifications.addNotificationResponseReceivedListener(hear);
    hear(Notifications.getLastNotificationResponse());
    return () => subscription.remove();
  },

  openExactAlarmSettings:
    Platform.OS === 'android' && Platform.Version >= 31
      ? () => Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM')
      : undefined,
};
