// A list of what is held: a code, a quantity and perhaps an average cost on each row.
import {
  holdingRowSchema,
  tradeAddsUp,
  type HoldingListReading,
  type LeftOut,
} from '@kesedar/core/document';
import { Big, toDecimal } from '@kesedar/core/money';
import { uniq } from 'es-toolkit';
import { isFromPicture } from '../doubt';
import { findDates, toDay, withoutDates } from '../layout/dates';
import { findFigures, LIRA } from '../layout/figures';
import { columnsFor, hasColumn, recast, type Table } from '../layout/headers';
import { joinCells } from '../layout/lines';
import { allPieces, inColumn, isTotal, leaveOut, type Row } from '../layout/rows';
import type { Source } from '../source';
import { assetOf, bankOf, currencyOf } from './assets';
import { listsHoldings, PAID } from './columns';
import { liraDoubter } from './dollars';
import { readHoldingsScreen, type FoundHolding } from './holdings-screen';
import { numberOf, readsTwoWays } from './numbers';
import { figuresByRole } from './printed';
import { filled, hasUnfinishedFigure } from './row';
import { wordedSide, wordingOf } from './sides';
import { questionsOf, rowsWithQuantity, tradeTables } from './tables';
import { titlesOver } from './titles';
import { weighed } from './weights';
import type { TradeKey } from './words';

const CASH = /\b(?:bakiye|nakit|cash\b)/;
const WORTH = /\b(?:overall|(?:portfoy|varlik) (?:degeri|buyuklugu))\b/;
const SETTLEMENT_DAY = /\bt\+?\d\b/g;
const LETTERHEAD = /merkezi kayit|\bmkk\b|\be-yatirimci|\ba\.s\b/;

/** An institution names a cost as one, so its bare "Fiyat" is the day's. A person's may be either. */
const withDaysPrices = (table: Table<TradeKey>) =>
  recast(
    table,
    columnsFor(table, 'unitPrice').filter(({ folded }) => !PAID.test(folded)),
    'marketPrice'
  );

/** A price that gives the value printed beside it is the day's, whoever made the list. */
function pricesGiveValues(table: Table<TradeKey>, { decimalMark }: Source) {
  if (!hasColumn(table, 'unitPrice') || !hasColumn(table, 'marketValue')) return false;
  const valued = rowsWithQuantity(table).flatMap((row) => {
    const figures = new Map(figuresByRole(row, table));
    const [quantity, unitPrice, amount] = (['quantity', 'unitPrice', 'marketValue'] as const).map(
      (role) => numberOf(figures.get(role), decimalMark)
    );
    return quantity && unitPrice && amount ? { quantity, unitPrice, amount } : [];
  });
  return valued.length > 0 && valued.every(tradeAddsUp);
}

/** An amount under a heading that is not known may be the cost too. */
const mayPrintCost = ({ lines }: Row<TradeKey>, table: Table<TradeKey>) =>
  columnsFor(table, 'unitPrice', 'unitCost', 'totalCost').length > 0 ||
  allPieces(lines).some(
    ({ role, folded, heading }) =>
      (!role || (role === 'otherNumber' && PAID.test(heading))) &&
      /^\D?[\d.,]*[1-9][\d.,]*(?: ?\D{1,3}|)$/.test(folded) &&
      !/%|oran|\bno\b|sira|^#?$/.test(heading) &&
      !folded.includes('%')
  );

/** People leave what they have sold on the list, with a note or struck through. */
const mayBeSold = ({ folded, lines }: Row<TradeKey>) =>
  /\b(?:satildi|satti[mk]|bozdur(?:dum|duk|uldu)|sold)\b/.test(folded) ||
  lines.some(({ cells }) =>
    cells.some(({ paint }) => /strike|line-through/.test(paint?.ink ?? ''))
  );

/** The digit of a heading such as "T+1" is no figure. */
const hasFigure = ({ folded }: Row<TradeKey>) => /\d/.test(folded.replace(SETTLEMENT_DAY, ''));

/** A sum in lira that stands alone counts nothing, whichever column it falls under. */
function isLoneSum({ folded }: Row<TradeKey>) {
  const figures = /tl|try|₺/.test(folded) ? findFigures(folded) : [];
  return figures.length === 1 && figures[0]?.unit === LIRA;
}

