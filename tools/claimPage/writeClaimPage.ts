import { cpSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { readMakerSettings } from '../../plugins/makerSettings';

const FINGERPRINT = /^[\dA-F]{2}(:[\dA-F]{2}){31}$/;

/** Writes the static site for the link origin, from the same settings as the app's build. */
export function writeClaimPage(folder: string, environment: Record<string, string | undefined>) {
  const { appId, appleTeamId } = readMakerSettings(environment);
  const install = URL.parse(environment.TACIT_INSTALL_URL ?? '');
  if (install?.protocol !== 'https:') {
    throw new Error('TACIT_INSTALL_URL must be the https:// address where people get the app.');
  }
  const fingerprint = environment.TACIT_ANDROID_FINGERPRINT?.trim().toUpperCase();
  if (fingerprint && !FINGERPRINT.test(fingerprint)) {
    throw new Error('TACIT_ANDROID_FINGERPRINT must be a SHA-256 as keytool prints it: AB:CD:…');
  }

  cpSync(join(__dirname, 'site'), folder, { recursive: true });
  const page = join(folder, 'claim/index.html');
  const href = install.href.replaceAll('&', '&amp;').replaceAll('"', '&quot;');
  writeFileSync(
    page,
    readFileSync(page, 'utf8').replace('{{installUrl}}', () => href),
  );

  mkdirSync(join(folder, '.well-known'), { recursive: true });
  const declare = (name: string, content: object) =>
    writeFileSync(join(folder, '.well-known', name), `${JSON.stringify(content, null, 2)}\n`);
  if (fingerprint) {
    declare('assetlinks.json', [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: appId,
          sha256_cert_fingerprints: [fingerprint],
        },
      },
    ]);
  }
  if (appleTeamId) {
    declare('apple-app-site-association', {
      applinks: {
        details: [{ appIDs: [`${appleTeamId}.${appId}`], components: [{ '/': '/claim*' }] }],
      },
    });
  }
}
