// Reads a page that is a picture.
import { clamp, maxBy, median } from 'es-toolkit';
import { isUnclear } from '../doubt';
import type { Run } from '../layout/lines';
import { clean } from './clean';
import { recognise } from './engine';
import { cardEndings, FOUR_DIGITS_WIDE, restoreStars } from './misreadings';
import { edit, toPicture, type Picture } from './picture';
import { liftPlusSigns, restorePlusSigns } from './plus-signs';

export { forgetLastPicture } from './engine';

interface Seen {
  picture: Picture;
  runs: Run[];
}

/** Recognition is good with print of 32 and of 48 pixels, and errs differently at each. */
const otherScale = (size: number) => Math.min(2, (size < 42 ? 48 : 32) / size);

const MAX_WORDS_CHECKED = 40;

const essenceOf = (text: string) => text.replace(/[^\p{L}\d]/gu, '');

/** Reads a word again: cut out, alone and at another size. */
async function readAlone({ left, right, y, size }: Run, picture: Picture) {
  const within = (from: number, to: number, length: number) => {
    const start = clamp(Math.round(from), 0, length - 1);
    return [start, clamp(Math.round(to), start + 1, length) - start] as const;
  };
  const [x, width] = within(left - size / 5, right + size / 5, picture.width);
  const [top, height] = within(y - 0.95 * size, y + 0.3 * size, picture.height);
  const word = edit(picture)
    .extract({ left: x, top, width, height })
    .resize(Math.ceil(width * otherScale(size)));
  const { runs, confidence } = await recognise(await toPicture(word));
  return { text: essenceOf(runs.map(({ text }) => text).join('')), confidence };
}

/** No sum checks a date or an instalment's "2/6", so these have to be clearer than other words. */
const UNCHECKED = /\d\/\d|\d\.\d\d\.\d|^\d\d?$/;
const SURE_OF_UNCHECKED = 90;

/** A faint number or code is trusted when it reads the same alone, and doubted when it reads as another. */
async function confirmFaintWords(words: Run[], picture: Picture) {
  const faint = words.filter((word) =>
    UNCHECKED.test(word.text)
      ? (word.confidence ?? 0) < SURE_OF_UNCHECKED
      : isUnclear(word) && /\d[.,]\d|^\d{1,4}$|^[A-Z][A-Z\d]{2}$/.test(word.text)
  );
  for (const [index, word] of faint.entries()) {
    const alone = index < MAX_WORDS_CHECKED && (await readAlone(word, picture));
    if (alone && alone.text === essenceOf(word.text)) word.confidence = 100;
    else if (!alone || /^\d+$/.test(alone.text)) word.confidence = 0;
  }
}

/** In a till's or a typewriter's print, the space between words is as wide as one between columns. */
function closeWideSpaces(words: Run[]) {
  const spaces = words.flatMap((word, index) => {
    const next = words[index + 1];
    const isPair = next?.y === word.y && /^\p{L}+ \p{L}+$/u.test(`${word.text} ${next.text}`);
    return isPair ? (next.left - word.right) / word.size : [];
  });
  const usual = median(spaces.filter((space) => space < 1));
  if (usual > 0.5) for (const word of words) word.right += (usual - 0.25) * word.size;
}

/** The stars of a card number read badly and spoil the digits beside them, so those are read alone. */
async function rereadCardEndings(words: Run[], picture: Picture) {
  const { endings, masks } = cardEndings(words);
  for (const mask of masks) mask.confidence = 100;
  for (const word of endings.slice(0, MAX_WORDS_CHECKED)) {
    const alone = await readAlone(
      { ...word, left: Math.max(word.left, word.right - FOUR_DIGITS_WIDE * word.size) },
      picture
    );
    const lastFour = /\d{4}$/.exec(alone.text)?.[0];
    if (!lastFour) continue;
    word.confidence = word.text.endsWith(lastFour) ? 100 : 0;
    if (!isUnclear(alone)) word.text = word.text.slice(0, -4) + lastFour;
  }
}

async function readPicture(picture: Picture, scattered = false) {
  const lifted = liftPlusSigns(picture);
  const { runs, confidence } = await recognise(lifted.picture, scattered);
  restoreStars(runs);
  await confirmFaintWords(runs, lifted.picture);
  await rereadCardEndings(runs, lifted.picture);
  restorePlusSigns(runs, lifted.signs);
  closeWideSpaces(runs);
  return { picture, runs, confidence };
}

/** Print that is sideways or upside down scores well under this. */
const UPRIGHT_CONFIDENCE = 55;

export async function firstPass({ picture }: Seen): Promise<Seen> {
  const asGiven = await readPicture(await clean(picture));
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
  return best && best.confidence >= UPRIGHT_CONFIDENCE ? readPicture(best.turned) : asGiven;
}

/** Takes what the first pass gave. */
export async function secondPass({ picture, runs }: Seen): Promise<Seen> {
  if (runs.length === 0) return { picture, runs };
  const usual = median(runs.map(({ size }) => size));
  // A wrapped cell centred beside a single line is taken for one tall line of nonsense.
  const isStaggered = runs.some((run) => run.size > usual && isUnclear(run));
  const resized = edit(picture).resize(Math.ceil(picture.width * otherScale(usual)));
  return readPicture(await toPicture(resized.sharpen({ sigma: 1.5 })), isStaggered);
}
