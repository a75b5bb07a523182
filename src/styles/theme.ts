const brand = {
  fill: '#6155AC',
  onFill: '#FFFFFF',
  gradientTop: '#8878F4',
  /** The dark button on the gradient, and the modules of a QR code. */
  ink: '#1A1A1A',
  /** The ground of a QR code, which scanners need light in both themes. */
  paper: '#FFFFFF',
  scrim: '#000000',
};

const darkColors = {
  ...brand,
  page: '#1A1A1A',
  card: '#262626',
  line: '#494949',
  text: '#FFFFFF',
  muted: '#A0A0A0',
  primary: '#8878F4',
  link: '#A79BF8',
  danger: '#F97068',
  success: '#6FD49B',
  warning: '#F2C261',
};

const lightColors: typeof darkColors = {
  ...brand,
  page: '#EDF2EF',
  card: '#FFFFFF',
  line: '#CDD3D0',
  text: '#1A1A1A',
  muted: '#5C5F5E',
  primary: '#6155AC',
  link: '#6155AC',
  danger: '#B3261E',
  success: '#17693F',
  warning: '#7A5200',
};

const scales = {
  fonts: { regular: 'OpenSans_400Regular', bold: 'OpenSans_700Bold', figures: 'Roboto_400Regular' },
  fontSizes: { small: 12, caption: 14, body: 16, large: 18, heading: 24, title: 32, display: 48 },
  space: { none: 0, xs: 4, sm: 8, md: 16, lg: 24, xl: 32 },
  radii: { xs: 4, sm: 8, md: 16, lg: 24, sheet: 30, round: 999 },
  /** Heights are minimums, so that large text grows them. */
  sizes: { target: 44, control: 60, tile: 65, row: 75, content: 560 },
};

export type Theme = typeof scales & { scheme: 'light' | 'dark'; colors: typeof darkColors };
export type ColorName = keyof Theme['colors'];
export type SpaceName = keyof Theme['space'];

export const THEMES: Record<Theme['scheme'], Theme> = {
  dark: { ...scales, scheme: 'dark', colors: darkColors },
  light: { ...scales, scheme: 'light', colors: lightColors },
};

/** A wash of a colour, faint enough to keep AA contrast for the text on it. */
export function tint(color: string): string {
  return `${color}1F`;
}
