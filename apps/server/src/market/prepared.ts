import { hash } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import { once } from 'es-toolkit';
import type { FastifyReply, FastifyRequest } from 'fastify';

/** A JSON reply that is hashed and compressed once, however often it is sent. */
export function prepare(json: string) {
  const plain = Buffer.from(json);
  return {
    plain,
    gzipped: once(() => gzipSync(plain)),
    tag: `"${hash('sha1', plain, 'base64url')}"`,
  };
}

export type Prepared = ReturnType<typeof prepare>;

export function sendPrepared({ headers }: FastifyRequest, reply: FastifyReply, body: Prepared) {
  reply.headers({ etag: `W/${body.tag}`, 'cache-control': 'no-cache', vary: 'accept-encoding' });
  if (headers['if-none-match']?.includes(body.tag)) return void reply.status(304).send();
  const takesGzip = /gzip(?!;\s*q=0(?![.\d]*[1-9]))/.test(String(headers['accept-encoding']));
  if (takesGzip) reply.header('content-encoding', 'gzip');
  reply.type('application/json; charset=utf-8').send(takesGzip ? body.gzipped() : body.plain);
}
