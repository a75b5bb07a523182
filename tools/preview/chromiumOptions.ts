import { programPath } from '../support/programPath';

/** For Playwright: the Chromium on the PATH, which can resolve no name and phones no one. */
export function chromiumOptions() {
  return {
    executablePath: programPath('chromium'),
    args: [
      '--disable-background-networking',
      '--disable-component-update',
      '--no-proxy-server',
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
    ],
  };
}
