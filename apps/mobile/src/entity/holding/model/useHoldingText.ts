import { BANK_NAMES, instrumentOf, unitOf } from '@kesedar/core/market';
import { toDecimal, type Currency, type Decimal } from '@kesedar/core/money';
import {
  LIRA_ID,
  type Figures,
  type HoldingKey,
  type Position,
  type TransactionKind,
} from '@kesedar/core/portfolio';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useInstrumentNames } from '~/entity/quote';
import { useFormat } from '~/shared/format';
import { toneOfChange } from '~/shared/theme';
import { dotted } from '~/shared/ui';

const UNKNOWN = '–';
const NAMES_LISTED = 3;
const LIRA_KINDS: Partial<Record<TransactionKind, 'deposit' | 'withdraw'>> = {
  buy: 'deposit',
  sell: 'withdraw',
};

type Figure = Decimal | null;

const reaches = (value: Decimal, size: number) => Math.abs(Number(value)) >= size;

/** What rounds to nothing is neither a gain nor a loss. */
export const toneOfFigure = (figure: Figure) => toneOfChange(toDecimal(figure ?? 0, 2));

/** Words for holdings, and for figures that may be unknown. */
export function useHoldingText() {
  const { t } = useTranslation('portfolio');
  const format = useFormat();
  const namesOf = useInstrumentNames();
  return useMemo(() => {
    const name = ({ instrumentId, bank }: HoldingKey) =>
      dotted(namesOf(instrumentId).title, bank && (BANK_NAMES.get(bank) ?? bank));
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
      return kind === 'money' ? instrumentOf(instrumentId).symbol : t(`units.${kind}`, { count });
    };
    return {
      name,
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
      kind: (kind: TransactionKind, instrumentId: string) =>
        t(`kinds.${(instrumentId === LIRA_ID && LIRA_KINDS[kind]) || kind}`),
      closedOn: ({ steps }: Position) => {
        const lastSale = steps.findLast(({ transaction }) => transaction.side === 'sell');
        return lastSale && t('closed.on', { day: format.day(lastSale.transaction.date) });
      },
      names: (holdings: readonly { holding: HoldingKey }[]) => {
        const listed = holdings.slice(0, NAMES_LISTED).map(({ holding }) => name(holding));
        const more = holdings.length - listed.length;
        return listed.join(', ') + (more > 0 ? ` +${more}` : '');
      },
    };
  }, [t, format, namesOf]);
}
