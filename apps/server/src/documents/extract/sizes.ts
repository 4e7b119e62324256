export interface Size {
  width: number;
  height: number;
}

/** Just over what a phone's main camera takes at its fullest. */
export const MAX_PIXELS = 52_000_000;

const SHORT_SIDE = 2000;
const MAX_READING_PIXELS = 9_000_000;

/** The scale at which the print on a page is about the size that recognition likes. */
export const scaleForReading = ({ width, height }: Size) =>
  Math.min(SHORT_SIDE / Math.min(width, height), Math.sqrt(MAX_READING_PIXELS / (width * height)));
