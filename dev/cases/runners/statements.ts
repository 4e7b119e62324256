import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { EMPTY_BOOK } from '@kesedar/core/book';
import type { Day } from '@kesedar/core/calendar';
import { cardLedgers, isRunningPlan, type Card, type CardLedger } from '@kesedar/core/card';
import type { CardReading } from '@kesedar/core/document';
import { toLira } from '@kesedar/core/money';
import { put } from '@kesedar/core/record';
import { aCard } from '../../card-records';
import { postDocument } from '../../documents/post';
import { confirmStatement, written } from '../../importing/confirm';
import { startStandIn } from '../../stand-in';
import type { CaseRunner } from '../runner';

const server = await startStandIn({ environment: { REQUESTS_PER_MINUTE: '1000000' } });

type Case = Pick<Card, 'last4' | 'cutDay' | 'dueOffsetDays'> & { today: Day; files: string[] };

export const run: CaseRunner<Case> = async ({ today, files, ...terms }, casesDir) => {
  let { book } = written(EMPTY_BOOK, [put('Card', { ...aCard(), ...terms })], Date.parse(today));
  for (const file of files) {
    const { body } = await postDocument(server.url, [await readFile(join(casesDir, file))]);
    book = confirmStatement(book, body as CardReading, today).book;
  }
  const ledger = cardLedgers(book, today)[0] as CardLedger;
  return {
    closed: toLira(ledger.closed),
    open: toLira(ledger.open),
    accumulated: toLira(ledger.accumulated),
    runningPlans: ledger.spends.filter((spend) => isRunningPlan(spend, ledger)).length,
  };
};

export const close = server.close;
