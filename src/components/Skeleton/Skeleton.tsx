import { useTranslation } from 'react-i18next';
import type { DimensionValue } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useTheme } from 'styled-components/native';
import { useSwing } from '../../hooks/useSwing';

/** Holds the place of what is loading. By default it has the size of a row. */
export function Skeleton({ width, height }: { width?: DimensionValue; height?: number }) {
  const { t } = useTranslation();
  const { colors, radii, sizes } = useTheme();
  const swing = useSwing(900);
  const pulse = useAnimatedStyle(() => ({ opacity: 1 - swing.get() / 2 }));
  return (
    <Animated.View
      accessible
      role="img"
      aria-label={t('common.loading')}
      style={[
        {
          width,
          height: height ?? sizes.row,
          borderRadius: radii.md,
          backgroundColor: colors.card,
        },
        pulse,
      ]}
    />
  );
}
