import { useWindowDimensions } from 'react-native';
import { useTheme } from 'styled-components/native';
import { Text } from '../../components/Text/Text';

const LARGE_PART = /^(\d+(?:\D\d{1,4})?)(\d*)$/;
const UNIT = ' XMR';

/** In units of the large digits' size. */
const DIGIT_WIDTH = 0.58;
const SMALL = 0.5;

/**
 * Every digit, with those past the fourth decimal small. It shrinks to fit one line, because the
 * tail of a number on a line of its own reads as another amount.
 */
export function BalanceFigure({ amount }: { amount: string }) {
  const { fontSizes, sizes, space } = useTheme();
  const room = Math.min(useWindowDimensions().width, sizes.content) - 2 * space.md;
  const [, large = amount, small = ''] = LARGE_PART.exec(amount) ?? [];
  const length = large.length + (small.length + UNIT.length + 1) * SMALL;
  const fontSize = Math.min(fontSizes.display, Math.floor(room / (length * DIGIT_WIDTH)));
  const minor = {
    variant: 'display',
    allowFontScaling: false,
    style: { fontSize: fontSize * SMALL },
  } as const;

  return (
    <Text variant="display" align="center" allowFontScaling={false} style={{ fontSize }}>
      {large}
      <Text {...minor}>{small}</Text>
      <Text {...minor} color="muted">
        {UNIT}
      </Text>
    </Text>
  );
}
