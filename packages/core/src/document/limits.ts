/** For all the files of one upload together. */
export const MAX_DOCUMENT_BYTES = 10 * 1024 * 1024;

/** Pages of a PDF, or photos of one document. */
export const MAX_DOCUMENT_PAGES = 10;

/** In one sheet. */
export const MAX_SHEET_ROWS = 10_000;

/** Media types by file extension, for pickers. The server goes by a file's content. */
export const DOCUMENT_MEDIA_TYPES: Readonly<Record<string, string>> = {
  pdf: 'application/pdf',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  xls: 'application/vnd.ms-excel',
  csv: 'text/csv',
  tsv: 'text/tab-separated-values',
  txt: 'text/plain',
  jpg: 'image/jpeg',
  jpeg: 'image/jpeg',
  png: 'image/png',
  webp: 'image/webp',
  heic: 'image/heic',
  heif: 'image/heif',
};

/** The HTTP status of each code with which a document is refused. */
export const DOCUMENT_REFUSALS = {
  too_large: 413,
  wrong_type: 415,
  too_many_pages: 422,
  password_needed: 422,
  password_wrong: 422,
  unreadable: 422,
  not_recognised: 422,
  several_documents: 422,
  own_report: 422,
  busy: 503,
} as const;
export type DocumentRefusal = keyof typeof DOCUMENT_REFUSALS;
