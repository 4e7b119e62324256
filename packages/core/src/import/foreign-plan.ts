// What a statement does to the card's dollar and euro balances.
import { pick, sortBy } from 'es-toolkit';
import {
  cardAccount,
  cutCalendar,
  FOREIGN_CURRENCIES,
  hasRecords,
  type CardAccount,
  type CardBook,
} from '../card';
import type { Kurus } from '../money';
import { judgeCardLines } from './card-lines';
import type { CardReview } from './card-plan';
import { withPlans } from './card-rows';
import { rowWrites } from './card-writes';
import { foreignPartsOf } from './foreign-rows';
import { importMarker } from './lines';
import { printedEffect, type StatementFigures } from './statement-effect';

const figuresWith = (debt: Kurus, inLira: StatementFigures): StatementFigures => ({
  ...pick(inLira, ['cutDate', 'dueDate', 'nextCutDate', 'nextDueDate']),
  debt,
});

/** A bank that prints a currency only while it is owed leaves it out once it is paid. */
function wasLastImportedOwing({ printed }: CardAccount, { cutDate }: StatementFigures) {
  const earlier = printed.filter((statement) => statement.cutDate <= cutDate);
  const last = sortBy(earlier, ['cutDate']).pop();
  return Boolean(last?.importBatchId && last.cutDate < cutDate && last.debt !== 0);
}

export function planForeignBalances(
  book: CardBook,
  { reading, card, figures, lines }: CardReview<StatementFigures>,
  batchId: string
) {
  const { balances, untaken } = foreignPartsOf({ ...reading, docType: 'cardStatement' });
  const nextImported = sortBy(cardAccount(book, card).printed, ['cutDate']).find(
    ({ cutDate, importBatchId }) => importBatchId && cutDate > figures.cutDate
  );

  return FOREIGN_CURRENCIES.flatMap((currency) => {
    const account = cardAccount(book, card, currency);
    const own = lines.filter(({ row }) => row.currency === currency);
    const balance = balances.find((it) => it.currency === currency);
    const debt = balance?.debt ?? 0;
    const saysSomething = balance
      ? debt !== 0 || own.length > 0 || hasRecords(account)
      : wasLastImportedOwing(account, figures) && !untaken.some((it) => it.currency === currency);
    if (!saysSomething) return [];

    const effect = printedEffect(account, figuresWith(debt, figures), own, batchId);
    const { calendar } = effect.document;
    const planned = withPlans(effect.lines, { ...reading, ...account, calendar });
    const judged = judgeCardLines(planned.lines, account, calendar);
    const marksOf = importMarker([...book.CardSpend, ...book.Payment], batchId);
    const document = { ...effect.document, cardId: card.id, currency, marksOf };

    // A later statement that recorded nothing in this currency owed nothing in it.
    const { printed, periodOfCut } = cutCalendar(card, account.printed);
    const paidOff =
      debt !== 0 && nextImported && !printed(periodOfCut(nextImported.cutDate))
        ? printedEffect(account, figuresWith(0, nextImported), [], batchId).writes
        : [];
    return {
      lines: judged,
      writes: [
        ...effect.writes,
        ...paidOff,
        ...judged.flatMap((line) => rowWrites(line, document)),
      ],
    };
  });
}
