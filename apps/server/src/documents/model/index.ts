// The AI model and the built-in reader read a document at the same time.
import type { DocumentReply, Reading } from '@kesedar/core/document';
import type { FastifyBaseLogger } from 'fastify';
import type { Settings } from '../../settings';
import { faultScore, isProvedWhole } from '../checks';
import { betterOf } from '../compare';
import { DocumentRefused, type ModelPage, type OfferToModel } from '../job';
import { askModel } from './ask';
import { kindOfFailure } from './failures';
import { verified } from './verify';

/** Once one reader has a flawless reading, the other has this long to give a second opinion. */
const GRACE_MS = 4000;

interface Circumstances {
  settings: Settings;
  log: Pick<FastifyBaseLogger, 'warn'>;
  cancelled: AbortSignal;
  graceMs?: number;
}

export async function readBeside(
  builtIn: (signal: AbortSignal, offer: OfferToModel) => Promise<DocumentReply | undefined>,
  { settings, log, cancelled, graceMs = GRACE_MS }: Circumstances
): Promise<DocumentReply | undefined> {
  const enough = new AbortController();
  const signal = AbortSignal.any([cancelled, enough.signal]);
  const endSoon = () => setTimeout(() => enough.abort(), graceMs).unref();

  async function ask(pages: ModelPage[]) {
    try {
      const answer = await askModel(pages, settings, signal);
      if (isProvedWhole(verified(answer, pages))) endSoon();
      const isEmpty =
        answer.rows.length + Object.keys(answer.fields).length === 0 &&
        !('events' in answer && answer.events?.length);
      return isEmpty ? undefined : (own?: Reading) => verified(answer, pages, own);
    } catch (error) {
      if (!signal.aborted) log.warn({ kind: kindOfFailure(error) }, 'The AI model failed');
      return undefined;
    }
  }

  let asked: ReturnType<typeof ask> | undefined;
  try {
    const reply = await builtIn(signal, (pages) => {
      asked = pages.length > 0 ? ask(pages) : undefined;
    }).catch(async (error: unknown) => {
      const gaveUp = error instanceof DocumentRefused && error.refusal === 'unreadable';
      if (gaveUp && (await asked)) return undefined;
      throw error;
    });
    const own = reply?.docType === 'unplacedSheet' ? undefined : reply;
    if (own?.rows.length && faultScore(own) === 0) endSoon();

    const answer = (await asked)?.(own);
    if (answer) return betterOf(own, answer, 'model_disagrees');
    return own && !signal.aborted
      ? { ...own, warnings: [...own.warnings, { code: 'model_failed' }] }
      : reply;
  } finally {
    enough.abort();
  }
}
