export * from './banks';
export { loadFonts } from './loadFonts';
export type { Colour } from './palette';
export * from './textScale';
export * from './tones';
export type { TypeSize } from './type';
export * from './useAppliedTheme';
export * from './usePalette';
