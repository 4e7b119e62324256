// Makes a photo look like a scan: even white paper, level lines, and no table lines.
import { maxBy, range } from 'es-toolkit';
import { edit, INK, toPicture, WHITE, type Picture } from './picture';
import { eraseTableLines } from './table-lines';

const BAND_REACH = 11;

/** Fills in dark bands no taller than a table's header, and leaves the edges of shadows alone. */
function withoutBands(picture: Picture): Picture {
  const spread = (pixels: Uint8Array, pick: (one: number, other: number) => number) =>
    pixels.map((own, index) => {
      let picked = own;
      for (let rows = -BAND_REACH; rows <= BAND_REACH; rows += 1) {
        picked = pick(picked, pixels[index + rows * picture.width] ?? own);
      }
      return picked;
    });
  return { ...picture, pixels: spread(spread(picture.pixels, Math.max), Math.min) };
}

const brightnessOf = ({ pixels }: Picture) =>
  pixels.reduce((sum, grey) => sum + grey, 0) / pixels.length;

/** Divides by the paper's own brightness, taken from a copy too small to show any print. */
async function withoutShadow(picture: Picture): Promise<Picture> {
  const { width, height, pixels } = picture;
  const small = await toPicture(edit(picture).resize(260, 260, { fit: 'inside' }));
  const blank = await toPicture(edit(small).median(Math.min(9, small.width, small.height)));
  const isDarkScreen = brightnessOf(small) > brightnessOf(blank) && brightnessOf(small) < WHITE / 3;
  if (isDarkScreen) return withoutShadow(await toPicture(edit(picture).negate()));

  const { pixels: paper } = await toPicture(
    edit(withoutBands(blank)).resize(width, height, { fit: 'fill', kernel: 'linear' })
  );
  for (let index = 0; index < paper.length; index += 1) {
    const seen = pixels[index] as number;
    const ground = paper[index] as number;
    paper[index] = Math.min(WHITE, WHITE - (WHITE * (ground - seen)) / Math.max(ground, 60));
  }
  return { width, height, pixels: paper };
}

const MAX_TILT_DEGREES = 15;
const MAX_SAMPLES = 30_000;

/** The angle at which the ink gathers most sharply into rows. */
function tiltOf({ pixels, width, height }: Picture) {
  const inked: number[] = [];
  for (let index = 0; index < pixels.length; index += 3) {
    if ((pixels[index] as number) < INK) inked.push(index);
  }
  const stride = Math.ceil(inked.length / MAX_SAMPLES);
  const sharpness = (degrees: number) => {
    const slope = Math.tan((degrees * Math.PI) / 180);
    const rows = new Uint32Array(height + 2 * width);
    let sum = 0;
    for (let sample = 0; sample < inked.length; sample += stride) {
      const index = inked[sample] as number;
      const row = (Math.floor(index / width) - (index % width) * slope + width) >> 2;
      sum += rows[row] = (rows[row] as number) + 1;
    }
    return sum - Math.abs(degrees);
  };
  const sharpest = (centre: number, reach: number, step: number) =>
    maxBy(
      range(-reach / step, reach / step + 1).map((count) => centre + count * step),
      sharpness
    ) ?? 0;
  return sharpest(sharpest(0, MAX_TILT_DEGREES, 0.5), 0.5, 0.0625);
}

export async function clean(photo: Picture): Promise<Picture> {
  const even = await withoutShadow(photo);
  const tilt = tiltOf(even);
  const level =
    Math.abs(tilt) < 0.1
      ? even
      : await toPicture(edit(even).rotate(-tilt, { background: 'white' }));
  return eraseTableLines(level);
}
