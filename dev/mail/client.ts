import type { RecordVersion } from '@kesedar/core/record';
import { SYNC_LIMITS, syncReplySchema, tokensSchema, type Tokens } from '@kesedar/core/sync';
import { chunk } from 'es-toolkit';
import type { MailInbox } from './inbox';

export async function postJson(url: string, body: unknown, tokens?: Tokens): Promise<unknown> {
  const response = await fetch(url, {
    method: 'POST',
    headers: {
      'content-type': 'application/json',
      ...(tokens && { authorization: `Bearer ${tokens.accessToken}` }),
    },
    body: JSON.stringify(body),
  });
  if (!response.ok) throw new Error(`${url} answered ${response.status} ${await response.text()}`);
  return response.json();
}

/** Signs in as a person would: asks for a code, reads the mail and sends the code back. */
export async function signIn(serverUrl: string, inbox: MailInbox, email: string) {
  await postJson(`${serverUrl}/auth/login`, { email });
  const code = await inbox.latestCode(email);
  return tokensSchema.parse(await postJson(`${serverUrl}/auth/login`, { email, code }));
}

export async function pushVersions(
  serverUrl: string,
  tokens: Tokens,
  versions: readonly RecordVersion[]
) {
  let cursor: string | null = null;
  for (const changes of chunk(versions, SYNC_LIMITS.pageChanges)) {
    const answer = await postJson(`${serverUrl}/sync`, { cursor, changes }, tokens);
    const reply = syncReplySchema.parse(answer);
    if (reply.refused.length > 0) throw new Error(`Refused: ${JSON.stringify(reply.refused)}`);
    cursor = reply.cursor;
  }
}
