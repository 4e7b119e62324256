import multipart from '@fastify/multipart';
import { errorReplySchema, type Instrument } from '@kesedar/core/api';
import { istanbulDay, MINUTE_MS } from '@kesedar/core/calendar';
import {
  DOCUMENT_REFUSALS,
  documentReplySchema,
  READING_VERSION,
  type DocumentRefusal,
} from '@kesedar/core/document';
import type { Api, ServerContext } from '../context';
import { HttpError } from '../http/errors';
import { withInstruments } from './catalogue';
import { forFirstVersion } from './first-version';
import { DocumentRefused, wipe, type OfferToModel, type Upload } from './job';
import { createReaderPool } from './pool';
import { MULTIPART_LIMITS, receiveUpload } from './upload';

const MESSAGES: Record<DocumentRefusal, string> = {
  too_large: 'The document is over 10 MB, or too large once it is unpacked.',
  wrong_type:
    'Send one PDF, XLSX or XLS file, a CSV with rows under its headings, or JPEG, PNG, WebP or HEIC photos, as multipart form data.',
  too_many_pages: 'The document has more than 10 pages.',
  password_needed: 'The document is locked. Send its password with it.',
  password_wrong: 'That password does not open the document.',
  unreadable: 'The file is damaged, a quote in it is never closed, or no text could be made out.',
  not_recognised:
    'This is not a card statement, mid-period summary, list of trades or holdings, loan plan, or gold or silver receipt.',
  own_report: 'Of the sheets that Kesedar exports, only the transactions can be read.',
  several_documents: 'The pages belong to more than one statement. Send each statement by itself.',
  busy: 'Too many documents are being read. Try again shortly.',
};

const NEEDS_VERSION = `This kind of document is read only for a request with version=${READING_VERSION}.`;

const isFirstVersion = ({ version = 1 }: Upload) => version < READING_VERSION;

/** A document costs far more than any other request, so it counts as this many. */
const REQUESTS_PER_DOCUMENT = 10;

export async function registerDocuments(
  app: Api,
  { settings, now }: ServerContext,
  listings: () => readonly Instrument[]
) {
  const pool = createReaderPool();
  app.addHook('preClose', async () => pool.close());
  await app.register(multipart, { limits: MULTIPART_LIMITS });

  const model = settings.AI_BASE_URL === undefined ? undefined : await import('./model');

  async function read(upload: Upload, cancelled: AbortSignal) {
    const job = { ...upload, today: istanbulDay(now()), forModel: model !== undefined };
    const builtIn = (signal: AbortSignal, offer?: OfferToModel) =>
      pool.read(job, signal, offer).catch((error: unknown) => {
        if (error instanceof DocumentRefused && error.crash)
          app.log.warn(
            { kind: error.crash, file: upload.files[0]?.kind },
            'The document reader failed'
          );
        throw error;
      });
    const reply = await (model?.readBeside(builtIn, { settings, log: app.log, cancelled }) ??
      builtIn(cancelled));
    if (!reply) throw new DocumentRefused('not_recognised');
    return reply.docType === 'unplacedSheet' ? reply : withInstruments(reply, listings);
  }

  app.post(
    '/documents',
    {
      config: {
        rateLimit: {
          max: Math.ceil(settings.REQUESTS_PER_MINUTE / REQUESTS_PER_DOCUMENT),
          timeWindow: MINUTE_MS,
        },
      },
      schema: {
        summary: 'Read a bank document',
        description:
          'Multipart form data: `file` (one, or up to 10 photos of one document) and, for a locked PDF, `password`. Send `version=2` to get loan plans, lists of holdings, coins, dividends and questions, and `answers` (JSON: `dateOrder`, `decimalMark`, `sheets`) to settle those. Nothing is stored.',
        response: { 200: documentReplySchema, '4xx': errorReplySchema, 503: errorReplySchema },
      },
    },
    async (request, reply) => {
      const upload: Upload = { files: [] };
      const connection = new AbortController();
      reply.header('cache-control', 'no-store').raw.once('close', () => connection.abort());
      try {
        pool.assertRoom();
        await receiveUpload(request, upload);
        const document = await read(upload, connection.signal);
        const suited = isFirstVersion(upload) ? forFirstVersion(document) : document;
        if (!suited) throw new HttpError(422, 'not_recognised', NEEDS_VERSION);
        return suited;
      } catch (error) {
        // A client that is still sending would otherwise never get to read the refusal.
        request.raw.unpipe().resume();
        if (!(error instanceof DocumentRefused)) throw error;
        const isNew =
          ['several_documents', 'own_report'].includes(error.refusal) && isFirstVersion(upload);
        const code = isNew ? 'not_recognised' : error.refusal;
        throw new HttpError(DOCUMENT_REFUSALS[code], code, MESSAGES[error.refusal]);
      } finally {
        wipe(upload);
      }
    }
  );
}
