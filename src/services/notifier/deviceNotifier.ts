import notifee, {
  AndroidForegroundServiceType,
  AndroidImportance,
  AndroidVisibility,
  AuthorizationStatus,
  type NotificationSettings,
} from '@notifee/react-native';
import { Platform } from 'react-native';

import { phoneSupport } from '../../../modules/wallet-engine/src/phoneSupport';
import { i18n } from '../../i18n/i18n';
import type { Notifier } from './Notifier';

const SCAN_ID = 'scan';
const LOOK = { smallIcon: 'notification_icon', pressAction: { id: 'default' } };
/** Android allows the service no longer. */
const SERVICE_LIMIT_MS = 6 * 60 * 60_000;

/** A notification that the system turns down must not stop the work that it tells of. */
const ignoreRefusal = () => undefined;

let isServiceWanted = false;
let endService: (() => void) | undefined;

// The service does no work of its own: it keeps the process, and so the engine's scan, alive.
notifee.registerForegroundService(async () => {
  // Android starts it some time after it was asked for, and the scan may be over by then.
  if (!isServiceWanted) return;
  // A service alone lets the processor sleep once the screen is off.
  phoneSupport.keepRunning(SCAN_ID, SERVICE_LIMIT_MS).catch(ignoreRefusal);
  await new Promise<void>((resolve) => (endService = resolve));
  await phoneSupport.letSleep(SCAN_ID).catch(ignoreRefusal);
});
// A tap opens the app by itself, but the library warns unless there is a handler.
notifee.onBackgroundEvent(async () => undefined);

const allows = ({ authorizationStatus }: NotificationSettings) =>
  authorizationStatus >= AuthorizationStatus.AUTHORIZED;

export const deviceNotifier: Notifier = {
  askPermission: () => notifee.requestPermission().then(allows, () => false),
  isPermitted: () => notifee.getNotificationSettings().then(allows, () => false),
  notify: (notification) => showAlert(notification).catch(ignoreRefusal),
  showScan: (scan) => showScan(scan).catch(ignoreRefusal),
  hideScan: () => hideScan().catch(ignoreRefusal),
};

async function showAlert({ id, title, body, topic = 'alerts' }: Parameters<Notifier['notify']>[0]) {
  const channelId = await notifee.createChannel({
    id: topic,
    name: i18n.t(`notifications.${topic}`),
    vibration: false,
  });
  await notifee.displayNotification({
    id,
    title: asText(title),
    body: asText(body),
    android: { ...LOOK, channelId },
  });
}

/** On Android the library reads every text as HTML. */
function asText(text: string): string {
  if (Platform.OS !== 'android') return text;
  return text.replace(/[&<>]/g, (mark) => `&#${mark.charCodeAt(0)};`);
}

async function showScan({ percent, asService }: Parameters<Notifier['showScan']>[0]) {
  // iOS has no notification that shows progress without announcing each step.
  if (Platform.OS !== 'android') return;
  isServiceWanted ||= asService;
  const channelId = await notifee.createChannel({
    id: SCAN_ID,
    name: i18n.t('notifications.sync'),
    importance: AndroidImportance.LOW,
    vibration: false,
    badge: false,
  });
  await notifee.displayNotification({
    id: SCAN_ID,
    title: i18n.t('notifications.syncing', { percent }),
    android: {
      ...LOOK,
      channelId,
      progress: { max: 100, current: percent },
      onlyAlertOnce: true,
      ongoing: asService,
      visibility: AndroidVisibility.SECRET,
      asForegroundService: asService,
      foregroundServiceTypes: [AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_DATA_SYNC],
    },
  });
}

async function hideScan(): Promise<void> {
  const wasWanted = isServiceWanted;
  isServiceWanted = false;
  endService?.();
  if (wasWanted) await notifee.stopForegroundService();
  await notifee.cancelNotification(SCAN_ID);
}
