// Whether a row is a purchase, refund, payment or fee.
import type { CardRow } from '@kesedar/core/document';
import { partition } from 'es-toolkit';
import type { Sign } from '../layout/figures';
import { chargeAmong } from './charges';
import type { Entry } from './entry';
import { CARD_PAYMENT, TRANSFER } from './words';

/** The signs with which a document marks money coming back to the card. */
export type CreditSigns = readonly Sign[];

const ANY_SIGN: CreditSigns = ['plus', 'minus'];
export const PURCHASES_NEGATIVE: CreditSigns = ['plus', 'none'];

const REFUND = /\b(?:i?ade|iadesi|iptal|iptali)\b/;
/** Bills paid by card, payment companies and insurers have "ödeme" or "tahsilat" in their rows. */
const MERCHANT =
  /fatura|sigorta|odeme (?:hiz|kur|sis|ve elek|guvence|koruma)|\b(?:paytr|iyzi(?:co|)|moka|sipay|payu) odeme/;

const isCardPayment = (wording: string) =>
  (CARD_PAYMENT.test(wording) || /^(?:otomatik |)odeme(?: donem ici| odeme|)$/.test(wording)) &&
  !MERCHANT.test(wording);

/** Every convention in use, the likeliest for these rows first. */
export function signConventions(entries: readonly Entry[], habit?: CreditSigns): CreditSigns[] {
  const [credits, charges] = partition(
    entries.filter(({ carriedOver }) => !carriedOver),
    ({ wording }) => isCardPayment(wording) || REFUND.test(wording)
  );
  const negative = (list: Entry[]) => list.filter(({ sign }) => sign === 'minus').length;
  const purchasesAreNegative =
    negative(credits) === 0 &&
    negative(charges) > 0 &&
    2 * negative(charges) + Math.sign(credits.length) > charges.length;
  const usual = habit ? [habit, ANY_SIGN] : [ANY_SIGN];
  // A row or two say less than the issuer's habit does.
  const isReversed = purchasesAreNegative && (!habit || entries.length > 2);
  return [
    ...(isReversed ? [PURCHASES_NEGATIVE, ...usual] : [...usual, PURCHASES_NEGATIVE]),
    [...ANY_SIGN, 'dash'],
    ['minus'],
  ];
}

export function kindReader(entries: readonly Entry[], creditSigns: CreditSigns) {
  const [credits, charges] = partition(entries, ({ sign }) => creditSigns.includes(sign));
  const merchants = new Set(charges.map(({ wording }) => wording));
  const paymentsAreSigned = credits.some(({ wording }) => isCardPayment(wording));

  return (entry: Entry): CardRow['kind'] => {
    const { wording, sign } = entry;
    if (creditSigns.includes(sign)) {
      const isTransfer =
        TRANSFER.test(wording) && !MERCHANT.test(wording) && !merchants.has(wording);
      return (isCardPayment(wording) || isTransfer) && !REFUND.test(wording) ? 'payment' : 'refund';
    }
    if (sign === 'none' && !paymentsAreSigned && REFUND.test(wording)) return 'refund';
    if (sign !== 'minus' && !paymentsAreSigned && isCardPayment(wording)) return 'payment';
    return chargeAmong(entry, entries).kind;
  };
}
