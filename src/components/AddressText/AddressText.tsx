import { Text } from '../Text/Text';

const GROUP = /.{1,5}/g;
const STRESSED_GROUPS = 2;

/** A whole address or id in groups of five, with the ends that people compare picked out. */
export function AddressText({ value, align }: { value: string; align?: 'center' }) {
  const groups = value.match(GROUP) ?? [];
  const stressed = (part: string[]) => (
    <Text variant="figures" color="link">
      {part.join(' ')}
    </Text>
  );
  return (
    <Text variant="figures" align={align} testID="address">
      {stressed(groups.slice(0, STRESSED_GROUPS))}
      {` ${groups.slice(STRESSED_GROUPS, -STRESSED_GROUPS).join(' ')} `}
      {stressed(groups.slice(STRESSED_GROUPS).slice(-STRESSED_GROUPS))}
    </Text>
  );
}
