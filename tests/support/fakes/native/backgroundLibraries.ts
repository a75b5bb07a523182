// Stands in for the three libraries that call the app back, and keeps what the app gives them.
export const callbacks = { task: undefined, service: undefined };

// expo-task-manager and expo-background-task
export const defineTask = (_name, run) => void (callbacks.task = run);
export const BackgroundTaskResult = { Success: 1, Failed: 2 };

// Notifee
export default {
  registerForegroundService: (run) => void (callbacks.service = run),
  onBackgroundEvent() {},
  stopForegroundService: async () => {},
  cancelNotification: async () => {},
};
