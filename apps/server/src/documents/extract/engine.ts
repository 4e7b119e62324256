// Tesseract, with the Turkish data that is installed with the server.
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { median, once, range } from 'es-toolkit';
import Tesseract from 'tesseract.js';
import type { Run } from '../layout/lines';
import { INK, WHITE, type Picture } from './picture';
import { fixMisreadings } from './misreadings';

const LANGUAGE_DIR = join(
  dirname(createRequire(import.meta.url).resolve('@tesseract.js-data/tur')),
  '4.0.0_best_int'
);

export async function startEngine() {
  const engine = await Tesseract.createWorker('tur', Tesseract.OEM.LSTM_ONLY, {
    langPath: LANGUAGE_DIR,
    cacheMethod: 'none',
    // Without a handler a failure ends the process, as well as rejecting its promise.
    errorHandler: () => {},
  });
  await engine.setParameters({
    user_defined_dpi: '300',
    tessedit_do_invert: '0',
  });
  return engine;
}

const sharedEngine = once(startEngine);

/** From the top of a tall letter to the bottom of a low one is about this much of a font's size. */
const ROW_HEIGHT_IN_SIZES = 0.93;

/** The engine imagines dashes in the gaps between columns, and a dash can be a minus. */
function isPrinted({ text, bbox: { x0, x1, y0, y1 } }: Tesseract.Word, { pixels, width }: Picture) {
  const inkInRow = (y: number) =>
    pixels.subarray(y * width + x0, y * width + x1).filter((grey) => grey < INK).length;
  if (!/^[-—–_|.“”"'‘]+$/.test(text)) return true;
  return x1 - x0 > 1.5 * (y1 - y0) && range(y0, y1).some((y) => inkInRow(y) > 3);
}

/** `scattered` finds each cell by itself, where the usual way follows lines across the page. */
export async function recognise(picture: Picture, scattered = false) {
  const { width, height, pixels } = picture;
  const greymap = Buffer.concat([Buffer.from(`P5 ${width} ${height} ${WHITE}\n`), pixels]);
  const engine = await sharedEngine();
  const { SPARSE_TEXT, SINGLE_BLOCK } = Tesseract.PSM;
  await engine.setParameters({ tessedit_pageseg_mode: scattered ? SPARSE_TEXT : SINGLE_BLOCK });
  const { data } = await engine.recognize(greymap, {}, { text: false, blocks: true });
  const lines = (data.blocks ?? []).flatMap(({ paragraphs }) =>
    paragraphs.flatMap((part) => part.lines)
  );
  const usual = median(lines.map(({ rowAttributes }) => rowAttributes.rowHeight));
  const runs = lines.flatMap(({ words, baseline, rowAttributes: { rowHeight } }) =>
    words
      .filter((word) => isPrinted(word, picture))
      .map(({ text, bbox, confidence }): Run => ({
        text: fixMisreadings(text),
        left: bbox.x0,
        right: bbox.x1,
        y: (baseline.y0 + baseline.y1) / 2,
        // The height of one line is a rough measure, so only a plainly different one is believed.
        size: (Math.abs(rowHeight / usual - 1) < 0.35 ? usual : rowHeight) / ROW_HEIGHT_IN_SIZES,
        confidence,
      }))
  );
  return { runs, confidence: data.confidence };
}

/** The engine holds its last picture and words until it is given another. */
export const forgetLastPicture = () =>
  recognise({ width: 8, height: 8, pixels: new Uint8Array(64).fill(WHITE) });
