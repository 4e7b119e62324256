/** Uploads files as the app does. The body is a reading or an error. */
export async function postDocument(serverUrl: string, files: Uint8Array[], password?: string) {
  const form = new FormData();
  for (const file of files) form.append('file', new Blob([new Uint8Array(file)]), 'document');
  if (password) form.append('password', password);
  const response = await fetch(`${serverUrl}/documents`, { method: 'POST', body: form });
  return { status: response.status, body: (await response.json()) as unknown };
}
