/** Changes a generated file. It stops the build when Expo's template no longer has the place. */
export function editSource(source: string, place: RegExp, replacement: string): string {
  if (!place.test(source)) throw new Error(`Expo's template has changed: it lacks ${place}.`);
  return source.replace(place, replacement);
}

/** For an addition, which a second run of `expo prebuild` on the same project must not repeat. */
export const insertBefore = (source: string, place: RegExp, addition: string) =>
  source.includes(addition) ? source : editSource(source, place, `${addition}$&`);
