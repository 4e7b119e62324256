import { groupBy, orderBy, sumBy } from 'es-toolkit';
import { chargesOf, partPeriod, principalOf, type Charge } from './billing';
import type { CutCalendar } from './cut-calendar';
import type { CardSpend } from './records';

export const refundsOf = (purchase: Pick<CardSpend, 'id'>, spends: readonly CardSpend[]) =>
  spends.filter(({ refundOf }) => refundOf === purchase.id);

export const totalRefunded = (refunds: readonly CardSpend[]) =>
  0 - sumBy(refunds, ({ amount }) => amount);

/**
 * A single refund that completes a purchase's price returns it. The parts still to come are
 * dropped, also those of its earlier refunds, and only what was billed comes back.
 */
function returnedCharges(purchase: CardSpend, refunds: CardSpend[], calendar: CutCalendar) {
  const [last, ...earlier] = orderBy(
    refunds,
    ['date', 'instalments', 'updatedAt', 'id'],
    ['desc', 'asc', 'desc']
  );
  if (last?.instalments !== 1 || totalRefunded(refunds) < purchase.amount) return [];

  const period = partPeriod(last, 1, calendar);
  const ended = [purchase, ...earlier].map(
    (spend) => [spend.id, chargesOf(spend, calendar)] as const
  );
  const charges = ended.flatMap(([, own]) => own);
  const dropped = charges.filter((charge) => charge.period > period);
  const unbilled = charges.filter((charge) => charge.period === period && !charge.credit);
  const amount = last.amount + sumBy(dropped, principalOf);
  const credit = Math.max(0, -amount - sumBy(unbilled, principalOf));
  const given: Charge = { period, amount, interest: 0, part: 1, credit };
  return [...ended, [last.id, [given]] as const].map(
    ([id, own]) => [id, own.filter((charge) => charge.period <= period)] as const
  );
}

export type Billing = ReturnType<typeof billingOf>;

/** What these spends are charged, once each is read together with its refunds. */
export function billingOf(spends: readonly CardSpend[], calendar: CutCalendar) {
  const linked = spends.filter((spend) => spend.amount < 0 && spend.refundOf);
  const refunds = new Map(Object.entries(groupBy(linked, (refund) => refund.refundOf ?? '')));
  const refunded = linked.length > 0 ? spends.filter(({ id }) => refunds.has(id)) : [];
  const returned = new Map(
    refunded.flatMap((spend) => returnedCharges(spend, refunds.get(spend.id) ?? [], calendar))
  );
  return {
    chargesOf: (spend: CardSpend) =>
      (returned.size > 0 && returned.get(spend.id)) || chargesOf(spend, calendar),
    /** True of a purchase given back whole, and of its refunds. */
    isReturned: ({ id }: CardSpend) => returned.has(id),
  };
}
