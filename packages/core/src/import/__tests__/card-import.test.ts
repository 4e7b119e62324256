import { expect, test } from 'vitest';
import { cardsMatching, refusalBeforeUpload } from '..';
import { bookOf, CARD, flags, importCard, row, ledgerOn, statement, typed } from './importing';

test('three statements running record each plan once, and the card equals the printed debt', () => {
  const sofa = (part, name = 'YUVA MOBİLYA') => row('2026-09-02', name, 2000, { part, parts: 6 });
  const coat = (part, amount) => row('2026-10-05', 'ADA GİYİM', amount, { part, parts: 3 });
  const paid = (date, amount) => row(date, 'ÖDEME', amount, { kind: 'payment' });

  const october = importCard(bookOf(), statement('2026-10', 2333.34), [sofa(2), coat(1, 333.34)]);
  const november = importCard(october.book, statement('2026-11', 2333.33), [
    sofa(3, 'Yuva Mobilya'),
    coat(2, 333.33),
    paid('2026-10-25', 2333.34),
  ]);
  const december = importCard(november.book, statement('2026-12', 2333.33), [
    sofa(4),
    coat(3, 333.33),
    paid('2026-11-25', 2333.33),
  ]);

  expect(flags(december)).toEqual(['recorded', 'recorded', undefined]);
  expect(december.book.CardSpend).toMatchObject([
    { amount: 12_000_00, settledParts: 1 },
    { amount: 1000_00, instalments: 3 },
  ]);
  expect(ledgerOn(december, '2026-12-20')).toMatchObject({
    closed: 2333_33,
    open: 2000_00,
    accumulated: 2000_00,
  });
});

test('two equal purchases import as two, the same file again as none, and a flag can be overruled', () => {
  const coffee = row('2026-12-01', 'KAHVE', 90);
  const first = importCard(bookOf(), statement('2026-12', 180), [coffee, coffee]);
  expect(first.book.CardSpend).toHaveLength(2);

  expect(importCard(first.book, statement('2026-12', 180), [coffee, coffee]).changes).toEqual([]);
  const insisted = importCard(first.book, statement('2026-12', 180), [
    coffee,
    { ...coffee, chosen: true },
  ]);
  expect(insisted.book.CardSpend).toHaveLength(3);
});

test('a typed record within three days absorbs one row', () => {
  const book = bookOf(typed('near', '2026-12-04', 90_00), typed('far', '2026-12-05', 90_00));
  const coffee = row('2026-12-01', 'KAHVE', 90);
  expect(flags(importCard(book, statement('2026-12', 180), [coffee, coffee]))).toEqual([
    'probable',
    undefined,
  ]);
});

test('a plan typed in midway is recognised by its schedule', () => {
  const book = bookOf(
    typed('sofa', '2026-12-10', 12_000_00, {
      instalments: 6,
      settledParts: 3,
      firstCut: '2026-09-15',
    })
  );
  const rows = [row('2026-09-02', 'YUVA', 2000, { part: 4, parts: 6 })];
  expect(flags(importCard(book, statement('2026-12', 2000), rows))).toEqual(['probable']);
});

test('an older statement only joins the history', () => {
  const newer = importCard(bookOf(), { ...statement('2026-12', 500), limit: 150_000_00 }, []);
  const older = importCard(newer.book, { ...statement('2026-11', 900), limit: 90_000_00 }, [
    row('2026-11-01', 'MARKET', 900),
  ]);
  expect(ledgerOn(older, '2026-12-20')).toMatchObject({
    closed: 500_00,
    open: 0,
    card: { limit: 150_000_00 },
  });
});

test('a mid-period list sets the bank’s figure, and the statement that follows repeats none of it', () => {
  const rows = [row('2026-11-14', 'GEÇ DÜŞEN', 40), row('2026-11-20', 'MARKET', 300)];
  const summary = importCard(
    bookOf(),
    { asOf: '2026-11-22', kind: 'periodSpending', amount: 340_00 },
    rows
  );
  expect(ledgerOn(summary, '2026-11-22')).toMatchObject({
    closed: 0,
    open: 340_00,
    card: { bankCurrentDebt: 340_00, bankDebtKind: 'periodSpending' },
  });

  const printed = importCard(summary.book, statement('2026-12', 340), [
    rows[0],
    row('2026-11-20', 'MARKET İSTANBUL TR', 300),
  ]);
  expect(flags(printed)).toEqual(['recorded', 'probable']);
});

test('a refund lowers the debt, and is not taken for the purchase it returns', () => {
  const rows = [
    row('2026-12-20', 'KİTAP', 100),
    row('2026-12-20', 'KİTAP', 100, { kind: 'refund' }),
    row('2026-12-21', 'FAİZ', 7, { kind: 'fee' }),
  ];
  const { book } = importCard(bookOf(), { asOf: '2026-12-22', kind: 'currentDebt' }, rows);
  expect(book.CardSpend).toMatchObject([{ amount: 100_00 }, { amount: -100_00 }, { kind: 'fee' }]);
});

test('a purchase split after its cut is given back once', () => {
  const split = { instalments: 6, wholeCut: '2026-11-15', firstCut: '2026-12-15' };
  const after = importCard(
    bookOf(typed('sofa', '2026-11-10', 3000_00, split)),
    { asOf: '2026-11-22', kind: 'currentDebt' },
    [
      row('2026-11-18', 'YUVA', 3000, { kind: 'refund' }),
      row('2026-11-10', 'YUVA', 500, { part: 1, parts: 6 }),
    ]
  );
  expect(ledgerOn(after, '2026-11-22')).toMatchObject({ open: 500_00, totalOwed: 3000_00 });
});

test('a card chosen by hand learns the document’s number', () => {
  const reading = { last4: '7777', otherLast4: [] };
  expect(cardsMatching([CARD], reading)).toEqual([]);
  const { book } = importCard(bookOf(), statement('2026-12', 1), [], { reading });
  expect(cardsMatching(book.Card, reading)).toHaveLength(1);
});

test.each([
  [[{ name: 'EKSTRE.PDF', size: 10 * 2 ** 20 }], undefined],
  [[{ name: 'document', mimeType: 'image/heic' }], undefined],
  [[{ name: 'notes.docx' }], 'wrong_type'],
  [
    [
      { name: 'a.jpg', size: 6e6 },
      { name: 'b.jpg', size: 6e6 },
    ],
    'too_large',
  ],
  [Array(11).fill({ name: 'a.jpg' }), 'too_many_pages'],
])('before upload, %j is %s', (files, refusal) => expect(refusalBeforeUpload(files)).toBe(refusal));
