import { clamp } from 'es-toolkit';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Line } from 'react-native-svg';
import { usePalette, useTextScale } from '../../theme';
import { ScrubArea } from '../gestures';
import { Label, LABEL_HEIGHT, ticksOf } from './Labels';
import { Lines } from './Lines';
import { extremesOf, fitScale, freestCorner, labelLevel, type Series } from './scale';
import { Tooltip } from './Tooltip';
import { useScrub } from './useScrub';

const COLOURS = {
  green: 'action',
  amber: 'amber',
  blue: 'azure',
  grey: 'muted',
  red: 'loss',
} as const;
export type ChartTone = keyof typeof COLOURS;

/** Room round the plot for a dot on its edge. */
const HALO = 8;

interface TrendChartProps {
  /** What the line shows, in a sentence, for screen readers. */
  label: string;
  /** Evenly spaced, oldest first. `null` leaves a gap. */
  values: Series;
  tooltip: (index: number) => string;
  /** Names a point under the plot. A few are named. */
  axis?: (index: number) => string;
  /** Words the highest and the lowest value, beside the line. */
  extreme?: (value: number) => string;
  tone?: ChartTone;
  /** A dashed level or second series. When it is far off the scale, only its label shows. */
  reference?: { value: number | Series; label?: string };
  markers?: readonly { index: number; tone: ChartTone }[];
  /** With its labels, at the usual text size. */
  height?: number;
}

export function TrendChart({
  label,
  values,
  tooltip,
  axis,
  extreme,
  tone = 'green',
  reference,
  markers = [],
  height: usualHeight = 116,
}: TrendChartProps) {
  const palette = usePalette();
  const [width, setWidth] = useState(0);
  const scrub = useScrub();
  const { scale, cramped } = useTextScale();
  const height = usualHeight * scale;
  const labelHeight = LABEL_HEIGHT * scale;
  // Under the lowest point there is room for its label.
  const floorHeight = labelHeight + 4;
  const axisHeight = axis ? labelHeight : 0;
  // Large text outgrows a corner of the plot.
  const legendBelow = cramped && reference?.label !== undefined;
  const room = {
    paddingTop: extreme ? labelHeight + 2 : HALO,
    paddingBottom: axisHeight + (legendBelow ? labelHeight : 0),
  };
  const plotHeight = height - room.paddingTop - room.paddingBottom;
  const level = reference?.value ?? null;
  const { levels, domain, referenceFits } = useMemo(() => {
    const series = typeof level === 'number' ? values.map(() => level) : (level ?? []);
    return { levels: series, ...fitScale(values, series, floorHeight / plotHeight) };
  }, [values, level, floorHeight, plotHeight]);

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
    if (end === null || reference?.label === undefined) return [];
    const direction = end <= (values.at(-1) ?? end) ? '↓' : '↑';
    const { side, above } = freestCorner(referenceFits ? [values, levels] : [values], domain);
    const text = `${referenceFits ? '···' : direction} ${reference.label}`;
    if (legendBelow) return [{ text, top: plotHeight + axisHeight + 2, x: 0 }];
    const top = above ? -room.paddingTop : plotHeight - labelHeight;
    return [{ text, top, x: side === 'left' ? 0 : width }];
  }

  const ticks = axis ? ticksOf(last, axis, width / scale) : [];
  const labelSpan = ((domain[1] - domain[0]) * floorHeight) / plotHeight;
  const extremes = extremesOf(values).flatMap((point) => {
    const { value, index, above } = point;
    const top =
      yOf(labelLevel(point, referenceFits ? levels : [], labelSpan)) +
      (above ? -room.paddingTop : 4);
    return extreme ? { text: extreme(value), x: xOf(index), top } : [];
  });
  const labels = [
    ...ticks.map(({ index, text }) => ({ text, x: xOf(index), top: plotHeight + 2 })),
    // The tooltip takes their place.
    ...(picked === undefined ? [...legend(), ...extremes] : []),
  ];

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={{ height, ...room }}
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
          {labels.map((one) => (
            <Label key={`${one.top} ${one.x} ${one.text}`} {...one} width={width} />
          ))}
          <View className="absolute" style={{ top: -HALO, left: -HALO }}>
            <Svg width={width + 2 * HALO} height={plotHeight + HALO}>
              <G transform={`translate(${HALO} ${HALO})`}>
                {values[last - 1] === null && dot(last, tone, 4)}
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
          {picked !== undefined && <Tooltip text={tooltip(picked)} x={xOf(picked)} width={width} />}
        </View>
      )}
      {width > 0 && <ScrubArea onPoint={scrub.onPoint} />}
    </View>
  );
}
