import { createRequire } from 'node:module';
import { dirname } from 'node:path';
import { MAX_DOCUMENT_PAGES } from '@kesedar/core/document';
import { groupBy, maxBy, range, sumBy } from 'es-toolkit';
import {
  getDocument,
  OPS,
  PasswordResponses,
  Util,
  type PDFPageProxy,
} from 'pdfjs-dist/legacy/build/pdf.mjs';
import { DocumentRefused } from '../job';
import type { Run } from '../layout/lines';
import { fromEbcdic, isEbcdic } from './ebcdic';
import type { Picture } from './picture';
import { MAX_PIXELS, scaleForReading } from './sizes';

const ASSETS = dirname(createRequire(import.meta.url).resolve('pdfjs-dist/package.json'));

interface PdfPage {
  runs: Run[];
  /** The page drawn, when what it shows is not in its text. */
  pictureIfScanned(): Promise<Picture | undefined>;
}

const textOf = (runs: readonly Run[]) => runs.map(({ text }) => text).join('');

/** Mostly characters that no Turkish or English text has. */
const isGarbled = (text: string) =>
  text.replace(/[\w\s.,:/*()+%çğıöşüÇĞİÖŞÜ-]/g, '').length > 0.4 * text.length;

async function runsOf(page: PDFPageProxy) {
  const { items } = await page.getTextContent({ disableNormalization: true });
  const texts = items.filter((item) => 'str' in item).filter(({ str }) => str.trim());
  // Text that runs another way than most is a note in the margin or a watermark.
  const byAngle = groupBy(
    texts,
    ({ transform: [a, b] }) => Math.round((Math.atan2(b, a) * 18) / Math.PI) * 10
  );
  const [angle, upright = []] =
    maxBy(Object.entries(byAngle), ([, group]) => sumBy(group, ({ str }) => str.length)) ?? [];
  const viewport = page.getViewport({
    scale: 1,
    rotation: Math.round(Number(angle ?? 0) / 90) * 90,
  });
  return upright.map(({ str, width, transform, fontName }) => {
    const [, , c, d, left, y] = Util.transform(viewport.transform, transform);
    return { text: str, left, right: left + width, y, size: Math.hypot(c, d), fontName };
  });
}

/** A coarse scan is enlarged into blocks, whose corners turn a 7 into a 1. In pixels. */
const SMOOTHING = 1.2;

async function draw(page: PDFPageProxy): Promise<Picture> {
  const [{ createCanvas }, { edit, fromRgba, toPicture }] = await Promise.all([
    import('@napi-rs/canvas'),
    import('./picture'),
  ]);
  const viewport = page.getViewport({ scale: scaleForReading(page.getViewport({ scale: 1 })) });
  const canvas = createCanvas(Math.ceil(viewport.width), Math.ceil(viewport.height));
  await page.render({ canvas, viewport }).promise;
  page.cleanup();
  // A copy, because the canvas can be collected while its pixels are still being read.
  const drawn = await fromRgba(Buffer.from(canvas.data()), canvas);
  return toPicture(edit(drawn).blur(SMOOTHING));
}

/** More shapes than any ruled table has: the letters themselves are drawn. */
const OUTLINED_TEXT_SHAPES = 500;

async function isScanned(page: PDFPageProxy, runs: Run[]) {
  const text = textOf(runs);
  if (isGarbled(text)) return true;
  // A scan may still carry a line or two of text, such as the scanner's stamp.
  if (text.length > 600 || (text.match(/\d[.,]\d\d(?![.\d])/g)?.length ?? 0) > 2) return false;
  const { fnArray } = await page.getOperatorList();
  return (
    fnArray.some(
      (operator) => operator === OPS.paintImageXObject || operator === OPS.paintImageMaskXObject
    ) || fnArray.filter((operator) => operator === OPS.constructPath).length > OUTLINED_TEXT_SHAPES
  );
}

function refuseLocked(error: Error & { code?: number }): never {
  if (error.name !== 'PasswordException') throw error;
  const isNeeded = error.code === PasswordResponses.NEED_PASSWORD;
  throw new DocumentRefused(isNeeded ? 'password_needed' : 'password_wrong');
}

export async function withPdf<Value>(
  bytes: Uint8Array,
  password: string | undefined,
  read: (pages: PdfPage[]) => Promise<Value>
) {
  const task = getDocument({
    data: new Uint8Array(bytes),
    password,
    verbosity: 0,
    isEvalSupported: false,
    maxImageSize: MAX_PIXELS,
    wasmUrl: `${ASSETS}/wasm/`,
    cMapUrl: `${ASSETS}/cmaps/`,
    standardFontDataUrl: `${ASSETS}/standard_fonts/`,
  });
  try {
    const pdf = await task.promise.catch(refuseLocked);
    if (pdf.numPages > MAX_DOCUMENT_PAGES) throw new DocumentRefused('too_many_pages');
    const pages = await Promise.all(
      range(pdf.numPages).map(async (index) => {
        const page = await pdf.getPage(index + 1);
        const runs = await runsOf(page);
        return {
          runs,
          pictureIfScanned: async () => ((await isScanned(page, runs)) ? draw(page) : undefined),
        };
      })
    );

    const allRuns = pages.flatMap(({ runs }) => runs);
    if (isEbcdic(textOf(allRuns))) {
      const fonts = Object.values(groupBy(allRuns, ({ fontName }) => fontName));
      for (const run of fonts.filter((runs) => isGarbled(textOf(runs))).flat())
        run.text = fromEbcdic(run.text);
    }
    return await read(pages);
  } finally {
    await task.destroy();
  }
}
