import { addDays } from '../calendar';
import {
  chargesOf,
  partAmount,
  partPeriod,
  type CardAccount,
  type CardSpend,
  type CutCalendar,
} from '../card';
import type { Payment } from '../record';
import { isSamePart, isWholeOf, type BilledRow } from './card-rows';
import { merchantOf } from './fingerprint';
import { aboutSameDay, HAND_TYPED_LEEWAY_DAYS, judgeLines, type Line, type Matcher } from './lines';

type CardMatcher = Matcher<BilledRow, CardSpend | Payment>;
type Fits = (row: BilledRow, spend: CardSpend) => boolean;

const spendRule = (duplicate: CardMatcher[0], ...conditions: Fits[]): CardMatcher => [
  duplicate,
  (row, record) =>
    row.kind !== 'payment' && 'cardId' in record && conditions.every((fits) => fits(row, record)),
];

const samePayment: CardMatcher[1] = (row, paid) =>
  row.kind === 'payment' &&
  'targetId' in paid &&
  paid.amount === row.billed &&
  aboutSameDay(row, paid);

const sameMerchant: Fits = (row, spend) => row.merchant === merchantOf(spend.description);

const couldBePartOf: Fits = ({ billed, part, parts }, { amount, instalments }) =>
  part !== undefined &&
  instalments >= Math.max(2, part) &&
  instalments === (parts ?? instalments) &&
  isSamePart(partAmount(amount, instalments, part), billed, instalments);

function cardMatchers(calendar: CutCalendar): CardMatcher[] {
  const startsWith: Fits = ({ part = 1, period }, spend) =>
    partPeriod(spend, 1, calendar) === period - part + 1;
  // Some banks date a later part by its billing, and a plan typed in midway has no true date.
  const onSchedule: Fits = ({ plan, part = 1, period }, spend) =>
    (part > 1 || !spend.importBatchId || Boolean(spend.settledParts)) &&
    partPeriod(spend, plan?.from ?? part, calendar) === period;
  const typedAMonthOff: Fits = ({ part = 1, period }, spend) =>
    part > 1 && !spend.fingerprint && Math.abs(partPeriod(spend, part, calendar) - period) === 1;
  // A later part keeps the purchase's date, so the date alone cannot tell it from an earlier one.
  const notAnotherPart: Fits = (row, spend) =>
    !row.part || !spend.fingerprint || startsWith(row, spend);
  const isThisPartAlone: Fits = (row, spend) =>
    spend.amount === row.billed &&
    spend.instalments === 1 &&
    partPeriod(spend, 1, calendar) === row.period;
  const isUnmarkedPart: Fits = ({ part, billed, period }, spend) =>
    !part &&
    spend.instalments > 1 &&
    isSamePart(spend.amount / spend.instalments, billed, spend.instalments) &&
    chargesOf(spend, calendar).some((charge) => charge.period === period);

  return [
    spendRule('recorded', couldBePartOf, sameMerchant, (row, spend) => row.date === spend.date),
    spendRule('recorded', couldBePartOf, sameMerchant, onSchedule),
    spendRule('probable', couldBePartOf, onSchedule),
    spendRule('probable', isWholeOf, aboutSameDay, notAnotherPart),
    spendRule('probable', couldBePartOf, aboutSameDay),
    spendRule('probable', couldBePartOf, typedAMonthOff),
    spendRule('probable', isThisPartAlone, aboutSameDay),
    spendRule('probable', isUnmarkedPart, sameMerchant),
    ['probable', samePayment],
  ];
}

/** Which of a document's rows the card already has. */
export function judgeCardLines(
  lines: readonly Line<BilledRow>[],
  account: CardAccount,
  calendar: CutCalendar
) {
  const [firstDay] = lines.map(({ row }) => row.date).sort();
  if (!firstDay) return [];
  const from = addDays(firstDay, -HAND_TYPED_LEEWAY_DAYS);
  const firstPeriod = Math.min(...lines.map(({ row }) => row.period));
  const records = [...account.spends, ...account.payments];
  const recent = records.filter(
    (record) =>
      record.date >= from ||
      ('cardId' in record && partPeriod(record, record.instalments, calendar) >= firstPeriod - 1)
  );
  // A purchase split after its cut is given back by its own record, and by the bank as a refund.
  const reversals = account.spends
    .flatMap((spend) => (spend.wholeCut ? chargesOf(spend, calendar) : []))
    .filter(({ part }) => part === 'reversal');
  const checked = lines.map((line): Line<BilledRow> =>
    reversals.some(({ amount, period }) => amount === line.row.billed && period === line.row.period)
      ? { ...line, duplicate: 'recorded' }
      : line
  );
  return judgeLines(checked, records, cardMatchers(calendar), recent);
}
