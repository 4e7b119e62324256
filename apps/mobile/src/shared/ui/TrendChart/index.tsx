import { clamp } from 'es-toolkit';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Svg, { Circle, G, Line } from 'react-native-svg';
import { usePalette } from '../../theme';
import { Text } from '../Text';
import { Lines } from './Lines';
import { fitScale, type Series } from './scale';
import { Tooltip } from './Tooltip';
import { useScrub } from './useScrub';

const COLOURS = { green: 'action', amber: 'amber', blue: 'azure', grey: 'muted' } as const;
export type ChartTone = keyof typeof COLOURS;

/** Room round the plot for a dot on its edge. */
const HALO = 8;
const LEGEND_HEIGHT = 20;

interface TrendChartProps {
  /** What the line shows, in a sentence, for screen readers. */
  label: string;
  /** Evenly spaced, oldest first. `null` leaves a gap. */
  values: Series;
  tooltip: (index: number) => string;
  tone?: ChartTone;
  /** A dashed level or second series. When it is far off the scale, only its label shows. */
  reference?: { value: number | Series; label: string };
  markers?: readonly { index: number; tone: ChartTone }[];
  height?: number;
}

export function TrendChart({
  label,
  values,
  tooltip,
  tone = 'green',
  reference,
  markers = [],
  height = 116,
}: TrendChartProps) {
  const palette = usePalette();
  const [width, setWidth] = useState(0);
  const scrub = useScrub();
  const plotHeight = height - HALO;
  const level = reference?.value ?? null;
  const { levels, domain, referenceFits } = useMemo(() => {
    const series = typeof level === 'number' ? values.map(() => level) : (level ?? []);
    return { levels: series, ...fitScale(values, series, LEGEND_HEIGHT / plotHeight) };
  }, [values, level, plotHeight]);

  const last = values.length - 1;
  const xOf = (index: number) => (width * index) / Math.max(1, last);
  const yOf = (value: number) => (plotHeight * (domain[1] - value)) / (domain[1] - domain[0]);
  const picked =
    scrub.x === undefined ? undefined : clamp(Math.round((scrub.x / width) * last), 0, last);

  function dot(index: number, dotTone: ChartTone, radius: number) {
    const value = values[index] ?? null;
    if (value === null) return null;
    const paint = { fill: palette[COLOURS[dotTone]], stroke: palette.canvas, strokeWidth: 2 };
    return <Circle key={dotTone + index} cx={xOf(index)} cy={yOf(value)} r={radius} {...paint} />;
  }

  function legend() {
    const end = levels.at(-1) ?? null;
    if (end === null) return null;
    const direction = end <= (values.at(-1) ?? end) ? '↓' : '↑';
    return (
      <Text figure confined size="caption" tone="muted" className="absolute bottom-0 right-0">
        {referenceFits ? '···' : direction} {reference?.label}
      </Text>
    );
  }

  return (
    <GestureDetector gesture={scrub.gesture} touchAction="pan-y">
      <View
        accessible
        role="img"
        aria-label={label}
        style={{ height, paddingTop: HALO }}
        onLayout={({ nativeEvent }) => setWidth((known) => nativeEvent.layout.width || known)}>
        {width > 0 && (
          <View className="flex-1" style={{ pointerEvents: 'none' }}>
            <Lines
              values={values}
              reference={referenceFits ? levels : undefined}
              domain={domain}
              color={palette[COLOURS[tone]]}
              width={width}
              height={plotHeight}
            />
            {legend()}
            <View className="absolute" style={{ top: -HALO, left: -HALO }}>
              <Svg width={width + 2 * HALO} height={height}>
                <G transform={`translate(${HALO} ${HALO})`}>
                  {markers.map((marker) => dot(marker.index, marker.tone, 5))}
                  {picked !== undefined && (
                    <>
                      <Line
                        x1={xOf(picked)}
                        x2={xOf(picked)}
                        y1={-HALO}
                        y2={plotHeight}
                        stroke={palette.outline}
                        strokeDasharray="3 3"
                      />
                      {dot(picked, tone, 6)}
                    </>
                  )}
                </G>
              </Svg>
            </View>
            {picked !== undefined && (
              <Tooltip text={tooltip(picked)} x={xOf(picked)} width={width} />
            )}
          </View>
        )}
      </View>
    </GestureDetector>
  );
}
