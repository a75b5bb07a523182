// Stands in for the three libraries that call the app back, and keeps what the app gives them.
export const callbacks = { task: undefined, service: undefined };

// expo-task-manager and expo-background-task
export const defineTask = (_name, run) => void (callbacks.task = run);
export const registerTaskAsync = async () => {};
export const unregisterTaskAsync = async () => {};
export const BackgroundTaskResult = { Success: 1, Failed: 2 };

// Notifee
export const [AndroidForegroundServiceType, AndroidImportance, AndroidVisibility] = [{}, {}, {}];
export default {
  registerForegroundService: (run) => void (callbacks.service = run),
  onBackgroundEvent() {},
  createChannel: async ({ id }) => id,
  displayNotification: async () => {},
  stopForegroundService: async () => {},
  cancelNotification: async () => {},
};
