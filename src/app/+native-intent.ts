import { clearInitialURL, getLinkingURL } from 'expo-linking';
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
  // At a start on Android the router gives up on the link after 150 ms, so we read it ourselves.
  const link = initial ? getLinkingURL() : path;
  // Or a later activity in this process would open it again.
  clearInitialURL();
  if (link && !PLAIN_START.test(link)) incomingLinks.put(link);
  return initial ? ROUTES.home : null;
};
