import Ionicons from '@expo/vector-icons/Ionicons';
import type { GlyphProps } from './Glyph';

const [fontFamily] = Object.keys(Ionicons.font);

export const Glyph = ({ name, size, color }: GlyphProps) => (
  <span
    aria-hidden
    className="words select-none"
    style={{ font: `${size}px ${fontFamily}`, color }}>
    {String.fromCodePoint(Number(Ionicons.glyphMap[name]))}
  </span>
);
