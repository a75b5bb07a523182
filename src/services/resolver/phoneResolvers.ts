import { Platform } from 'react-native';

import { phoneSupport } from '../../../modules/wallet-engine/src/phoneSupport';

/** The two of Monero's own resolvers that speak TLS, by the names on their certificates. */
const MONERO_RESOLVERS_OVER_TLS = ['tls://unicast.censurfridns.dk', 'tls://ns1.fdn.fr'];

/**
 * iOS tells apps nothing of its encrypted DNS, so asking the network's servers there could give away a
 * name that the user has arranged to hide.
 */
export const phoneResolvers = (): string[] =>
  Platform.OS === 'ios' ? MONERO_RESOLVERS_OVER_TLS : phoneSupport.dnsServers();
