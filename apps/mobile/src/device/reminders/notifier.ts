import notifee, {
  AlarmType,
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type NotificationSettings,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import { createSignal } from '../../store/signal';
import { palettes } from '../../theme/tokens';
import type { Notifier } from './types';

const CHANNEL = { id: 'reminders', name: 'Reading reminders', importance: AndroidImportance.DEFAULT };

const taps = createSignal<string>();
let lastTap: string | undefined;

function reportTap(id: string | undefined): void {
  if (id === undefined) return;
  lastTap = id;
  taps.emit(id);
}

function handleEvent({ type, detail }: Event): void {
  if (type === EventType.PRESS) reportTap(detail.notification?.id);
}

// Registered as the bundle loads: a tap that launches the app can arrive before any screen is ready.
notifee.onForegroundEvent(handleEvent);
notifee.onBackgroundEvent(async event => handleEvent(event));

const isGranted = (settings: NotificationSettings): boolean =>
  settings.authorizationStatus >= AuthorizationStatus.AUTHORIZED;

export const notifier: Notifier | undefined = {
  hasPermission: async () => isGranted(await notifee.getNotificationSettings()),
  requestPermission: async () => isGranted(await notifee.requestPermission()),

  async post({ id, at, title, body }) {
    await notifee.createChannel(CHANNEL);
    const android = {
      channelId: CHANNEL.id,
      smallIcon: 'ic_reminder',
      color: palettes.light.green,
      pressAction: { id: 'default' },
    };
    await notifee.createTriggerNotification(
      { id, title, body, android },
      // An exact alarm would need a special permission, and a few minutes do not matter here.
      { type: TriggerType.TIMESTAMP, timestamp: at, alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE } },
    );
  },

  cancelPending: () => notifee.cancelTriggerNotifications(),

  onTap(handler) {
    if (lastTap !== undefined) handler(lastTap);
    // iOS reports the launching tap as a foreground event.
    if (Platform.OS === 'android')
      void notifee.getInitialNotification().then(initial => reportTap(initial?.notification.id));
    return taps.subscribe(handler);
  },
};
