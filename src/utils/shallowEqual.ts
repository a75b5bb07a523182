/** Whether both have the same keys, each with the very same value. */
export function shallowEqual<Value extends object>(first: Value, second: Value): boolean {
  const keys = Object.keys(first) as (keyof Value)[];
  return (
    keys.length === Object.keys(second).length && keys.every((key) => first[key] === second[key])
  );
}
