import { readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';

/** The texts that the phone shows while the app is not running. */
export interface NativeTexts {
  permissions: Record<'camera' | 'faceId' | 'localNetwork', string>;
  widgets: Record<`${'price' | 'balance'}${'Name' | 'Description'}` | 'openApp', string>;
}

export type Translations = Record<string, NativeTexts> & { en: NativeTexts };

/** Every src/locales/<tag>.json, by its tag. */
export function readTranslations(): Translations {
  const folder = join(__dirname, '../src/locales');
  const read = (file: string) => JSON.parse(readFileSync(join(folder, file), 'utf8'));
  const files = readdirSync(folder).filter((file) => file.endsWith('.json'));
  const translations = Object.fromEntries(
    files.map((file) => [basename(file, '.json'), read(file)]),
  );
  return translations as Translations;
}

export const permissionTexts = ({ permissions }: NativeTexts) => ({
  NSCameraUsageDescription: permissions.camera,
  NSFaceIDUsageDescription: permissions.faceId,
  NSLocalNetworkUsageDescription: permissions.localNetwork,
});

/** By the names that the Kotlin and Swift widgets use. */
export const widgetTexts = ({ widgets }: NativeTexts) => ({
  widget_price_name: widgets.priceName,
  widget_price_description: widgets.priceDescription,
  widget_balance_name: widgets.balanceName,
  widget_balance_description: widgets.balanceDescription,
  widget_open_app: widgets.openApp,
});
