import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from 'styled-components/native';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of all that can be tapped: large enough for a thumb, and it shows the press. */
export function Touchable({ style, disabled, ...rest }: TouchableProps) {
  const { target } = useTheme().sizes;
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({ pressed }) => [
        { minHeight: target, minWidth: target, justifyContent: 'center' },
        style,
        pressed && { opacity: 0.6 },
        disabled && { opacity: 0.45 },
      ]}
      {...rest}
    />
  );
}
