declare module '*.svg' {
  import type { ComponentType } from 'react';
  import type { SvgProps } from 'react-native-svg';

  const Picture: ComponentType<SvgProps>;
  export default Picture;
}
