import type { Book } from '../book';
import type { Day } from '../calendar';
import type { TradeRow } from '../document';
import type { HoldingKey, Transaction } from '../portfolio';
import { aboutSameDay, judgeLines, type Line } from './lines';
import { tradeRowForm, tradeRowValues } from './row-forms';

const METALS: Record<string, HoldingKey> = {
  XAU: { type: 'gold-digital', instrumentId: 'gram-gold' },
  XAG: { type: 'silver-digital', instrumentId: 'gram-silver' },
};

/** TEFAS codes have three characters and BIST codes more. */
export function holdingOfSymbol(symbol: string): HoldingKey {
  const type = symbol.length <= 3 ? 'fund' : 'stock';
  return METALS[symbol] ?? { type, instrumentId: `${type}:${symbol}` };
}

/** The user's holding at that bank, or their only one if it or the document names no bank. */
function holdingFor(book: Book, symbol: string, bank?: string): HoldingKey {
  const { type, instrumentId } = holdingOfSymbol(symbol);
  const [only, another] = book.Holding.filter(
    (held) => held.type === type && held.instrumentId === instrumentId
  );
  return { type, instrumentId, bank: only && !another && !(only.bank && bank) ? only.bank : bank };
}

/** A bank prices its account metal. Elsewhere it only matters to a user who files by bank. */
export const bankMatters = (book: Book, rows: readonly TradeRow[]) =>
  rows.some(({ symbol }) => {
    const { instrumentId } = holdingOfSymbol(symbol);
    const atBank = book.Holding.some((held) => held.bank && held.instrumentId === instrumentId);
    return atBank || symbol in METALS;
  });

/** Which of a document's trades are recorded already, and the holding that each belongs to. */
export function judgeTradeLines(
  book: Book,
  lines: readonly Line<TradeRow>[],
  bank: string | undefined,
  today: Day
) {
  const holdings = new Map(book.Holding.map((holding) => [holding.id, holding]));
  function sameTrade(row: TradeRow, known: Transaction) {
    if (Number(known.quantity) !== row.quantity || known.side !== row.side) return false;
    const held = holdings.get(known.holdingId);
    return (
      held?.instrumentId === holdingOfSymbol(row.symbol).instrumentId &&
      (!held.bank || !bank || held.bank === bank) &&
      (!known.fingerprint || Number(known.unitPrice) === row.unitPrice) &&
      aboutSameDay(row, known)
    );
  }
  const form = tradeRowForm(today);
  const checked = lines.map((line): Line<TradeRow> =>
    form.safeParse(tradeRowValues(line.row)).success ? line : { ...line, heldBack: 'faulty' }
  );
  return judgeLines(checked, book.Transaction, [['probable', sameTrade]]).map((line) => ({
    ...line,
    holding: holdingFor(book, line.row.symbol, bank),
  }));
}
