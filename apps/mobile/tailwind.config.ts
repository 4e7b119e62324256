import nativewind from 'nativewind/preset';
import type { Config } from 'tailwindcss';
import plugin from 'tailwindcss/plugin';
import { DARK, LIGHT, type Palette } from './src/shared/theme/palette';
import { TYPE } from './src/shared/theme/type';

const channels = (hex: string) => [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16));

const variables = (palette: Palette) =>
  Object.fromEntries(
    Object.entries(palette).map(([name, hex]) => [`--${name}`, channels(hex).join(' ')])
  );

export default {
  content: ['./src/**/*.{ts,tsx}'],
  presets: [nativewind],
  darkMode: 'class',
  theme: {
    colors: {
      transparent: 'transparent',
      // Tailwind's reset colours a browser's placeholders with this.
      gray: { 400: 'rgb(var(--muted))' },
      ...Object.fromEntries(
        Object.keys(LIGHT).map((name) => [name, `rgb(var(--${name}) / <alpha-value>)`])
      ),
    },
    fontSize: Object.fromEntries(
      Object.entries(TYPE).map(([name, [size, line]]) => [name, [`${size}px`, `${line}px`]])
    ),
    extend: {
      fontFamily: {
        400: 'Pretendard400',
        500: 'Pretendard500',
        600: 'Pretendard600',
      },
    },
  },
  plugins: [
    plugin(({ addBase }) => addBase({ ':root': variables(LIGHT), '.dark:root': variables(DARK) })),
  ],
} satisfies Config;
