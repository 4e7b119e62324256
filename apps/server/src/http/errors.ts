import type { ErrorReply } from '@kesedar/core/api';
import { DrizzleQueryError } from 'drizzle-orm';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

/** A refusal the client is meant to read. */
export class HttpError extends Error {
  constructor(
    readonly statusCode: number,
    readonly code: string,
    message: string
  ) {
    super(message);
  }
}

const CODE_BY_STATUS: Record<number, string> = {
  404: 'not_found',
  413: 'too_large',
  415: 'wrong_type',
  429: 'rate_limited',
};

const DATABASE_AWAY =
  /^(08|53|57P0|ECONN|EPIPE|ETIMEDOUT|ENOTFOUND)|Connection terminated|connection error|timeout exceeded/;

const rootOf = (error: Error): Error & { code?: string } =>
  error instanceof DrizzleQueryError && error.cause ? error.cause : error;

function isDatabaseAway(error: Error) {
  const { code, message } = rootOf(error);
  return DATABASE_AWAY.test(code ?? message);
}

/** Catches an outage of the database, for work that can go on from memory. */
export function unlessDatabaseAway(error: Error): undefined {
  if (!isDatabaseAway(error)) throw error;
}

/** Kind and place only: an error's message can quote a user's records or address. */
export function loggableError(error: Error) {
  const { name, code, stack = '' } = rootOf(error);
  const frames = stack.split('\n').filter((line) => line.startsWith('    at '));
  return { type: name, message: code ?? name, stack: frames.join('\n') };
}

function toHttpError(error: FastifyError | HttpError): HttpError {
  if (error instanceof HttpError) return error;
  const status = error.statusCode ?? 500;
  if (status < 500) {
    return new HttpError(
      status,
      CODE_BY_STATUS[status] ?? 'invalid_request',
      error.message.slice(0, 300)
    );
  }
  return isDatabaseAway(error)
    ? new HttpError(503, 'unavailable', 'The database is not answering. Try again shortly.')
    : new HttpError(500, 'internal', 'Something went wrong on the server.');
}

export function replyWithError(error: FastifyError, request: FastifyRequest, reply: FastifyReply) {
  const { statusCode, code, message } = toHttpError(error);
  if (statusCode >= 500 && !(error instanceof HttpError)) {
    request.log.error({ err: error, route: request.routeOptions.url }, 'Request failed');
  }
  return reply.status(statusCode).send({ error: { code, message } } satisfies ErrorReply);
}
