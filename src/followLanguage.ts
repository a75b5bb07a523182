import type { AppStore } from './store/createStore';
import type { Preferences } from './store/preferences/preferencesSlice';
import { applyLanguage } from './i18n/i18n';
import { resolveLanguage } from './i18n/phoneLanguage';

/** Keeps `i18n` in the chosen language, in a background run with no screen too. */
export function followLanguage(store: AppStore): void {
  let applied: Preferences['language'] | undefined;
  function apply() {
    const { language } = store.getState().preferences;
    if (language !== applied) applyLanguage(resolveLanguage(language));
    applied = language;
  }
  apply();
  store.subscribe(apply);
}
