import { MINUTE_MS } from '@kesedar/core/calendar';
import {
  DOCUMENT_REFUSALS,
  documentReplySchema,
  READING_VERSION,
  type Answers,
  type DocumentRefusal,
} from '@kesedar/core/document';
import { mediaTypeOf } from '@kesedar/core/import';
import { isAxiosError } from 'axios';
import { api, errorCodeOf } from '~/shared/api';
import { describeFailure, i18n } from '~/shared/i18n';
import type { PickedFile } from './pickers';

export interface Upload {
  files: readonly PickedFile[];
  password?: string;
  answers: Answers;
}

interface Watch {
  signal?: AbortSignal;
  onProgress?: (share: number) => void;
}

/** Sends the document, its password and how to read it, and nothing else of the user's. */
export async function readDocument(
  { files, password, answers }: Upload,
  { signal, onProgress }: Watch = {}
) {
  const form = new FormData();
  form.append('version', String(READING_VERSION));
  form.append('answers', JSON.stringify(answers));
  if (password) form.append('password', password);
  for (const picked of files) {
    // React Native's FormData takes a file's address in place of a Blob.
    const address = { uri: picked.uri, name: 'document', type: mediaTypeOf(picked) };
    form.append('file', picked.file ?? (address as unknown as Blob));
  }
  const { data } = await api.postForm<unknown>('/documents', form, {
    signal,
    timeout: 4 * MINUTE_MS,
    onUploadProgress: ({ progress = 0 }) => onProgress?.(progress),
  });
  return documentReplySchema.parse(data);
}

const isRefusal = (code = ''): code is DocumentRefusal => code in DOCUMENT_REFUSALS;

/** A proxy in front of the server refuses a large upload with the status alone. */
export function refusalOf(error: unknown) {
  const code = errorCodeOf(error);
  if (isRefusal(code)) return code;
  const status = isAxiosError(error) && error.response?.status;
  return status === DOCUMENT_REFUSALS.too_large ? 'too_large' : undefined;
}

export const describeReadingFailure = (error: unknown, refusal = refusalOf(error)) =>
  refusal ? i18n.t(`imports:refusals.${refusal}`) : describeFailure(error);
