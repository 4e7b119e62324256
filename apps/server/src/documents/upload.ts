import { answersSchema, MAX_DOCUMENT_BYTES, MAX_DOCUMENT_PAGES } from '@kesedar/core/document';
import { attempt } from 'es-toolkit';
import type { FastifyRequest } from 'fastify';
import { fileTypeFromBuffer } from 'file-type';
import { z } from 'zod';
import { HttpError } from '../http/errors';
import { DocumentRefused, type Upload, type UploadedFile } from './job';

/** One more than is accepted, so that going over is seen here and is never a silent cut. */
export const MULTIPART_LIMITS = {
  fileSize: MAX_DOCUMENT_BYTES + 1,
  files: MAX_DOCUMENT_PAGES + 1,
  fields: 5,
  fieldSize: 32 * 1024,
};

/** Room for the boundaries and headers of the parts. */
const MAX_BODY_BYTES = MAX_DOCUMENT_BYTES + 64 * 1024;

const KIND_BY_TYPE: Record<string, UploadedFile['kind']> = {
  pdf: 'pdf',
  cfb: 'sheet',
  jpg: 'photo',
  png: 'photo',
  webp: 'photo',
  heic: 'heic',
};

/** A delimiter on some line after the first. */
const HAS_CELLS = /[\r\n][^\r\n,;\t|]*[,;\t|]/;
/** Control codes that are no half of a Turkish letter or of punctuation in UTF-16. */

const NOT_TEXT = /[\x04-\x08\x0e\x0f]/;

const fieldsSchema = z.object({
  password: z.string().optional(),
  version: z.coerce.number().int().positive().optional(),
  answers: z
    .string()
    .transform((text) => attempt<unknown, Error>(() => JSON.parse(text))[1])
    .pipe(answersSchema)
    .optional(),
});

async function kindOf(bytes: Buffer): Promise<UploadedFile['kind'] | undefined> {
  // Telling one kind of ZIP from another means unpacking, which is left to the reading process.
  if (bytes.subarray(0, 2).toString() === 'PK') return 'sheet';
  const type = await fileTypeFromBuffer(bytes).catch(() => undefined);
  const kind = KIND_BY_TYPE[type?.ext ?? ''];
  if (kind) return kind;
  const opening = bytes.toString('latin1', 0, 512 * 1024).replaceAll('\0', '');
  if (opening.slice(0, 1024).includes('%PDF-')) return 'pdf';
  if (/<table[\s>]/i.test(opening)) return opening.includes('<Workbook') ? 'sheet' : 'html';
  // UTF-16's byte-order mark is also how an MPEG frame begins.
  const mayBeText = !type || type.ext === 'mp1';
  return mayBeText && HAS_CELLS.test(opening) && !NOT_TEXT.test(opening) ? 'csv' : undefined;
}

async function collectParts(request: FastifyRequest, upload: Upload) {
  let size = 0;
  for await (const part of request.parts()) {
    if (part.type === 'field') {
      const { data } = fieldsSchema.safeParse({ [part.fieldname]: part.value });
      if (!data)
        throw new HttpError(
          400,
          'invalid_request',
          `The field "${part.fieldname}" is not as /docs describes it.`
        );
      Object.assign(upload, data);
      continue;
    }
    const bytes = await part.toBuffer();
    size += bytes.length;
    if (size > MAX_DOCUMENT_BYTES) throw new DocumentRefused('too_large');
    const kind = await kindOf(bytes);
    if (!kind) throw new DocumentRefused('wrong_type');
    if (upload.files.push({ kind, bytes }) > MAX_DOCUMENT_PAGES) {
      throw new DocumentRefused('too_many_pages');
    }
  }
}

const malformed = () =>
  new HttpError(400, 'invalid_request', 'Send the document as the multipart field "file".');

/** Fills `upload` as the parts arrive, so that its owner can wipe even a refused one. */
export async function receiveUpload(request: FastifyRequest, upload: Upload) {
  if (!request.isMultipart()) throw new DocumentRefused('wrong_type');
  if (Number(request.headers['content-length']) > MAX_BODY_BYTES) {
    throw new DocumentRefused('too_large');
  }
  await collectParts(request, upload).catch((error: Error & { code?: string }) => {
    if (error.code === 'FST_REQ_FILE_TOO_LARGE') throw new DocumentRefused('too_large');
    if (error.code === 'FST_FILES_LIMIT') throw new DocumentRefused('too_many_pages');
    throw error instanceof DocumentRefused || error instanceof HttpError ? error : malformed();
  });

  const { files } = upload;
  if (files.length === 0) throw malformed();
  if (files.length > 1 && files.some(({ kind }) => kind !== 'photo' && kind !== 'heic')) {
    throw new DocumentRefused('wrong_type');
  }
}
