// From files to a reading. Each heavy library is loaded only when a document needs it.
import { readLines } from './built-in';
import { isProvedWhole } from './checks';
import { betterOf } from './compare';
import { runsOfGrid } from './extract/grid';
import type { Picture } from './extract/picture';
import { DocumentRefused, type Job, type Result, type UploadedFile } from './job';
import { linesOfPages, type Run } from './layout/lines';
import { redactedText } from './model/redact';

interface Page {
  runs: Run[];
  picture?: Picture;
}

const readPages = (pages: Page[], { today }: Job) =>
  readLines(linesOfPages(pages.map(({ runs }) => runs)), today);

async function toResult(pages: Page[], job: Job, reading = readPages(pages, job)): Promise<Result> {
  const pictures = job.forModel ? pages.flatMap(({ picture }) => picture ?? []) : [];
  const hasText = pages.some(({ runs }) => runs.some(({ text }) => /\p{L}{4}/u.test(text)));
  if (!reading && !hasText && pictures.length === 0) throw new DocumentRefused('unreadable');
  if (!job.forModel) return { reading, modelPages: [] };

  const text = redactedText(linesOfPages(pages.map(({ runs, picture }) => (picture ? [] : runs))));
  const jpegs = pictures.map(async (picture) =>
    (await import('./extract/picture')).toJpeg(picture)
  );
  return { reading, modelPages: [...(text ? [text] : []), ...(await Promise.all(jpegs))] };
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
    if (isLong || first?.warnings.every(({ code }) => code === 'side_unsure'))
      return toResult(pages, job, first);
    const second = readPages(await readPictures(pages, secondPass), job);
    return toResult(pages, job, betterOf(first, second, 'doubtful'));
  } finally {
    await forgetLastPicture();
  }
}

async function readPdf({ bytes }: UploadedFile, job: Job) {
  const { withPdf } = await import('./extract/pdf');
  return withPdf(bytes, job.password, async (textPages) => {
    const reading = readPages(textPages, job);
    if (isProvedWhole(reading)) return toResult(textPages, job, reading);

    const pages: Page[] = [];
    for (const { runs, pictureIfScanned } of textPages) {
      pages.push({ runs, picture: await pictureIfScanned() });
    }
    return pages.some(({ picture }) => picture)
      ? recognise(pages, job)
      : toResult(pages, job, reading);
  });
}

export async function readDocument(job: Job): Promise<Result> {
  const [file] = job.files;
  if (file?.kind === 'pdf') return readPdf(file, job);
  if (file?.kind === 'sheet' || file?.kind === 'html') {
    const { gridsOf } = await (file.kind === 'html'
      ? import('./extract/html')
      : import('./extract/workbook'));
    return toResult(
      gridsOf(file.bytes).map((grid) => ({ runs: runsOfGrid(grid) })),
      job
    );
  }
  const { decodePhoto } = await import('./extract/picture');
  const pages: Page[] = [];
  for (const photo of job.files) pages.push({ runs: [], picture: await decodePhoto(photo) });
  return recognise(pages, job);
}
