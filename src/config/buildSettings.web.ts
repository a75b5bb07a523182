import type { BuildSettings } from './BuildSettings.types';

/** The preview writes these into the page, since its ports differ from run to run. */
declare const previewSettings: BuildSettings;

export const buildSettings = previewSettings;
