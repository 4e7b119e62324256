import sharp, { type Sharp } from 'sharp';
import { DocumentRefused, type UploadedFile } from '../job';
import { MAX_PIXELS, scaleForReading, type Size } from './sizes';

// Its cache would keep a document's pixels after the request.
sharp.cache(false);

/** One byte of grey for each pixel. */
export interface Picture extends Size {
  pixels: Uint8Array;
}

export const WHITE = 255;
/** On a cleaned picture, anything darker is print. */
export const INK = 170;

export const edit = ({ pixels, width, height }: Picture) =>
  sharp(pixels, { raw: { width, height, channels: 1 } });

export async function toPicture(image: Sharp): Promise<Picture> {
  const { data, info } = await image
    .toColourspace('b-w')
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { pixels: data, width: info.width, height: info.height };
}

/** Enlarging adds no detail, so a picture is enlarged only when it is small. */
const LEAST_LONG_SIDE = 1800;

function forReading(image: Sharp, size: Size) {
  const enough = Math.max(1, LEAST_LONG_SIDE / Math.max(size.width, size.height));
  const width = Math.ceil(size.width * Math.min(scaleForReading(size), enough));
  return toPicture(image.flatten({ background: 'white' }).resize({ width }));
}

export const fromRgba = (data: Uint8Array | Uint8ClampedArray, { width, height }: Size) =>
  forReading(sharp(data, { raw: { width, height, channels: 4 } }), { width, height });

function assertFewPixels({ width, height }: Size) {
  if (width * height > MAX_PIXELS) throw new DocumentRefused('too_large');
}

async function decodeHeic(buffer: Uint8Array) {
  const { default: decode } = await import('heic-decode');
  const images = await decode.all({ buffer });
  try {
    const [image] = images;
    if (!image) throw new DocumentRefused('unreadable');
    assertFewPixels(image);
    return await fromRgba((await image.decode()).data, image);
  } finally {
    images.dispose();
  }
}

export async function decodePhoto({ kind, bytes }: UploadedFile) {
  if (kind === 'heic') return decodeHeic(bytes);
  const image = sharp(bytes, { autoOrient: true, limitInputPixels: false, failOn: 'error' });
  const { autoOrient: size } = await image.metadata();
  assertFewPixels(size);
  return forReading(image, size);
}

export const toJpeg = (picture: Picture) => edit(picture).jpeg().toBuffer();
