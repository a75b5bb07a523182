import type { NativeIntent } from 'expo-router';
import { ROUTES } from '../constants/routes';
import { incomingLinks } from '../services/incomingLinks/incomingLinks';

/** How the system starts the app when no link was opened. */
const PLAIN_START = /^([\w+.-]+:)?\/*(expo-development-client\b.*)?$/;

/**
 * The router never sees a link: it would put a claim secret or an address into route parameters,
 * and would let any app choose the screen.
 */
export const redirectSystemPath: NativeIntent['redirectSystemPath'] = ({ path, initial }) => {
  if (!PLAIN_START.test(path)) incomingLinks.put(path);
  return initial ? ROUTES.home : null;
};
