import Ionicons from '@expo/vector-icons/Ionicons';

export type IconName = keyof typeof Ionicons.glyphMap;

export interface GlyphProps {
  name: IconName;
  size: number;
  color: string;
}

export const Glyph = (props: GlyphProps) => <Ionicons aria-hidden {...props} />;
