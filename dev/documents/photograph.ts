import { createCanvas } from '@napi-rs/canvas';
import sharp from 'sharp';
import { seededRandom } from '../seeded-random';

/** Each page of a PDF as a clean PNG. */
export async function pagePictures(pdf: Uint8Array, width = 1800) {
  const { getDocument } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const document = await getDocument({ data: new Uint8Array(pdf), verbosity: 0 }).promise;
  const pictures: Buffer[] = [];
  for (let number = 1; number <= document.numPages; number += 1) {
    const page = await document.getPage(number);
    const viewport = page.getViewport({ scale: width / page.getViewport({ scale: 1 }).width });
    const canvas = createCanvas(width, Math.floor(viewport.height));
    await page.render({ canvas, viewport }).promise;
    pictures.push(await canvas.encode('png'));
  }
  await document.destroy();
  return pictures;
}

/** A JPEG of the page lying askew on a table, with a shadow across it, grain and a little blur. */
export async function photograph(picture: Buffer, tiltDegrees = 2) {
  const { data, info } = await sharp(picture)
    .flatten({ background: 'white' })
    .rotate(tiltDegrees, { background: 'tan' })
    .blur(0.7)
    .toColourspace('b-w')
    .raw()
    .toBuffer({ resolveWithObject: true });
  const random = seededRandom(7);
  const shaded = data.map((value, index) => {
    const depth = ((index % info.width) / info.width + index / data.length) / 2;
    return value * (0.93 - 0.45 * depth) + 14 * random();
  });
  return sharp(shaded, { raw: info }).jpeg({ quality: 75 }).toBuffer();
}
