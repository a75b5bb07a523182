/**
 * Gives out names that differ from those taken and from each other, by numbering them. `fold` says
 * which names count as the same, and `limit` is in characters.
 */
export function createNamer(taken: string[], limit: number, fold: (name: string) => string) {
  const folded = new Set(taken.map(fold));
  const lastNumbers = new Map<string, number>();
  return (name: string): string => {
    let [distinct, number] = [name, lastNumbers.get(name) ?? 1];
    while (folded.has(fold(distinct))) {
      const suffix = ` ${++number}`;
      const start = [...name].slice(0, limit - suffix.length);
      distinct = start.join('').trimEnd() + suffix;
    }
    folded.add(fold(distinct));
    lastNumbers.set(name, number);
    return distinct;
  };
}
