/** On a phone the router listens, and hands each link to `+native-intent`. */
export function listenForLinks(): void {}
