import type { Currency } from '@kesedar/core/money';
import {
  bonusPercentOf,
  describeStep,
  hasPendingRates,
  LIRA_ID,
  type Activity,
} from '@kesedar/core/portfolio';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useFormat } from '~/shared/format';
import type { Tone } from '~/shared/theme';
import { dotted, Row, Tile } from '~/shared/ui';
import { toneOfFigure, useHoldingText } from '../../model/useHoldingText';

export const KIND_TILES = {
  buy: { icon: 'add', tone: 'info' },
  sell: { icon: 'remove', tone: 'muted' },
  gift: { icon: 'gift-outline', tone: 'gold' },
  dividend: { icon: 'cash-outline', tone: 'gain' },
  bonus: { icon: 'git-branch-outline', tone: 'info' },
  split: { icon: 'git-branch-outline', tone: 'info' },
} as const;

interface TransactionRowProps extends Activity {
  currency: Currency;
  /** For a list of several holdings under month headings. */
  named?: boolean;
}

export function TransactionRow({ holding, step, currency, named }: TransactionRowProps) {
  const { t } = useTranslation('portfolio');
  const format = useFormat();
  const text = useHoldingText();
  const { transaction } = step;
  const { side, date, quantity, usdTry, eurTry, factor = '1', divisor = '1' } = transaction;
  const { kind, net, unitPrice, realised, heldAfter, uncovered } = describeStep(step);
  const { instrumentId } = holding;
  const isLira = instrumentId === LIRA_ID;

  function headline() {
    const digits = { decimals: 0, maxDecimals: 5 };
    if (kind === 'bonus')
      return t('activity.bonus', { percent: format.percent(bonusPercentOf(transaction), digits) });
    const amount =
      kind === 'split'
        ? `${format.number(divisor, digits)} → ${format.number(factor, digits)}`
        : quantity && !isLira && text.quantity(quantity, instrumentId);
    const label = text.kind(kind, instrumentId);
    return amount ? t('activity.headline', { kind: label, amount }) : label;
  }

  function remark(): { note?: string; noteTone?: Tone } {
    if (uncovered) return { note: t('activity.uncovered'), noteTone: 'loss' };
    if (kind === 'gift') return {};
    if (side === 'split') return { note: t('activity.heldAfter') };
    if (hasPendingRates(transaction)) return { note: t('ratesPending'), noteTone: 'gold' };
    if (side === 'sell' && !isLira) {
      const amount = text.change(realised[currency], currency);
      return {
        note: t('activity.realised', { amount }),
        noteTone: toneOfFigure(realised[currency]),
      };
    }
    const [foreign, rate = 0] = currency === 'EUR' ? ['EUR', eurTry] : ['USD', usdTry];
    return { note: t('activity.rate', { currency: foreign, rate: format.number(rate) }) };
  }

  const each =
    (kind === 'buy' || kind === 'sell') &&
    !isLira &&
    t('activity.each', { price: text.price(unitPrice, transaction.currency) });
  return (
    <Row
      leading={<Tile {...KIND_TILES[kind]} />}
      title={named ? text.name(holding) : headline()}
      subtitle={named ? dotted(format.shortDay(date), headline()) : dotted(format.day(date), each)}
      value={
        side === 'split'
          ? text.quantity(heldAfter, instrumentId)
          : kind !== 'gift' && text.brief(net, transaction.currency)
      }
      {...remark()}
      onPress={() =>
        router.navigate(`/holding/${holding.id}/transaction?transactionId=${transaction.id}`)
      }
    />
  );
}
