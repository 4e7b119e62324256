import type { Day } from '@kesedar/core/calendar';
import { instrumentOf, unitOf } from '@kesedar/core/market';
import { toDecimal, type Currency, type Decimal } from '@kesedar/core/money';
import {
  placeName,
  unitCurrencyOf,
  type DepositTerm,
  type Figures,
  type HoldingKey,
  type Position,
  type TransactionKind,
  type TransactionTerms,
} from '@kesedar/core/portfolio';
import { useMemo } from 'react';
import { useInstrumentNames } from '~/entity/quote';
import { useFormat } from '~/shared/format';
import { i18n, useTranslation } from '~/shared/i18n';
import { toneOfChange } from '~/shared/theme';
import { dotted } from '~/shared/ui';
import { holdingDisplayOf } from './displays';

const UNKNOWN = '–';
const NAMES_LISTED = 3;
const RATIO_DIGITS = { decimals: 0, maxDecimals: 5 };

type Figure = Decimal | null;

const reaches = (value: Decimal, size: number) => Math.abs(Number(value)) >= size;

/** What rounds to nothing is neither a gain nor a loss. */
export const toneOfFigure = (figure: Figure) => toneOfChange(toDecimal(figure ?? 0, 2));

const place = ({ bank }: HoldingKey) => (bank ? placeName(bank) : undefined);

export const depositName = (holding: HoldingKey) =>
  dotted(i18n.t(`portfolio:deposit.names.${unitCurrencyOf(holding)}`), place(holding));

/** Words for holdings, and for figures that may be unknown. */
export function useHoldingText() {
  const { t } = useTranslation('portfolio');
  const format = useFormat();
  const namesOf = useInstrumentNames();
  return useMemo(() => {
    const name = (holding: HoldingKey) =>
      holdingDisplayOf(holding).screen === 'deposit'
        ? depositName(holding)
        : dotted(namesOf(holding.instrumentId).title, place(holding));
    const money = (
      value: Figure,
      currency: Currency,
      digits?: Parameters<typeof format.money>[2]
    ) => (value === null ? UNKNOWN : format.money(value, currency, digits));
    const brief = (value: Figure, currency: Currency, signed = false) =>
      money(value, currency, { signed, decimals: value && reaches(value, 100) ? 0 : 2 });
    const percent = (value: Figure) =>
      value === null ? UNKNOWN : format.percent(value, { signed: true });
    const unit = (instrumentId: string, count = 2) => {
      const kind = unitOf(instrumentId);
      return kind === 'money'
        ? format.unitName(instrumentOf(instrumentId).symbol)
        : t(`units.${kind}`, { count });
    };
    return {
      name,
      place,
      /** Its place, or its type when it has none. */
      whereabouts: (holding: HoldingKey) => place(holding) ?? t(`groups.${holding.type}`),
      fullName: (instrumentId: string) => namesOf(instrumentId).subtitle,
      money,
      percent,
      unit,
      /** Without kuruş, unless the amount is small. */
      brief: (value: Figure, currency: Currency) => brief(value, currency),
      change: (value: Figure, currency: Currency) => brief(value, currency, true),
      profit: (figures: Figures, currency: Currency) =>
        dotted(
          brief(figures.unrealised, currency, true),
          figures.percent && percent(figures.percent)
        ),
      price: (value: Decimal, currency: Currency) =>
        format.price(
          value,
          currency,
          reaches(value, 1000) && Number.isInteger(Number(value)) ? { decimals: 0 } : undefined
        ),
      /** A price of the user's own, such as an average cost. */
      ownPrice: (value: Figure, currency: Currency) =>
        money(value, currency, { maxDecimals: value && reaches(value, 10) ? 2 : 6 }),
      rate: (value: Figure) =>
        value === null ? UNKNOWN : format.number(value, { maxDecimals: 4 }),
      quantity: (value: Decimal, instrumentId: string) =>
        `${format.quantity(value)}\u00a0${unit(instrumentId, format.hidden ? 2 : Number(value))}`,
      trade: (kind: 'buy' | 'sell', holding: HoldingKey) =>
        t(holdingDisplayOf(holding).words?.[kind] ?? `trades.${kind}`),
      kind: (kind: TransactionKind, holding: HoldingKey) =>
        t(holdingDisplayOf(holding).words?.[kind] ?? `kinds.${kind}`),
      bonus: (bonusPercent: Decimal) =>
        t('activity.bonus', { percent: format.percent(bonusPercent, RATIO_DIGITS) }),
      ratio: ({ divisor = '1', factor = '1' }: TransactionTerms) =>
        `${format.number(divisor, RATIO_DIGITS)} → ${format.number(factor, RATIO_DIGITS)}`,
      grams: (grams: Decimal) =>
        `${format.quantity(toDecimal(grams, reaches(grams, 10) ? 1 : 2))}\u00a0${t('units.gram')}`,
      term: ({ days, yearlyRate }: DepositTerm) =>
        t('deposit.term', { count: days, rate: format.percent(yearlyRate, RATIO_DIGITS) }),
      datedRates: (rates: readonly { rate: Decimal; from: Day }[]) =>
        rates
          .map(({ rate, from }) =>
            t('proceeds.rate', { rate: format.percent(rate), day: format.day(from) })
          )
          .join('; '),
      maturity: (day: Day, today: Day) =>
        t(day > today ? 'deposit.matures' : 'deposit.matured', { day: format.nearDay(day, today) }),
      closedOn: ({ steps }: Position) => {
        const last = steps.findLast(({ change }) => change < 0n)?.transaction;
        const words = last?.toHoldingId ? 'closed.movedOn' : 'closed.on';
        return last && t(words, { day: format.day(last.date) });
      },
      names: (holdings: readonly { holding: HoldingKey }[]) => {
        const listed = holdings.slice(0, NAMES_LISTED).map(({ holding }) => name(holding));
        const more = holdings.length - listed.length;
        return listed.join(', ') + (more > 0 ? ` +${more}` : '');
      },
    };
  }, [t, format, namesOf]);
}
