import { setMaxListeners } from 'node:events';
import { memoize } from 'es-toolkit';
import { createHostGate, type Turn } from './host-gate';
import { CONNECTION_FAILED, SourceError } from './source-error';

/** The name that robots.txt rules address. */
export const ROBOT_NAME = 'Kesedar';
const USER_AGENT = `${ROBOT_NAME}/1.1 (self-hosted price tracker)`;

const MAX_REDIRECTS = 3;
const BLOCK_PAGE =
  /<title[^>]{0,200}>\s*(just a moment|attention required|access denied|request rejected|robot check)|\/errors\/validateCaptcha|id="px-captcha"/i;

export interface RequestOptions extends Turn {
  headers?: Record<string, string>;
  /** Sent as the body of a POST. */
  json?: unknown;
  timeoutMs?: number;
  maxBytes?: number;
}

/** The text of a successful reply. Anything else is a SourceError. */
export type SourceRequest = (url: string, options?: RequestOptions) => Promise<string>;

interface ClientOptions {
  gateway?: string;
  now?: () => number;
  /** Ends every request, waiting or under way. */
  signal?: AbortSignal;
}

function headersFor(options: RequestOptions) {
  const headers = new Headers(options.headers);
  if (options.json) headers.set('content-type', 'application/json');
  headers.set('user-agent', USER_AGENT);
  return headers;
}

async function readCapped({ body }: Response, maxBytes: number) {
  const chunks: Uint8Array[] = [];
  let bytes = 0;
  for await (const chunk of body ?? []) {
    bytes += chunk.length;
    if (bytes > maxBytes) throw new SourceError('Reply too large');
    chunks.push(chunk);
  }
  return new TextDecoder().decode(Buffer.concat(chunks));
}

const siteOf = ({ protocol, host }: URL) => `${protocol}//${host.replace(/^www\./, '')}`;

function redirectTarget(from: URL, location: string) {
  const target = URL.canParse(location, from.href) && new URL(location, from);
  if (!target || siteOf(target) !== siteOf(from)) throw new SourceError('Redirected off its site');
  return target;
}

export function createClient({
  gateway,
  now = Date.now,
  signal = new AbortController().signal,
}: ClientOptions): SourceRequest {
  const gateOf = memoize((_site: string) => createHostGate(now, signal));
  // Every host listens for the end while it waits or reads.
  setMaxListeners(0, signal);

  const addressOf = ({ origin, host, pathname, search }: URL) =>
    `${gateway ? `${gateway.replace(/\/$/, '')}/${host}` : origin}${pathname}${search}`;

  async function send(url: URL, options: RequestOptions) {
    const { json, timeoutMs = 15_000, maxBytes = 4_000_000 } = options;
    signal.throwIfAborted();
    const attempt = new AbortController();
    const abort = () => attempt.abort();
    const timer = setTimeout(abort, timeoutMs);
    signal.addEventListener('abort', abort);
    try {
      const response = await fetch(addressOf(url), {
        method: json ? 'POST' : 'GET',
        body: json ? JSON.stringify(json) : undefined,
        headers: headersFor(options),
        redirect: 'manual',
        signal: attempt.signal,
      });
      const { ok, status, headers } = response;
      return { ok, status, headers, text: await readCapped(response, maxBytes) };
    } catch (error) {
      if (error instanceof SourceError) throw error;
      throw new SourceError(attempt.signal.aborted ? 'Timed out' : CONNECTION_FAILED);
    } finally {
      clearTimeout(timer);
      signal.removeEventListener('abort', abort);
    }
  }

  return async (address, options = {}) => {
    let url = new URL(address);
    for (let redirects = 0; redirects <= MAX_REDIRECTS; redirects += 1) {
      const pass = gateOf(siteOf(url));
      const { ok, status, headers, text } = await pass(options, () => send(url, options));
      if (headers.has('cf-mitigated') || BLOCK_PAGE.test(text)) {
        throw new SourceError('Blocked by a bot challenge', 403);
      }
      if (ok) return text;
      const location = status < 400 && headers.get('location');
      if (!location) throw new SourceError(`HTTP ${status}`, status);
      url = redirectTarget(url, location);
    }
    throw new SourceError('Too many redirects');
  };
}
