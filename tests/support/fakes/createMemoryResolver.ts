import type { NameResolver, TxtAnswer } from '../../../src/services/resolver/NameResolver';

/** A name without a fixture provably has no records. */
export function createMemoryResolver(
  fixtures: Record<string, TxtAnswer | Promise<TxtAnswer>> = {},
): NameResolver {
  return { lookUp: async (name) => fixtures[name] ?? { records: [], validated: true } };
}
