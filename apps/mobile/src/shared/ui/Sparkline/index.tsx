import Svg, { Polyline } from 'react-native-svg';
import { usePalette, type Colour } from '../../theme';

const STROKE = 1.5;

interface SparklineProps {
  values: readonly number[];
  tone: Colour;
  width: number;
  height: number;
}

export function Sparkline({ values, tone, width, height }: SparklineProps) {
  const [low, high] = [Math.min(...values), Math.max(...values)];
  const points = values.map((value, index) => {
    const across = index / (values.length - 1);
    const depth = high > low ? (high - value) / (high - low) : 0.5;
    return `${STROKE + across * (width - 2 * STROKE)},${STROKE + depth * (height - 2 * STROKE)}`;
  });
  return (
    <Svg width={width} height={height}>
      <Polyline
        points={points.join(' ')}
        fill="none"
        stroke={usePalette()[tone]}
        strokeWidth={STROKE}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
