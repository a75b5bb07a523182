import { hexToBytes } from '@noble/hashes/utils.js';
import type { NetworkCalls } from '../engine/networkCalls';
import type { NameResolver } from './NameResolver';

/** `phoneResolvers` is asked each time, since they change with the network. */
export function createNameResolver(
  engine: Pick<NetworkCalls, 'lookUpTxt'>,
  phoneResolvers: () => string[],
): NameResolver {
  return {
    async lookUp(name, torResolvers) {
      const { records, validated } = await engine.lookUpTxt({
        name,
        resolvers: [...torResolvers],
        phoneResolvers: phoneResolvers(),
      });
      return {
        records: records.map((hex) => new TextDecoder().decode(hexToBytes(hex))),
        validated,
      };
    },
  };
}
