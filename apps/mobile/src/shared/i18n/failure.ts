import { Refusal } from '@kesedar/core/record';
import { isAxiosError } from 'axios';
import { i18n } from './instance';

function kindOf(error: unknown) {
  if (error instanceof Refusal) return error.code;
  if (isAxiosError(error)) {
    if (!error.response) return 'unreachable';
    return error.response.status === 429 ? 'busy' : 'server';
  }
  const cause = error instanceof Error ? error.cause : '';
  return /disk is full|SQLITE_FULL|disk I\/O|QuotaExceeded/i.test(`${error} ${cause}`)
    ? 'diskFull'
    : 'unknown';
}

/** What went wrong and what to do about it, in the user's language. */
export const describeFailure = (error: unknown) => i18n.t(`failure.${kindOf(error)}`);
