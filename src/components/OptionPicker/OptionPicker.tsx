import { useState } from 'react';
import { View } from 'react-native';
import { CardGroup } from '../Card/Card';
import { Icon, type IconName } from '../Icon/Icon';
import { Row } from '../Row/Row';
import { Sheet } from '../Sheet/Sheet';

export interface Option<Value> {
  value: Value;
  label: string;
  caption?: string;
}

interface OptionListProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

/** The choices themselves, for a screen that shows them all at once. */
export function OptionList<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: OptionListProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label}>
      <CardGroup>
        {options.map((option) => (
          <Row
            key={option.value}
            compact
            role="radio"
            aria-checked={option.value === value}
            title={option.label}
            caption={option.caption}
            trailing={option.value === value && <Icon name="check" />}
            onPress={() => onChange(option.value)}
          />
        ))}
      </CardGroup>
    </View>
  );
}

/** A row that shows the current choice, and opens the others in a sheet. */
export function OptionPicker<Value extends string | number>({
  icon,
  disabled,
  onChange,
  ...list
}: OptionListProps<Value> & { icon?: IconName; disabled?: boolean }) {
  const [open, setOpen] = useState(false);
  const chosen = list.options.find((option) => option.value === list.value);
  return (
    <>
      <Row
        compact
        chevron
        icon={icon}
        title={list.label}
        value={chosen?.label}
        valueColor="muted"
        valueCaption={chosen?.caption}
        disabled={disabled}
        onPress={() => setOpen(true)}
      />
      <Sheet open={open} title={list.label} onClose={() => setOpen(false)}>
        <OptionList
          {...list}
          onChange={(value) => {
            setOpen(false);
            onChange(value);
          }}
        />
      </Sheet>
    </>
  );
}
