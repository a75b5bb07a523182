/** The preview's engine is started with a resolver of its own, on loopback. */
export const phoneResolvers = (): string[] => [];
