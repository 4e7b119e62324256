import { recordsOf } from '../../backup';
import { applyVersions, bookAfter, EMPTY_BOOK, stampWrites } from '../../book';
import { cardLedgers } from '../../card';
import { put } from '../../record';
import {
  effectiveWrites,
  fingerprintTexts,
  IMPORT_KINDS,
  loanFiguresForm,
  loanFiguresValues,
  loanMatching,
  planBatch,
} from '..';

const NOW = Date.parse('2027-01-07T12:00:00Z');

export const CARD = {
  id: 'card',
  name: 'Everyday',
  bank: '',
  last4: '4821',
  otherLast4: [],
  limit: 100_000_00,
  cutDay: 15,
  dueOffsetDays: 10,
  addedOn: '2026-10-01',
};

/** Writes as the device does. */
export function write(book, writes) {
  const stored = recordsOf(book).map((record) => ({ ...record, deleted: false }));
  const { versions, changes } = stampWrites(writes, stored, 0);
  return { book: applyVersions(book, versions), changes };
}

export const bookOf = (...writes) => write(EMPTY_BOOK, [put('Card', CARD), ...writes]).book;

function apply(before, rows, cardId, planOf) {
  const id = `batch ${100 + before.ImportBatch.length}`;
  const texts = fingerprintTexts(
    rows.map((row) => ({ ...row, ...row.misreadAs })),
    cardId
  );
  const plan = planOf(
    rows.map(({ chosen, doubt, ...row }, at) => ({
      row,
      chosen,
      doubt,
      corrected: 'misreadAs' in row,
      fingerprint: texts[at],
    })),
    id
  );
  const { book, changes } = write(before, effectiveWrites(before, plan.writes));
  if (changes.length === 0) return { ...plan, changes, book };
  const entry = planBatch(book, { ...plan, id, docType: 'fundTx' }, changes, NOW);
  return { ...plan, changes, batch: entry.data, book: bookAfter(book, [entry]) };
}

export const importCard = (book, figures, rows, review) =>
  apply(book, rows, CARD.id, (lines, batchId) =>
    IMPORT_KINDS[figures.cutDate ? 'cardStatement' : 'midPeriod'].plan(
      book,
      { card: book.Card[0] ?? CARD, reading: { otherLast4: [] }, figures, lines, ...review },
      { batchId, now: NOW }
    )
  );

export const importTrades = (book, rows, place) =>
  apply(book, rows, undefined, (lines, batchId) =>
    IMPORT_KINDS.fundTx.plan(book, { place, lines }, { batchId, now: NOW })
  );

export function importLoan(book, reading, chosen) {
  const values = loanFiguresValues(reading, loanMatching(book.Loan, reading), '2027-01-07');
  const figures = loanFiguresForm(reading.rows.length).parse({ ...values, ...chosen });
  return apply(book, reading.rows, undefined, (lines) =>
    IMPORT_KINDS.loanPlan.plan(book, { reading, figures, lines })
  );
}

export const statement = (month, lira) => ({
  cutDate: `${month}-15`,
  dueDate: `${month}-25`,
  debt: Math.round(lira * 100),
});

export const row = (date, description, amount, more) => ({
  date,
  description,
  amount,
  kind: 'purchase',
  ...more,
});

export const trade = (date, side, quantity, unitPrice, symbol = 'AAL') => ({
  date,
  side,
  symbol,
  quantity,
  unitPrice,
  amount: quantity * unitPrice,
  currency: 'TRY',
});

export const flags = ({ lines }) => lines.map(({ duplicate, heldBack }) => duplicate ?? heldBack);

export const ledgerOn = ({ book }, day) => cardLedgers(book, day)[0];

export const typed = (id, date, amount, more) =>
  put('CardSpend', {
    id,
    cardId: 'card',
    date,
    amount,
    description: 'Typed',
    instalments: 1,
    ...more,
  });
