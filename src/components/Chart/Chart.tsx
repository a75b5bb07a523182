import { useId, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type GestureResponderEvent } from 'react-native';
import Svg, { Circle, Defs, Line, LinearGradient, Path, Stop } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import { useFormat } from '../../hooks/useFormat';
import { Card } from '../Card/Card';
import { Inline } from '../Layout/Layout';
import { Text } from '../Text/Text';
import { plot, type ChartPoint } from './plot';

const MARKER_RADIUS = 5;

interface ChartProps {
  /** Names the picture for screen readers. */
  label: string;
  /** At least one, in order of time. */
  points: readonly ChartPoint[];
  height: number;
  steps?: boolean;
}

/** A line over time, under its low and high. A touch reads the point beneath it. */
export function Chart({ label, points, height, steps = false }: ChartProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const { colors } = useTheme();
  const wash = useId();
  const [width, setWidth] = useState(0);
  const [touchX, setTouchX] = useState<number>();
  const { line, area, pointAt } = useMemo(
    () => plot(points, { width, height, steps, inset: MARKER_RADIUS }),
    [points, width, height, steps],
  );

  const touched = touchX === undefined ? undefined : pointAt(touchX);
  const low = points.reduce((best, point) => (point.value < best.value ? point : best));
  const high = points.reduce((best, point) => (point.value > best.value ? point : best));
  const [left, right] = touched
    ? [touched.label, format.dateTime(touched.time)]
    : [t('chart.low', { value: low.label }), t('chart.high', { value: high.label })];
  const read = (event: GestureResponderEvent) => setTouchX(event.nativeEvent.locationX);

  return (
    <Card>
      <Inline $justify="space-between" $wrap>
        <Text variant="small" color={touched ? 'text' : 'muted'}>
          {left}
        </Text>
        <Text variant="small" color="muted">
          {right}
        </Text>
      </Inline>
      <View
        accessible
        role="img"
        aria-label={label}
        style={{ height }}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderGrant={read}
        onResponderMove={read}
        onResponderTerminate={() => setTouchX(undefined)}
      >
        <Svg width={width} height={height} style={{ pointerEvents: 'none', overflow: 'visible' }}>
          <Defs>
            <LinearGradient id={wash} x1="0" y1="0" x2="0" y2="1">
              <Stop offset="0" stopColor={colors.primary} stopOpacity={0.35} />
              <Stop offset="1" stopColor={colors.primary} stopOpacity={0} />
            </LinearGradient>
          </Defs>
          <Path d={area} fill={`url(#${wash})`} />
          <Path
            d={line}
            fill="none"
            stroke={colors.primary}
            strokeWidth={2}
            strokeLinejoin="round"
          />
          {touched && (
            <>
              <Line x1={touched.x} x2={touched.x} y1={0} y2={height} stroke={colors.line} />
              <Circle cx={touched.x} cy={touched.y} r={MARKER_RADIUS} fill={colors.primary} />
            </>
          )}
        </Svg>
      </View>
      <Inline $justify="space-between">
        {[points[0], points.at(-1)].map((end, index) => (
          <Text key={index} variant="small" color="muted">
            {end && format.moment(end.time)}
          </Text>
        ))}
      </Inline>
    </Card>
  );
}
