import { getLocales } from 'expo-localization';
import { createFormat } from '../../i18n/createFormat';
import { applyLanguage } from '../../i18n/i18n';
import { resolveLanguage } from '../../i18n/phoneLanguage';
import { storeSnapshot } from './storeSnapshot';
import type { Widgets } from './Widgets';

export const deviceWidgets: Widgets = {
  formatFor(preference) {
    const language = resolveLanguage(preference);
    applyLanguage(language);
    return createFormat(language, getLocales()[0].decimalSeparator === ',' ? ',' : '.');
  },
  show: (snapshot) => storeSnapshot(JSON.stringify(snapshot)),
};
