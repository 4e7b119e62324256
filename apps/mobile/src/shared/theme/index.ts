export * from './banks';
export { FONTS } from './fonts';
export type { Colour } from './palette';
export * from './tones';
export * from './useAppliedTheme';
export * from './usePalette';
