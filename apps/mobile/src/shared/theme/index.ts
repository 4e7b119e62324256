export * from './banks';
export { FONTS } from './fonts';
export type { Colour } from './palette';
export * from './textScale';
export * from './tones';
export type { TypeSize } from './type';
export * from './useAppliedTheme';
export * from './usePalette';
