import { bookAfter, EMPTY_BOOK, stampWrites } from '@kesedar/core/book';
import { debtOverview, isOverdue } from '@kesedar/core/debt';
import { kindOf, positionsOf } from '@kesedar/core/portfolio';
import { ENTITIES } from '@kesedar/core/record';
import { difference } from 'es-toolkit';
import { expect, test } from 'vitest';
import { sampleRecords } from '..';

/** These come of importing the sample documents, opening the chart and recording what falls due. */
const MADE_BY_USE = ['CardStatement', 'OverdraftInterest', 'ImportBatch', 'PortfolioSnapshot'];

test.each(['2027-01-07', '2027-02-28', '2027-06-26'])(
  'on %s the sample account has every kind of record, and nothing amiss',
  (today) => {
    const writes = sampleRecords(today, false);
    expect(() => stampWrites(writes, [], Date.parse(today))).not.toThrow();

    const book = bookAfter(EMPTY_BOOK, writes);
    expect(difference(ENTITIES, MADE_BY_USE).filter((kind) => !book[kind].length)).toEqual([]);
    expect(book.Transaction.map(kindOf)).toEqual(
      expect.arrayContaining(['owned', 'gift', 'giveaway', 'transfer', 'bonus', 'open'])
    );
    expect(positionsOf(book).filter(({ oversold }) => oversold !== 0n)).toEqual([]);
    expect(debtOverview(book, today).dues.filter((due) => isOverdue(due, today))).toEqual([]);
  }
);
