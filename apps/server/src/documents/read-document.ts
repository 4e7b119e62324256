// From files to a reading. Each heavy library is loaded only when a document needs it.
import type { DocumentReply } from '@kesedar/core/document';
import { once } from 'es-toolkit';
import { readLines } from './built-in';
import { faultScore, isProvedWhole } from './checks';
import { betterOf } from './compare';
import type { Picture } from './extract/picture';
import { DocumentRefused, type Job, type OfferToModel, type UploadedFile } from './job';
import { linesOfPages, type Run } from './layout/lines';
import { remembering } from './layout/remembered';
import { redactedText } from './model/redact';
import { readSheets } from './sheet';

const FORMATS = {
  pdf: once(() => import('./extract/pdf')),
  sheet: once(() => import('./extract/workbook')),
  html: once(() => import('./extract/html')),
  csv: once(() => import('./extract/csv')),
};

interface Page {
  runs: Run[];
  picture?: Picture;
}

const readPages = (pages: Page[], { today, answers }: Job) =>
  remembering(() => readLines(linesOfPages(pages.map(({ runs }) => runs)), today, answers));

function assertSomeText(pages: Page[]): undefined {
  if (!pages.some(({ runs }) => runs.some(({ text }) => /\p{L}{4}/u.test(text))))
    throw new DocumentRefused('unreadable');
}

async function forModel(pages: Page[]) {
  const text = redactedText(linesOfPages(pages.map(({ runs, picture }) => (picture ? [] : runs))));
  const jpegs = pages
    .flatMap(({ picture }) => picture ?? [])
    .map(async (picture) => (await import('./extract/picture')).toJpeg(picture));
  return [...(text ? [text] : []), ...(await Promise.all(jpegs))];
}

async function readPictures(pages: Page[], at: (page: Required<Page>) => Promise<Page>) {
  const seen: Page[] = [];
  for (const { runs, picture } of pages) {
    seen.push(picture ? await at({ runs, picture }) : { runs });
  }
  return seen;
}

/** A second pass doubles the time, which a long document cannot spare. */
const MAX_PICTURES_READ_TWICE = 4;

/** Recognises the pages that are pictures, and again at another size if the result has faults. */
async function recognise(given: Page[], job: Job) {
  const { firstPass, secondPass, forgetLastPicture } = await import('./extract/ocr');
  try {
    const pages = await readPictures(given, firstPass);
    const first = readPages(pages, job);
    const isLong = pages.filter(({ picture }) => picture).length > MAX_PICTURES_READ_TWICE;
    const second =
      isLong || faultScore(first) === 0
        ? undefined
        : readPages(await readPictures(pages, secondPass), job);
    return betterOf(first, second, 'doubtful') ?? assertSomeText(pages);
  } finally {
    await forgetLastPicture();
  }
}

async function readPdf({ bytes }: UploadedFile, job: Job, offer?: OfferToModel) {
  const { withPdf } = await FORMATS.pdf();
  return withPdf(bytes, job.password, async (textPages) => {
    const reading = readPages(textPages, job);
    const isWhole = isProvedWhole(reading);
    const pages: Page[] = [];
    for (const { runs, pictureIfScanned } of textPages) {
      pages.push({ runs, picture: isWhole ? undefined : await pictureIfScanned() });
    }
    offer?.(await forModel(pages));
    return pages.some(({ picture }) => picture)
      ? recognise(pages, job)
      : (reading ?? assertSomeText(pages));
  });
}

export async function readDocument(
  job: Job,
  offer?: OfferToModel
): Promise<DocumentReply | undefined> {
  const [file] = job.files;
  if (file?.kind === 'pdf') return readPdf(file, job, offer);
  if (file && file.kind !== 'photo' && file.kind !== 'heic') {
    const { gridsOf } = await FORMATS[file.kind]();
    return remembering(() => readSheets(gridsOf(file.bytes), job, offer));
  }
  const { decodePhoto } = await import('./extract/picture');
  const pages: Page[] = [];
  for (const photo of job.files) pages.push({ runs: [], picture: await decodePhoto(photo) });
  offer?.(await forModel(pages));
  return recognise(pages, job);
}
