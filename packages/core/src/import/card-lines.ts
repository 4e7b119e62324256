import { addDays } from '../calendar';
import {
  MAX_CARD_INSTALMENTS,
  partAmount,
  partPeriod,
  type CardAccount,
  type CardSpend,
  type CutCalendar,
  type Period,
} from '../card';
import type { CardRow } from '../document';
import { toKurus, type Kurus } from '../money';
import type { Payment } from '../record';
import { merchantOf } from './fingerprint';
import {
  aboutSameDay,
  HAND_TYPED_LEEWAY_DAYS,
  judgeLines,
  type Line,
  type MatchRule,
} from './lines';

/** A row in the card's terms. One whose count is unknown or impossible is billed once. */
export interface BilledRow extends CardRow {
  /** Negative for a refund. */
  billed: Kurus;
  plan?: { part: number; parts: number };
}

function billedRow(row: CardRow): BilledRow {
  const { part = 1, parts = 1, kind, amount } = row;
  const isPlan = parts > 1 && part <= parts && parts <= MAX_CARD_INSTALMENTS;
  return {
    ...row,
    billed: toKurus(kind === 'refund' ? -amount : amount),
    plan: isPlan ? { part, parts } : undefined,
  };
}

/** Within a kuruş a part, since banks differ on where the remainder goes. */
function couldBePartOf({ billed, part, parts }: BilledRow, { amount, instalments }: CardSpend) {
  if (!part || instalments < Math.max(2, part) || instalments !== (parts ?? instalments))
    return false;
  return Math.abs(partAmount(amount, instalments, part) - billed) <= instalments;
}

function isWholeOf({ billed, plan }: BilledRow, { amount }: CardSpend) {
  const parts = plan?.parts ?? 1;
  return Math.abs(amount - billed * parts) <= parts * (parts - 1);
}

type CardRule = MatchRule<BilledRow, CardSpend | Payment>;

const onSpends =
  (fits: (row: BilledRow, spend: CardSpend) => boolean): CardRule[1] =>
  (row, record) =>
    row.kind !== 'payment' && 'cardId' in record && fits(row, record);

/** Which rows of a document of this period the card already has. */
export function judgeCardLines(
  lines: readonly Line<CardRow>[],
  account: CardAccount,
  calendar: CutCalendar,
  period: Period
) {
  const samePlan = (row: BilledRow, spend: CardSpend) =>
    couldBePartOf(row, spend) && merchantOf(row.description) === merchantOf(spend.description);
  // Some banks date a later part by its billing, and a plan typed in midway has no true date.
  const onSchedule = ({ part = 1 }: BilledRow, spend: CardSpend) =>
    part > 1 && partPeriod(spend, part, calendar) === period;

  const rules: CardRule[] = [
    ['recorded', onSpends((row, spend) => row.date === spend.date && samePlan(row, spend))],
    ['recorded', onSpends((row, spend) => samePlan(row, spend) && onSchedule(row, spend))],
    ['probable', onSpends((row, spend) => isWholeOf(row, spend) && row.date === spend.date)],
    [
      'probable',
      onSpends(
        (row, spend) =>
          (isWholeOf(row, spend) || couldBePartOf(row, spend)) && aboutSameDay(row, spend)
      ),
    ],
    ['probable', onSpends((row, spend) => couldBePartOf(row, spend) && onSchedule(row, spend))],
    [
      'probable',
      (row, paid) =>
        row.kind === 'payment' &&
        'targetId' in paid &&
        paid.amount === row.billed &&
        aboutSameDay(row, paid),
    ],
  ];
  const billedLines = lines.map((line) => ({ ...line, row: billedRow(line.row) }));
  const records = [...account.spends, ...account.payments];
  const [firstDay = calendar.cutDate(period)] = lines.map(({ row }) => row.date).sort();
  const from = addDays(firstDay, -HAND_TYPED_LEEWAY_DAYS);
  const recent = records.filter(
    (record) =>
      record.date >= from ||
      ('cardId' in record && partPeriod(record, record.instalments, calendar) >= period)
  );
  return judgeLines(billedLines, records, rules, recent);
}
