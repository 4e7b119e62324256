import { errorReplySchema } from '@kesedar/core/api';
import axios from 'axios';
import type { z } from 'zod';
import { noteServerTime } from '../lib/clock';
import { serverAddress } from './address';

/** The app's one way out. */
export const api = axios.create({ baseURL: serverAddress(), timeout: 20_000 });

api.interceptors.response.use((reply) => {
  const time = Date.parse(String(reply.headers.date));
  // Any other reply may come from a cache, with the date it had then.
  if (time && reply.headers['cache-control'] === 'no-cache') noteServerTime(time);
  return reply;
});

export async function getChecked<Reply>(path: string, schema: z.ZodType<Reply>, params?: object) {
  return schema.parse((await api.get<unknown>(path, { params })).data);
}

/** The server's code for a refusal, or `undefined` when it gave none. */
export const errorCodeOf = (error: unknown) =>
  axios.isAxiosError(error)
    ? errorReplySchema.safeParse(error.response?.data).data?.error.code
    : undefined;
