import { READING_VERSION, type Answers } from '@kesedar/core/document';

interface Fields {
  /** Null sends none, as release 1.0 of the app does. */
  version?: number | null;
  answers?: Answers;
}

/** Uploads files as the app does. The body is a reading or an error. */
export async function postDocument(
  serverUrl: string,
  files: Uint8Array[],
  password?: string,
  { version = READING_VERSION, answers }: Fields = {}
) {
  const form = new FormData();
  for (const file of files) form.append('file', new Blob([new Uint8Array(file)]), 'document');
  if (password) form.append('password', password);
  if (version) form.append('version', String(version));
  if (answers) form.append('answers', JSON.stringify(answers));
  const response = await fetch(`${serverUrl}/documents`, { method: 'POST', body: form });
  return { status: response.status, body: (await response.json()) as unknown };
}
