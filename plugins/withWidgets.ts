import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import {
  AndroidConfig,
  withDangerousMod,
  withPlugins,
  withStringsXml,
  type ConfigPlugin,
} from 'expo/config-plugins';
import { readTranslations, widgetTexts, type Translations } from './translations';

const MODULE = 'modules/home-widgets';

function stringCatalog(translations: Translations) {
  const strings: Record<string, { localizations: Record<string, object> }> = {};
  for (const [tag, texts] of Object.entries(translations)) {
    for (const [name, value] of Object.entries(widgetTexts(texts))) {
      strings[name] ??= { localizations: {} };
      strings[name].localizations[tag] = { stringUnit: { state: 'translated', value } };
    }
  }
  return { sourceLanguage: 'en', version: '1.0', strings };
}

/** Adds the iOS extension and both platforms' texts. Android's widgets are a linked module. */
const withWidgets: ConfigPlugin = (config) => {
  const translations = readTranslations();
  config = withStringsXml(config, (mod) => {
    const items = Object.entries(widgetTexts(translations.en)).map(([name, value]) =>
      AndroidConfig.Resources.buildResourceItem({ name, value }),
    );
    mod.modResults = AndroidConfig.Strings.setStringItem(items, mod.modResults);
    return mod;
  });
  config = withDangerousMod(config, [
    'ios',
    (mod) => {
      const file = join(mod.modRequest.projectRoot, MODULE, 'extension/Localizable.xcstrings');
      writeFileSync(file, JSON.stringify(stringCatalog(translations), null, 2));
      return mod;
    },
  ]);
  return withPlugins(config, [['@bacons/apple-targets', { root: MODULE, match: 'extension' }]]);
};

export default withWidgets;
