import { View, type ViewProps } from 'react-native';

/** While `inert`, hides its children from touch, the keyboard and screen readers. */
export function Inert({ inert = true, style, ...rest }: ViewProps & { inert?: boolean }) {
  // Only the web knows this attribute, and phones ignore it.
  const webProps = { inert };
  return (
    <View
      aria-hidden={inert}
      // Otherwise the native view is rebuilt, with its children, each time this changes.
      collapsable={false}
      style={[style, inert && { pointerEvents: 'none' }]}
      {...webProps}
      {...rest}
    />
  );
}
