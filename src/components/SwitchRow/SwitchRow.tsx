import { Switch } from 'react-native';
import { useTheme } from 'styled-components/native';
import { Inert } from '../Inert/Inert';
import { Row, type RowProps } from '../Row/Row';
import { memoWithHandlers } from '../../utils/memoWithHandlers';

interface SwitchRowProps extends Pick<RowProps, 'title' | 'caption' | 'icon' | 'disabled'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

export const SwitchRow = memoWithHandlers(function SwitchRow({
  value,
  onChange,
  ...rest
}: SwitchRowProps) {
  const { colors } = useTheme();
  const webProps = { activeThumbColor: colors.onFill };
  return (
    <Row
      compact
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <Inert>
          <Switch
            value={value}
            thumbColor={colors.onFill}
            trackColor={{ false: colors.muted, true: colors.primary }}
            {...webProps}
          />
        </Inert>
      }
      {...rest}
    />
  );
});
