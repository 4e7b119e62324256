import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { postDocument } from '../../documents/post';
import { startStandIn } from '../../stand-in';
import type { CaseRunner } from '../runner';

const server = await startStandIn({ environment: { REQUESTS_PER_MINUTE: '1000000' } });

export const run: CaseRunner<{ file: string | string[]; password?: string }> = async (
  { file, password },
  casesDir
) => {
  const files = await Promise.all([file].flat().map((name) => readFile(join(casesDir, name))));
  return (await postDocument(server.url, files, password)).body;
};

export const close = server.close;
