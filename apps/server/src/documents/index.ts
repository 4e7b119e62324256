import multipart from '@fastify/multipart';
import { errorReplySchema } from '@kesedar/core/api';
import { istanbulDay, MINUTE_MS } from '@kesedar/core/calendar';
import { DOCUMENT_REFUSALS, readingSchema, type DocumentRefusal } from '@kesedar/core/document';
import type { Api, ServerContext } from '../context';
import { HttpError } from '../http/errors';
import { DocumentRefused, wipe, type Upload } from './job';
import { createReaderPool } from './pool';
import { MULTIPART_LIMITS, receiveUpload } from './upload';

const MESSAGES: Record<DocumentRefusal, string> = {
  too_large: 'The document is over 10 MB, or too large once it is unpacked.',
  wrong_type:
    'Send one PDF, XLSX or XLS file, or JPEG, PNG, WebP or HEIC photos, as multipart form data.',
  too_many_pages: 'The document has more than 10 pages.',
  password_needed: 'The document is locked. Send its password with it.',
  password_wrong: 'That password does not open the document.',
  unreadable: 'The file is damaged, or no text could be made out in it.',
  not_recognised:
    'This is not a card statement, mid-period summary, list of fund transactions, or gold or silver receipt.',
  several_documents: 'The pages belong to more than one statement. Send each statement by itself.',
  busy: 'Too many documents are being read. Try again shortly.',
};

/** A document costs far more than any other request, so it counts as this many. */
const REQUESTS_PER_DOCUMENT = 10;

export async function registerDocuments(app: Api, { settings, now }: ServerContext) {
  const pool = createReaderPool();
  app.addHook('preClose', async () => pool.close());
  await app.register(multipart, { limits: MULTIPART_LIMITS });

  async function read(upload: Upload, cancelled: AbortSignal) {
    const forModel = settings.AI_BASE_URL !== undefined;
    const result = await pool.read({ ...upload, today: istanbulDay(now()), forModel }, cancelled);
    if (!forModel) return result.reading;
    const { readWithModel } = await import('./model');
    return readWithModel(result, settings, cancelled);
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
          'Multipart form data: `file` (one, or up to 10 photos of one document) and, for a locked PDF, `password`. Nothing is stored.',
        response: { 200: readingSchema, '4xx': errorReplySchema, 503: errorReplySchema },
      },
    },
    async (request, reply) => {
      const upload: Upload = { files: [] };
      const connection = new AbortController();
      reply.header('cache-control', 'no-store').raw.once('close', () => connection.abort());
      try {
        pool.assertRoom();
        await receiveUpload(request, upload);
        const reading = await read(upload, connection.signal);
        if (!reading) throw new DocumentRefused('not_recognised');
        return reading;
      } catch (error) {
        // A client that is still sending would otherwise never get to read the refusal.
        request.raw.unpipe().resume();
        if (!(error instanceof DocumentRefused)) throw error;
        throw new HttpError(
          DOCUMENT_REFUSALS[error.refusal],
          error.refusal,
          MESSAGES[error.refusal]
        );
      } finally {
        wipe(upload);
      }
    }
  );
}
