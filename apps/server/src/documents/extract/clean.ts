// Makes a photo look like a scan: even white paper, level lines, and no table rules.
import { maxBy, range } from 'es-toolkit';
import { edit, INK, toPicture, WHITE, type Picture } from './picture';

/** Divides by the paper's own brightness, taken from a copy too small to show any print. */
async function withoutShadow(picture: Picture): Promise<Picture> {
  const { width, height, pixels } = picture;
  const small = await toPicture(edit(picture).resize(260, 260, { fit: 'inside' }));
  const blank = await toPicture(edit(small).median(Math.min(9, small.width, small.height)));
  const { pixels: paper } = await toPicture(
    edit(blank).resize(width, height, { fit: 'fill', kernel: 'linear' })
  );
  for (let index = 0; index < paper.length; index += 1) {
    const seen = pixels[index] as number;
    const ground = paper[index] as number;
    // Light print on a dark ground, as in a dark screenshot or a coloured band, becomes dark too.
    const isLightPrint = ground < 128 && seen > ground + 30;
    paper[index] = isLightPrint
      ? (WHITE * (WHITE - seen)) / (WHITE - ground)
      : Math.min(WHITE, WHITE - (WHITE * (ground - seen)) / Math.max(ground, 60));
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

/** Whitens every stroke longer than a letter can be, along `lines` lines of `length` pixels. */
function eraseRules(
  source: Uint8Array,
  target: Uint8Array,
  [lines, lineStep]: [number, number],
  [length, step]: [number, number]
) {
  const longest = Math.max(80, length / 25);
  for (let line = 0; line < lines; line += 1) {
    let run = 0;
    for (let position = 0; position <= length; position += 1) {
      const index = line * lineStep + position * step;
      if (position < length && (source[index] as number) < 215) {
        run += 1;
        continue;
      }
      for (let back = run > longest ? run : 0; back > 0; back -= 1) {
        const at = index - back * step;
        target[at] = target[at - lineStep] = target[at + lineStep] = WHITE;
      }
      run = 0;
    }
  }
}

export async function clean(photo: Picture): Promise<Picture> {
  const even = await withoutShadow(photo);
  const tilt = tiltOf(even);
  const level =
    Math.abs(tilt) < 0.1
      ? even
      : await toPicture(edit(even).rotate(-tilt, { background: 'white' }));
  const { width, height } = level;
  const pixels = new Uint8Array(level.pixels);
  eraseRules(level.pixels, pixels, [height, width], [width, 1]);
  eraseRules(level.pixels, pixels, [width, 1], [height, width]);
  return { width, height, pixels };
}
