import type { Format } from '../../i18n/createFormat';
import type { Language } from '../../i18n/languages';

/** What one widget shows, translated and formatted. The native side only lays it out. */
export interface WidgetFace {
  title: string;
  value: string;
  caption: string;
  rows: { label: string; value: string }[];
}

export type WidgetSnapshot = Record<'price' | 'balance', WidgetFace>;

export interface Widgets {
  /** Makes the language ready even where no screen has run, as in the background. */
  formatFor(preference: Language | 'system'): Format;
  /** The snapshot is stored unencrypted, since widgets are drawn without the app's keys. */
  show(snapshot: WidgetSnapshot): Promise<void>;
}
