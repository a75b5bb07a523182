/** The two ends of an address or id. Short text, such as a name, stays whole. */
export function shorten(text: string): string {
  return text.length > 40 ? `${text.slice(0, 6)}…${text.slice(-6)}` : text;
}
