import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { maxBy, median } from 'es-toolkit';
import Tesseract from 'tesseract.js';
import type { Run } from '../layout/lines';
import { clean } from './clean';
import { edit, toPicture, type Picture } from './picture';

const LANGUAGE_DIR = join(
  dirname(createRequire(import.meta.url).resolve('@tesseract.js-data/tur')),
  '4.0.0_best_int'
);

async function startEngine() {
  const engine = await Tesseract.createWorker('tur', Tesseract.OEM.LSTM_ONLY, {
    langPath: LANGUAGE_DIR,
    cacheMethod: 'none',
    // Without a handler a failure ends the process, as well as rejecting its promise.
    errorHandler: () => {},
  });
  await engine.setParameters({
    tessedit_pageseg_mode: Tesseract.PSM.SINGLE_BLOCK,
    user_defined_dpi: '300',
    tessedit_do_invert: '0',
  });
  return engine;
}

/** Slips that have only one right reading. */
const corrected = (word: string) =>
  word
    .replace(/^(.*[.,]\d\d|)[1I7]L$/, '$1TL')
    .replace(/(?<=^|\d[.,/]?)[Oo](?=[.,/]?\d)|(?<=\d[.,]\d)[Oo]$/g, '0')
    .replace(/^([0-3]\d)[.,]?([01]\d)[.,]?(20[23]\d)[.,]?$/, '$1.$2.$3')
    .replace(/^[|[\]]+$/, '');

/** From the top of a tall letter to the bottom of a low one is about this much of a font's size. */
const ROW_HEIGHT_IN_SIZES = 0.93;

function toRuns({ blocks }: Tesseract.Page): Run[] {
  const lines = (blocks ?? []).flatMap(({ paragraphs }) =>
    paragraphs.flatMap((part) => part.lines)
  );
  const usual = median(lines.map(({ rowAttributes }) => rowAttributes.rowHeight));
  return lines.flatMap(({ words, baseline, rowAttributes: { rowHeight } }) =>
    words.map(({ text, bbox, confidence }) => ({
      text: corrected(text),
      left: bbox.x0,
      right: bbox.x1,
      y: (baseline.y0 + baseline.y1) / 2,
      // The height of one line is a rough measure, so only a plainly different one is believed.
      size: (Math.abs(rowHeight / usual - 1) < 0.35 ? usual : rowHeight) / ROW_HEIGHT_IN_SIZES,
      confidence,
    }))
  );
}

async function recognise(engine: Tesseract.Worker, picture: Picture) {
  const greymap = Buffer.concat([
    Buffer.from(`P5 ${picture.width} ${picture.height} 255\n`),
    picture.pixels,
  ]);
  const { data } = await engine.recognize(greymap, {}, { text: false, blocks: true });
  return { picture, runs: toRuns(data), confidence: data.confidence };
}

/** Print that is sideways or upside down scores well under this. */
const UPRIGHT_CONFIDENCE = 55;

async function firstLook(engine: Tesseract.Worker, photo: Picture) {
  const asGiven = await recognise(engine, await clean(photo));
  if (asGiven.confidence >= UPRIGHT_CONFIDENCE) return asGiven;

  const trials = [];
  for (const degrees of [90, 270, 180]) {
    const turned = await clean(await toPicture(edit(photo).rotate(degrees)));
    const band = await toPicture(
      edit(turned).resize(turned.width, Math.ceil(turned.height / 6), { position: 'entropy' })
    );
    trials.push({ turned, confidence: (await recognise(engine, band)).confidence });
  }
  const best = maxBy(trials, ({ confidence }) => confidence);
  return best && best.confidence >= UPRIGHT_CONFIDENCE ? recognise(engine, best.turned) : asGiven;
}

/** Font sizes in pixels. Recognition is good at both and errs differently at each. */
const [SMALL_PRINT, LARGE_PRINT] = [32, 48];

async function secondLook(engine: Tesseract.Worker, picture: Picture, runs: Run[]) {
  if (runs.length === 0) return { picture, runs };
  const size = median(runs.map((run) => run.size));
  const scale = Math.min(2, (size < 42 ? LARGE_PRINT : SMALL_PRINT) / size);
  return recognise(
    engine,
    await toPicture(
      edit(picture)
        .resize(Math.ceil(picture.width * scale))
        .sharpen({ sigma: 1.5 })
    )
  );
}

interface Seen {
  picture: Picture;
  runs: Run[];
}
type Look = (page: Seen) => Promise<Seen>;

let started: Promise<Tesseract.Worker> | undefined;

const BLANK: Picture = { width: 8, height: 8, pixels: new Uint8Array(64).fill(255) };

export async function withRecogniser<Value>(
  read: (looks: Record<'firstLook' | 'secondLook', Look>) => Promise<Value>
) {
  const engine = await (started ??= startEngine());
  try {
    return await read({
      firstLook: ({ picture }) => firstLook(engine, picture),
      secondLook: ({ picture, runs }) => secondLook(engine, picture, runs),
    });
  } finally {
    // The engine holds its last picture and words until it is given another.
    await recognise(engine, BLANK);
  }
}
