import { createMailbox } from '../../utils/createMailbox';

/** Links that other apps open wait here while the app is locked. */
export const incomingLinks = createMailbox<string>();
