import 'styled-components/native';
import type { Theme } from './theme';

declare module 'styled-components/native' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- only an interface can be augmented
  export interface DefaultTheme extends Theme {}
}
