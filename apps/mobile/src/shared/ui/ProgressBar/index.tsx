import { View } from 'react-native';
import { usePalette, type Colour } from '../../theme';

interface ProgressBarProps {
  label: string;
  /** Shares of the whole bar, from 0 to 1. */
  parts: readonly { share: number; colour: Colour }[];
  track?: Colour;
}

export function ProgressBar({ label, parts, track = 'line' }: ProgressBarProps) {
  const palette = usePalette();
  const segments = parts.filter(({ share }) => share > 0);
  const filled = segments.reduce((sum, { share }) => sum + share, 0);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(Math.min(filled, 1) * 100)}
      className="h-2 flex-row gap-px overflow-hidden rounded-full"
      style={{ backgroundColor: palette[track] }}>
      {segments.map(({ share, colour }, index) => (
        <View
          key={index}
          style={{
            width: `${(100 * share) / Math.max(filled, 1)}%`,
            backgroundColor: palette[colour],
          }}
        />
      ))}
    </View>
  );
}
