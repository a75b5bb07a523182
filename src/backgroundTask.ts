import { appStore } from './appStore';
import { applyLanguage } from './i18n/i18n';
import { resolveLanguage } from './i18n/phoneLanguage';
import { defineBackgroundTask } from './services/background/deviceBackground';
import { runBackgroundSync } from './store/background/runBackgroundSync';
import { startApp } from './store/startApp';

defineBackgroundTask(async (toldToStop) => {
  // A cold start draws no screen, so nothing else sets the language of its notifications.
  await appStore.dispatch(startApp());
  applyLanguage(resolveLanguage(appStore.getState().preferences.language));
  return appStore.dispatch(runBackgroundSync(toldToStop));
});