function costOf(row: Row<TradeKey>, table: Table<TradeKey>, source: Source) {
  const figures = new Map(figuresByRole(row, table).filter(([, figure]) => figure));
  const of = (role: TradeKey) => numberOf(figures.get(role), source.decimalMark) || undefined;
  const quantity = figures.get('quantity')?.sign === 'minus' ? undefined : of('quantity');
  if (!quantity) return {};
  const each = (total?: number) => total && Number(toDecimal(new Big(total).div(quantity), 6));

  // A bare "Fiyat" or "Tutar" may be today's.
  const paid = (role: TradeKey) =>
    columnsFor(table, role).some(({ folded }) => PAID.test(folded)) ? of(role) : undefined;
  const cost = of('unitCost') ?? paid('unitPrice');
  const total = of('totalCost') ?? paid('amount') ?? paid('total');
  const open = (['quantity', 'unitCost', 'unitPrice', 'totalCost'] as const).filter((role) =>
    readsTwoWays(figures.get(role), source)
  );
  return {
    quantity,
    unitCost: cost ?? each(total) ?? of('unitPrice'),
    doubtful:
      cost && total
        ? open.length > 1 || !tradeAddsUp({ quantity, unitPrice: cost, amount: total })
        : open.length > 0 || (!cost && !total && mayPrintCost(row, table)),
  };
}

function readHoldings(tables: Table<TradeKey>[], source: Source) {
  const held: FoundHolding[] = [];
  const leftOut: LeftOut[] = [];
  /** Rows with a date or a side are trades, under headings that are not known. */
  let trades = 0;
  const titles = titlesOver(source.lines);
  const mayBeLira = liraDoubter(source);
  for (const table of tables.filter(listsHoldings)) {
    for (const row of rowsWithQuantity(table).filter(hasFigure)) {
      const { doubtful, ...numbers } = costOf(row, table, source);
      const titled = titles.get(row.lines[0]?.number ?? 0);
      const { data } = holdingRowSchema.safeParse({
        line: row.lines[0]?.number,
        ...assetOf(row, table),
        ...numbers,
        bank: bankOf(row) ?? titled?.bank,
        currency: currencyOf(row, table) ?? titled?.currency ?? LIRA,
      });
      const isProse =
        row.lines.every(({ cells }) => cells.length === 1) &&
        findFigures(withoutDates(row.folded)).length < 2;
      const isHeld = data && !isLoneSum(row);
      const isNote = isTotal(row) || (!isHeld && (isProse || WORTH.test(row.folded)));
      if (!isHeld || isNote) {
        const reason = CASH.test(row.folded) ? 'cash' : 'unreadable';
        leftOut.push(leaveOut(row, isNote ? 'not_a_transaction' : reason));
        continue;
      }
      // Shares and funds in lira are held whole, so "2,500" is seldom two and a half.
      const mayBeThousands =
        !data.instrumentId &&
        data.currency === LIRA &&
        !Number.isInteger(data.quantity) &&
        /^[1-9]\d{0,2}[.,]\d{3}$/.test(inColumn(row.lines, 'quantity').text);
      const counts = uniq(filled(row, 'quantity').map(({ text }) => text));
      const inUnits = weighed(data, row);
      held.push({
        row: { ...inUnits.held, unitCost: data.unitCost && inUnits.priceOf(data.unitCost) },
        doubtful:
          doubtful ||
          mayBeThousands ||
          counts.length > 1 ||
          inUnits.doubtful ||
          isFromPicture(row) ||
          hasUnfinishedFigure(row) ||
          mayBeSold(row),
        currencyUnsure: mayBeLira(row, table, { ...data, price: data.unitCost }),
      });
      if (findDates(row.folded).length > 0 || wordedSide(row, wordingOf(row, table))) trades += 1;
    }
  }
  return { held: trades > 0 ? [] : held, leftOut };
}

/** An invoice or a payslip also lists codes and quantities. */
const OF_INVESTMENTS =
  /\b(?:hisse|fon|menkul|sembol|portfoy|varlik|yatir[id]|getiri|kiymet|birikim|altin(?:lar|\b)|lot\b|maliyet|symbol|ticker|shares|portfolio|cost\b)/;

export function readHoldingList(source: Source): HoldingListReading | undefined {
  const tables = tradeTables(source);
  const opening = joinCells(tables[0]?.lines ?? []).folded;
  const lists = tables
    .filter(({ columns }) => OF_INVESTMENTS.test(`${opening} ${joinCells(columns).folded}`))
    .map((table) =>
      LETTERHEAD.test(opening) || pricesGiveValues(table, source) ? withDaysPrices(table) : table
    );
  const { held, leftOut } =
    tables.length > 1 ? readHoldings(lists, source) : readHoldingsScreen(source);
  if (held.length === 0 || /dekont|belgesi|fatura|pusula|\bfisi?\b/.test(opening)) return undefined;
  return {
    docType: 'holdingList',
    otherLast4: [],
    fields: { asOf: toDay(findDates(opening).at(-1), source.dateOrder) },
    rows: held.map(({ row }) => row),
    leftOut,
    questions: questionsOf(tables),
    warnings: held.flatMap(({ doubtful, currencyUnsure }, row) => [
      ...(doubtful ? [{ code: 'doubtful', row } as const] : []),
      ...(currencyUnsure ? [{ code: 'currency_unsure', row } as const] : []),
    ]),
  };
}
