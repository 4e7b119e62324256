import Ionicons from '@expo/vector-icons/Ionicons';
import { memo } from 'react';
import { usePalette, type Colour } from '../../theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Colour;
}

export const Icon = memo(function Icon({ name, size = 22, tone = 'ink' }: IconProps) {
  return <Ionicons aria-hidden name={name} size={size} color={usePalette()[tone]} />;
});
