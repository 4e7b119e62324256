// The Turkish recognition model knows no plus sign and reads one as a 4, a star or nothing. On a
// statement it marks a payment or refund, so plus signs are found by their shape instead.
import type { Run } from '../layout/lines';
import { minBy } from 'es-toolkit';
import { INK, WHITE, type Picture } from './picture';

interface Point {
  x: number;
  y: number;
}

const [LEAST_SIDE, MOST_SIDE] = [7, 70];

/** The centre of a blot that is square and has nearly all its ink on the two lines through it. */
function centreIfPlus(blot: Int32Array, width: number): Point | undefined {
  if (blot.length < 2 * LEAST_SIDE || blot.length > MOST_SIDE ** 2 / 2) return undefined;
  const xs = blot.map((index) => index % width);
  const ys = blot.map((index) => index / width);
  const [left, right, top, bottom] = [
    Math.min(...xs),
    Math.max(...xs),
    Math.min(...ys),
    Math.max(...ys),
  ];
  const side = Math.max(right - left, bottom - top) + 1;
  if (side < LEAST_SIDE || Math.min(right - left, bottom - top) + 1 < 0.75 * side) return undefined;

  const centre = { x: (left + right) / 2, y: (top + bottom) / 2 };
  const arm = side / 6 + 0.5;
  const strays = xs.filter(
    (x, at) => Math.abs(x - centre.x) > arm && Math.abs((ys[at] as number) - centre.y) > arm
  );
  return strays.length <= blot.length / 100 && blot.length < 0.55 * side ** 2 ? centre : undefined;
}

/** Gives the picture without its plus signs, and where they were. */
export function liftPlusSigns({ pixels, width, height }: Picture) {
  const unseen = new Uint8Array(pixels);
  const lifted = new Uint8Array(pixels);
  const blot = new Int32Array(pixels.length);
  const signs: Point[] = [];
  let size = 0;
  const take = (index: number) => {
    if (index < 0 || index >= unseen.length || (unseen[index] as number) >= INK) return;
    unseen[index] = WHITE;
    blot[size++] = index;
  };

  for (let start = 0; start < unseen.length; start += 1) {
    if ((unseen[start] as number) >= INK) continue;
    size = 0;
    take(start);
    for (let next = 0; next < size; next += 1) {
      const index = blot[next] as number;
      for (let row = index - width; row <= index + width; row += width) {
        for (let near = row - 1; near <= row + 1; near += 1) take(near);
      }
    }
    const centre = centreIfPlus(blot.subarray(0, size), width);
    if (!centre) continue;
    signs.push(centre);
    for (const index of blot.subarray(0, size)) {
      for (const row of [index - width, index, index + width])
        lifted.fill(WHITE, Math.max(0, row - 1), Math.max(0, row + 2));
    }
  }
  return { picture: { pixels: lifted, width, height }, signs };
}

/** Puts each plus sign back on the word it stood beside. */
export function restorePlusSigns(words: Run[], signs: Point[]) {
  for (const { x, y } of signs) {
    const distance = ({ left, right }: Run) => Math.max(left - x, x - right);
    const beside = words.filter(
      (word) => distance(word) < word.size && y < word.y && y > word.y - 0.45 * word.size
    );
    const word = minBy(beside, distance);
    if (word) word.text = x < (word.left + word.right) / 2 ? `+${word.text}` : `${word.text}+`;
  }
}
