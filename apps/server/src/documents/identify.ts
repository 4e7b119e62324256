// Which reader a document goes to. Each needs its own evidence, and none gets what is left over.
import type { DocType, Reading } from '@kesedar/core/document';
import { readCardDocument } from './card';
import { phrases } from './layout/phrases';
import { readLoanPlan } from './loan';
import { OPENING_LINES, type Source } from './source';
import { readReceipts, readTrades } from './trade';
import { readHoldingList } from './trade/holdings';

/** Kesedar's own sheet is known by its cells, before any are laid out as lines. */
type Printed = Exclude<DocType, 'ownExport'>;

/** A reader gives nothing unless it finds the labels or column headings of its own kind. */
const READERS: Record<Printed, (source: Source) => Reading | undefined> = {
  cardStatement: readCardDocument,
  midPeriod: readCardDocument,
  fundTx: readTrades,
  metalReceipt: readReceipts,
  holdingList: readHoldingList,
  loanPlan: readLoanPlan,
};

const MINIMUM = phrases(['(asgari|asg|minimum|min|en az) (ödeme|tutar(ı)?|payment)']);
const DEBT = phrases(['(dönem|ekstre|hesap özeti|güncel) (borç|borcu)']);
const DEBIT_CARD = phrases([
  'paracard',
  '(banka|debit|ön ödemeli) kart(ı)? (hesap|ekstre|harcama|işlem)(si|ları|leri)?',
]);
const OVERDRAFT_STATEMENT = phrases([
  '(kredili mevduat hesabı|ek hesap|avans hesap) (hesap özeti|özeti|ekstresi)',
]);
const CREDIT_REPORT = phrases(['(risk|kredi notu) raporu']);
const PAYMENT_PLAN = phrases(['(ödeme|itfa|taksit) (planı|tablosu)', 'kalan anapara']);

const TITLE_LINES = 6;

function kindsShownBy({ lines }: Pick<Source, 'lines'>): Printed[] {
  const says = (words: RegExp, within = OPENING_LINES) =>
    lines.slice(0, within).some(({ folded }) => words.test(folded));
  if (says(OVERDRAFT_STATEMENT, TITLE_LINES) || says(CREDIT_REPORT, TITLE_LINES)) return [];
  if (says(MINIMUM) || (says(DEBT) && !says(PAYMENT_PLAN, TITLE_LINES)))
    return ['cardStatement', 'loanPlan', 'fundTx'];
  if (says(DEBIT_CARD, TITLE_LINES)) return [];
  return says(PAYMENT_PLAN)
    ? ['loanPlan']
    : ['fundTx', 'holdingList', 'metalReceipt', 'loanPlan', 'midPeriod'];
}

export function readerFor(source: Pick<Source, 'lines'>) {
  const kinds = kindsShownBy(source);
  return (styled: Source) =>
    kinds.reduce<Reading | undefined>((read, kind) => read ?? READERS[kind](styled), undefined);
}
