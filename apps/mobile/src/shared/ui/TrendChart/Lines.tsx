import { memo } from 'react';
import { View } from 'react-native';
import { LineChart } from 'react-native-chart-kit/v2';
import { usePalette } from '../../theme';
import type { Series } from './scale';

/** The library keeps this much room for axes even when it draws none. */
const AXIS_ROOM = { top: 16, right: 18, bottom: 12, left: 10 };
const SEE_THROUGH = { background: 'transparent', plotBackground: 'transparent' };
const noLabel = () => '';

interface LinesProps {
  values: Series;
  reference: Series | undefined;
  domain: [number, number];
  color: string;
  width: number;
  height: number;
}

/** Fills its parent with the plot. Memoised, so that scrubbing never redraws it. */
export const Lines = memo(function Lines({
  values,
  reference,
  domain,
  color,
  width,
  height,
}: LinesProps) {
  const { outline } = usePalette();
  return (
    <View aria-hidden className="absolute" style={{ top: -AXIS_ROOM.top, left: -AXIS_ROOM.left }}>
      <LineChart
        data={values.map((value, x) => ({ x, value, reference: reference?.[x] ?? null }))}
        xKey="x"
        series={[
          { yKey: 'reference', color: outline, strokeWidth: 1.25, strokeDasharray: [2, 4] },
          { yKey: 'value', color, strokeWidth: 2.5, area: true },
        ]}
        areaFill={{ fromOpacity: 0.28, toOpacity: 0 }}
        width={width + AXIS_ROOM.left + AXIS_ROOM.right}
        height={height + AXIS_ROOM.top + AXIS_ROOM.bottom}
        yDomain={domain}
        theme={SEE_THROUGH}
        showDots={false}
        legend={false}
        labelStrategy="hide"
        yAxisLabelWidth={0}
        formatXLabel={noLabel}
        formatYLabel={noLabel}
        accessibilityLabel=""
      />
    </View>
  );
});
