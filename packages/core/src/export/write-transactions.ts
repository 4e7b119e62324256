import {
  activityOf,
  bonusPercentOf,
  describeStep,
  placeName,
  positionsOf,
  type Activity,
  type Holding,
  type PortfolioBook,
  type TransactionTerms,
} from '../portfolio';
import type { Language } from '../text';
import { dayCell, figureCell, type CsvCell } from './csv';
import {
  ANSWERS,
  COLUMNS,
  HEADINGS,
  INTEREST_USES,
  KINDS,
  TYPES,
  wordIn,
  type Column,
} from './words';

/** What a row does not need a column of the same name for. A new field fails to compile here. */
type Unlisted =
  'side' | 'term' | 'toHoldingId' | 'typedRates' | 'actionId' | 'importBatchId' | 'fingerprint';
type Cells = Record<Column | Exclude<keyof TransactionTerms, Unlisted>, CsvCell>;

/** Every transaction, oldest first, with all that it takes to import it again. */
export function transactionSheet(
  book: PortfolioBook,
  language: Language,
  nameOf: (holding: Holding) => string
): CsvCell[][] {
  const holdings = new Map(book.Holding.map((holding) => [holding.id, holding]));
  const typeOf = (holding?: Holding) => holding && wordIn(TYPES, holding.type, language);
  const accountOf = (holding?: Holding) => holding?.bank && placeName(holding.bank);

  function cellsOf({ holding, step }: Activity): Cells {
    const { transaction: terms } = step;
    const { kind, unitPrice, net, realised, heldAfter } = describeStep(step);
    const destination = holdings.get(terms.toHoldingId ?? '');
    const { equityHeavy } = holding;
    return {
      date: dayCell(terms.date),
      name: nameOf(holding),
      kind: wordIn(KINDS, kind, language),
      quantity: figureCell(terms.quantity),
      unitPrice: figureCell(terms.unitPrice ?? (terms.quantity && terms.total && unitPrice)),
      fee: figureCell(terms.fee),
      net: figureCell(net, 2),
      currency: terms.currency,
      usdTry: figureCell(terms.usdTry),
      eurTry: figureCell(terms.eurTry),
      heldAfter: figureCell(heldAfter),
      realised: figureCell(realised.TRY, 2),
      type: typeOf(holding),
      account: accountOf(holding),
      code: holding.instrumentId,
      total: figureCell(terms.total),
      bonusPercent: figureCell(kind === 'bonus' ? bonusPercentOf(terms) : undefined),
      divisor: figureCell(kind === 'split' ? (terms.divisor ?? '1') : undefined),
      factor: figureCell(kind === 'split' ? terms.factor : undefined),
      appliesTo: figureCell(terms.appliesTo),
      toType: typeOf(destination),
      toAccount: accountOf(destination),
      valuedOn: dayCell(terms.valuedOn),
      yearlyRate: figureCell(terms.term?.yearlyRate),
      days: terms.term?.days,
      withholding: figureCell(terms.term?.withholding),
      interest: figureCell(terms.interest),
      interestUse: terms.interestUse && wordIn(INTEREST_USES, terms.interestUse, language),
      serial: holding.serial,
      handPrice: figureCell(holding.manualPrice?.price),
      equityHeavy:
        equityHeavy === undefined ? undefined : wordIn(ANSWERS, `${equityHeavy}`, language),
      note: terms.note,
    };
  }

  const entered = activityOf(positionsOf(book)).sort(
    ({ step: { transaction: a } }, { step: { transaction: b } }) =>
      Date.parse(a.date) - Date.parse(b.date) ||
      a.entryOrder - b.entryOrder ||
      (a.id < b.id ? -1 : 1)
  );
  return [
    COLUMNS.map((column) => wordIn(HEADINGS, column, language)),
    ...entered.map(cellsOf).map((cells) => COLUMNS.map((column) => cells[column])),
  ];
}
