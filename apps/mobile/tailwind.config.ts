import nativewind from 'nativewind/preset';
import type { Config } from 'tailwindcss';
import plugin from 'tailwindcss/plugin';
import { DARK, LIGHT, type Palette } from './src/shared/theme/palette';

const channels = (hex: string) => [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16));

const variables = (palette: Palette) =>
  Object.fromEntries(
    Object.entries(palette).map(([name, hex]) => [`--${name}`, channels(hex).join(' ')])
  );

// A phone scales text itself. In a browser --text-scale does, up to a text's own --text-cap.
const scaled = (pixels: number) =>
  (process.env.NATIVEWIND_OS ?? 'web') === 'web'
    ? `calc(${pixels}px * min(var(--text-scale, 1), var(--text-cap, 1.4)))`
    : `${pixels}px`;

const type = (size: number, lineHeight: number): [string, string] => [
  scaled(size),
  scaled(lineHeight),
];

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
    fontSize: {
      hero: type(34, 42),
      title: type(24, 30),
      heading: type(20, 26),
      section: type(18, 24),
      row: type(16, 22),
      body: type(14, 20),
      caption: type(12, 17),
    },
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
