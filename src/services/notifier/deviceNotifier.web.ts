import type { Notifier } from './Notifier';

/** The preview uses the browser's notifications, and has no service to show progress for. */
export const deviceNotifier: Notifier = {
  askPermission: async () => (await Notification.requestPermission()) === 'granted',
  isPermitted: async () => Notification.permission === 'granted',
  async notify({ id, title, body }) {
    if (Notification.permission === 'granted') new Notification(title, { body, tag: id });
  },
  showScan: async () => undefined,
  hideScan: async () => undefined,
};
