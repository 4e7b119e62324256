import { hash } from 'node:crypto';
import { constants, crc32, deflateRawSync, gzipSync } from 'node:zlib';
import { once } from 'es-toolkit';
import type { FastifyBaseLogger, FastifyReply, FastifyRequest } from 'fastify';

/** Setting up zlib's usual buffers takes longer than compressing a few kilobytes. */
const SMALL_INPUT = { windowBits: 11, memLevel: 4, chunkSize: 2048 };
const LONGEST_STORED = 1024;

const tagOf = (content: Buffer | string) => `"${hash('sha1', content, 'base64url')}"`;

/** A JSON reply that is hashed and compressed once, however often it is sent. */
export function prepare(json: string, level = constants.Z_DEFAULT_COMPRESSION) {
  const plain = Buffer.from(json);
  return { plain: () => plain, gzipped: once(() => gzipSync(plain, { level })), tag: tagOf(plain) };
}

export type Prepared = ReturnType<typeof prepare>;

/** A short ending goes as a stored block (RFC 1951, 3.2.4), since zlib would save half a packet. */
function lastBlockOf(bytes: Buffer) {
  if (bytes.length > LONGEST_STORED) return [deflateRawSync(bytes, SMALL_INPUT)];
  const head = Buffer.from([1, 0, 0, 0, 0]);
  head.writeUInt16LE(bytes.length, 1);
  head.writeInt16LE(~bytes.length, 3);
  return [head, bytes];
}

/** For replies that all begin alike: the beginning is compressed once, and each adds its ending. */
export function prepareStartingWith(json: string) {
  const start = Buffer.from(json);
  const unfinishedGzip = gzipSync(start, { finishFlush: constants.Z_SYNC_FLUSH });
  const [checksum, startHash] = [crc32(start), hash('sha1', start)];

  return (ending: string): Prepared => {
    const gzipped = once(() => {
      const end = Buffer.from(ending);
      const trailer = Buffer.allocUnsafe(8);
      trailer.writeUInt32LE(crc32(end, checksum));
      trailer.writeUInt32LE(start.length + end.length, 4);
      return Buffer.concat([unfinishedGzip, ...lastBlockOf(end), trailer]);
    });
    const plain = () => Buffer.concat([start, Buffer.from(ending)]);
    return { plain, gzipped, tag: tagOf(startHash + ending) };
  };
}

/** Route options for hot JSON routes: no page headers from Helmet, and no logger per request. */
export const DATA_ONLY = {
  helmet: false,
  childLoggerFactory: (logger: FastifyBaseLogger) => logger,
} as const;

export function sendPrepared({ headers }: FastifyRequest, reply: FastifyReply, body: Prepared) {
  reply.headers({
    etag: `W/${body.tag}`,
    'cache-control': 'no-cache',
    vary: 'accept-encoding',
    'x-content-type-options': 'nosniff',
  });
  if (headers['if-none-match']?.includes(body.tag)) return void reply.status(304).send();
  const takesGzip = /gzip(?!;\s*q=0(?![.\d]*[1-9]))/.test(String(headers['accept-encoding']));
  if (takesGzip) reply.header('content-encoding', 'gzip');
  reply.type('application/json; charset=utf-8').send(takesGzip ? body.gzipped() : body.plain());
}

/** For an async handler's reply that is made for one request. */
export function sendJson(request: FastifyRequest, reply: FastifyReply, body: unknown) {
  sendPrepared(request, reply, prepare(JSON.stringify(body), constants.Z_BEST_SPEED));
  return reply;
}
