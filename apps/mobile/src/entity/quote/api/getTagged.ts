import type { z } from 'zod';
import { api } from '~/shared/api';

const NOT_MODIFIED = 304;

/** The reply with its ETag, or `undefined` when the server still has the one tagged `knownTag`. */
export async function getTagged<Body>(
  path: string,
  schema: z.ZodType<Body>,
  knownTag: string | undefined,
  params?: object
) {
  const { status, data, headers } = await api.get<unknown>(path, {
    params,
    headers: { 'If-None-Match': knownTag },
    validateStatus: (code) => code === 200 || code === NOT_MODIFIED,
  });
  if (status === NOT_MODIFIED) return undefined;
  return { body: schema.parse(data), tag: headers.etag as string | undefined };
}
