// Takes a table's drawing out of a level picture, since recognition stumbles over it.
import { median } from 'es-toolkit';
import { INK, WHITE, type Picture } from './picture';

const FAINT_INK = 215;
const LEAST_BAND_HEIGHT = 20;

/** Calls back with the first pixel and the length of each stroke longer than a letter can be. */
function forLongStrokes(
  { pixels, width, height }: Picture,
  direction: 'across' | 'down',
  darkerThan: number,
  found: (start: number, length: number) => void
) {
  const [lines, lineStep, length, step] =
    direction === 'across' ? [height, width, width, 1] : [width, 1, height, width];
  const longest = Math.max(80, length / 25);
  for (let line = 0; line < lines; line += 1) {
    let run = 0;
    for (let position = 0; position <= length; position += 1) {
      const index = line * lineStep + position * step;
      const isInk = position < length && (pixels[index] as number) < darkerThan;
      if (!isInk && run > longest) found(index - run * step, run);
      run = isInk ? run + 1 : 0;
    }
  }
}

/** A header is often light print on a dark band. It becomes dark print on white. */
function invertBands(picture: Picture) {
  const { pixels, width } = picture;
  forLongStrokes(picture, 'across', INK, (start, length) => {
    const rows: Uint8Array[] = [];
    for (let index = start; index < pixels.length; index += width) {
      const row = pixels.subarray(index, index + length);
      if (row.reduce((dark, grey) => dark + Number(grey < INK), 0) < 0.35 * length) break;
      rows.push(row);
    }
    if (rows.length < LEAST_BAND_HEIGHT) return;
    const ground = Math.min(INK, median([...(rows[3] as Uint8Array)]));
    for (const [index, row] of rows.entries()) {
      const isEdge = index < 3 || index >= rows.length - 3;
      row.set(
        row.map((grey) =>
          isEdge ? WHITE : Math.min(WHITE, (WHITE * (WHITE - grey)) / (WHITE - ground))
        )
      );
    }
  });
}

export function eraseTableLines(picture: Picture): Picture {
  invertBands(picture);
  const { width } = picture;
  const pixels = new Uint8Array(picture.pixels);
  const erase = (step: number, beside: number) => (start: number, length: number) => {
    for (let at = start; at < start + length * step; at += step) {
      pixels[at] = pixels[at - beside] = pixels[at + beside] = WHITE;
    }
  };
  forLongStrokes(picture, 'across', FAINT_INK, erase(1, width));
  forLongStrokes(picture, 'down', FAINT_INK, erase(width, 1));
  return { ...picture, pixels };
}
