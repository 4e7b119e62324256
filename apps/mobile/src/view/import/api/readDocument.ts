import { MINUTE_MS } from '@kesedar/core/calendar';
import { readingSchema } from '@kesedar/core/document';
import { mediaTypeOf } from '@kesedar/core/import';
import { api } from '~/shared/api';
import type { PickedFile } from './pickers';

interface Upload {
  files: readonly PickedFile[];
  password?: string;
  signal: AbortSignal;
  onProgress: (share: number) => void;
}

/** Sends the document and its password, and nothing else of the user's. */
export async function readDocument({ files, password, signal, onProgress }: Upload) {
  const form = new FormData();
  if (password) form.append('password', password);
  for (const picked of files) {
    // React Native's FormData takes a file's address in place of a Blob.
    const address = { uri: picked.uri, name: 'document', type: mediaTypeOf(picked) };
    form.append('file', picked.file ?? (address as unknown as Blob));
  }
  const { data } = await api.postForm<unknown>('/documents', form, {
    signal,
    timeout: 4 * MINUTE_MS,
    onUploadProgress: ({ progress = 0 }) => onProgress(progress),
  });
  return readingSchema.parse(data);
}
