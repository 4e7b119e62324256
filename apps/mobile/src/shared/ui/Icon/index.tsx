import { memo } from 'react';
import { usePalette, type Colour } from '../../theme';
import { Glyph, type IconName } from './Glyph';

export type { IconName };

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Colour;
}

export const Icon = memo(function Icon({ name, size = 22, tone = 'ink' }: IconProps) {
  return <Glyph name={name} size={size} color={usePalette()[tone]} />;
});
