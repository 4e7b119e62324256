// Looks at a page that is a picture.
import { clamp, maxBy, median } from 'es-toolkit';
import { isUnclear } from '../doubt';
import type { Run } from '../layout/lines';
import { clean } from './clean';
import { recognise } from './engine';
import { edit, toPicture, type Picture } from './picture';
import { liftPlusSigns, restorePlusSigns } from './plus-signs';

export { forgetLastPicture } from './engine';

interface Seen {
  picture: Picture;
  runs: Run[];
}

/** Recognition is good with print of 32 and of 48 pixels, and errs differently at each. */
const otherScale = (size: number) => Math.min(2, (size < 42 ? 48 : 32) / size);

const MAX_WORDS_CHECKED = 12;

/** A faint word is trusted when it reads the same cut out, alone and at another size. */
async function readsAlikeAlone({ text, left, right, y, size }: Run, picture: Picture) {
  const within = (from: number, to: number, length: number) => {
    const start = clamp(Math.round(from), 0, length - 1);
    return [start, clamp(Math.round(to), start + 1, length) - start] as const;
  };
  const [x, width] = within(left - size / 5, right + size / 5, picture.width);
  const [top, height] = within(y - 0.95 * size, y + 0.3 * size, picture.height);
  const word = edit(picture)
    .extract({ left: x, top, width, height })
    .resize(Math.ceil(width * otherScale(size)));
  const { runs } = await recognise(await toPicture(word));
  const essence = (read: string) => read.replace(/[^\p{L}\d]/gu, '');
  return essence(runs.map((run) => run.text).join('')) === essence(text);
}

async function look(picture: Picture) {
  const lifted = liftPlusSigns(picture);
  const { runs, confidence } = await recognise(lifted.picture);
  const faint = runs.filter(
    (run) => isUnclear(run) && /\d[.,/]\d|^\d{1,4}$|^[A-Z][A-Z\d]{2}$/.test(run.text)
  );
  for (const word of faint.slice(0, MAX_WORDS_CHECKED)) {
    if (await readsAlikeAlone(word, lifted.picture)) word.confidence = 100;
  }
  restorePlusSigns(runs, lifted.signs);
  return { picture, runs, confidence };
}

/** Print that is sideways or upside down scores well under this. */
const UPRIGHT_CONFIDENCE = 55;

export async function firstLook({ picture }: Seen): Promise<Seen> {
  const asGiven = await look(await clean(picture));
  if (asGiven.confidence >= UPRIGHT_CONFIDENCE) return asGiven;

  const trials = [];
  for (const degrees of [90, 270, 180]) {
    const turned = await clean(await toPicture(edit(picture).rotate(degrees)));
    const band = edit(turned).resize(turned.width, Math.ceil(turned.height / 6), {
      position: 'entropy',
    });
    trials.push({ turned, ...(await recognise(await toPicture(band))) });
  }
  const best = maxBy(trials, ({ confidence }) => confidence);
  return best && best.confidence >= UPRIGHT_CONFIDENCE ? look(best.turned) : asGiven;
}

/** Takes what the first look gave. */
export async function secondLook({ picture, runs }: Seen): Promise<Seen> {
  if (runs.length === 0) return { picture, runs };
  const width = Math.ceil(picture.width * otherScale(median(runs.map(({ size }) => size))));
  return look(await toPicture(edit(picture).resize(width).sharpen({ sigma: 1.5 })));
}
