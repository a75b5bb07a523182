import styled from 'styled-components/native';
import { Text } from '../Text/Text';
import { Touchable } from '../Touchable/Touchable';

interface ChipsProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  /** Set when the choice swaps the content below, so that it is announced as tabs. */
  tabs?: boolean;
}

/** One choice among a few, as a segmented control that wraps when it must. */
export function Chips<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  tabs,
}: ChipsProps<Value>) {
  return (
    <Track role={tabs ? 'tablist' : 'radiogroup'} aria-label={label}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Chip
            key={option.value}
            $chosen={chosen}
            role={tabs ? 'tab' : 'radio'}
            {...(tabs ? { 'aria-selected': chosen } : { 'aria-checked': chosen })}
            onPress={() => onChange(option.value)}
          >
            <Text variant="captionBold" color={chosen ? 'onFill' : 'muted'} align="center">
              {option.label}
            </Text>
          </Chip>
        );
      })}
    </Track>
  );
}

const Track = styled.View`
  flex-flow: row wrap;
  padding: ${({ theme }) => theme.space.xs}px;
  border-radius: ${({ theme }) => theme.radii.md}px;
  background-color: ${({ theme }) => theme.colors.card};
`;

const Chip = styled(Touchable)<{ $chosen: boolean }>`
  flex-grow: 1;
  max-width: 100%;
  padding: ${({ theme }) => theme.space.xs}px ${({ theme }) => theme.space.sm}px;
  border-radius: 12px;
  background-color: ${({ theme, $chosen }) => ($chosen ? theme.colors.fill : 'transparent')};
`;
