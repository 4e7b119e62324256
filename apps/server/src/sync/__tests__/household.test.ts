import { put } from '@kesedar/core/record';
import { sortBy } from 'es-toolkit';
import { expect, test } from 'vitest';
import { sampleBelongings } from '../../../../../dev/sample/belongings';
import { sampleDebts } from '../../../../../dev/sample/debts';
import { withPlanning } from '../../../../../dev/sample/planning';
import { setUpAccountServer } from '../../accounts/__tests__/harness';
import { newPair, newPhone, syncAll } from './phones';

const world = setUpAccountServer();
const DAY = '2027-01-07';
const KINDS = [
  'LoanPrepayment',
  'OverdraftInterest',
  'PersonDebt',
  'PersonRepayment',
  'Asset',
  'AssetEstimate',
  'Regular',
  'RegularChange',
  'MoneyInHand',
];

test('prepayments, interest, people, assets and bills reach a second phone and a backup whole', async () => {
  const { a, b } = await newPair(world);
  await a.act(withPlanning(DAY, [...sampleDebts(DAY), ...sampleBelongings(DAY)]));
  await a.act(({ Loan: [loan] }) => [
    put('LoanPrepayment', {
      id: 'part',
      loanId: loan.id,
      date: DAY,
      after: 2,
      amount: 10_000_00,
      lowers: 'term',
      charges: 0,
      fee: 0,
    }),
  ]);
  await syncAll(a, b);
  await a.app.saveBackup();
  const restored = await newPhone(world);
  restored.device.file = a.device.file;
  await restored.restore();

  const [written, ...copies] = await Promise.all([a, b, restored].map((phone) => phone.book()));
  for (const kind of KINDS) {
    expect(written[kind], kind).not.toEqual([]);
    for (const copy of copies)
      expect(sortBy(copy[kind], ['id'])).toEqual(sortBy(written[kind], ['id']));
  }
});
