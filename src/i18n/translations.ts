import english from '../locales/en.json';
import type { Language } from './languages';

export { english };

/** Each is parsed only when its language is chosen. */
export const TRANSLATIONS: Partial<Record<Language, () => object>> = {};
