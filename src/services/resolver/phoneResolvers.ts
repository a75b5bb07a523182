import { phoneSupport } from '../../../modules/wallet-engine/src/phoneSupport';

export const phoneResolvers = (): string[] => phoneSupport.dnsServers();
