import type { Currency } from '@kesedar/core/money';
import {
  bonusPercentOf,
  describeStep,
  hasPendingRates,
  hasPendingValue,
  isQuoted,
  type Activity,
} from '@kesedar/core/portfolio';
import { router } from 'expo-router';
import { useRecord } from '~/shared/db';
import { useFormat } from '~/shared/format';
import { useTranslation } from '~/shared/i18n';
import type { Tone } from '~/shared/theme';
import { dotted, Row, Tile } from '~/shared/ui';
import { TRANSACTION_DISPLAYS, type TransactionDisplay } from '../../model/displays';
import { toneOfFigure, useHoldingText } from '../../model/useHoldingText';

interface TransactionRowProps extends Activity {
  currency: Currency;
  /** For a list of several holdings under month headings. */
  named?: boolean;
}

interface Remark {
  note?: string;
  noteTone?: Tone;
}

interface Parts extends Remark {
  headline: string;
  detail?: string | false;
  value?: string | false;
}

export function TransactionRow({ holding, step, currency, named }: TransactionRowProps) {
  const { t } = useTranslation('portfolio');
  const format = useFormat();
  const text = useHoldingText();
  const { transaction } = step;
  const { date, quantity = '0', term, interest = '0', holdingId, toHoldingId } = transaction;
  const { kind, net, unitPrice, realised, heldAfter, uncovered } = describeStep(step);
  const { icon, tone, form } = TRANSACTION_DISPLAYS[kind];
  const leaves = holdingId === holding.id;
  const otherEnd = useRecord('Holding', leaves ? toHoldingId : holdingId);

  const label = text.kind(kind, holding);
  const headed = (amount: string) => t('activity.headline', { kind: label, amount });
  const units = (count: string) => text.quantity(count, holding.instrumentId);
  const amount = (figure: string) => text.brief(figure, transaction.currency);
  const each = () => t('activity.each', { price: text.price(unitPrice, transaction.currency) });
  const afterwards = () => ({ value: units(heldAfter), note: t('activity.heldAfter') });
  const earned = (): Remark => ({
    note: t('deposit.earned', { amount: text.money(interest, transaction.currency) }),
    noteTone: toneOfFigure(interest),
  });

  function result(): Remark {
    const gain = realised[currency];
    if (step.change < 0n && isQuoted(holding)) {
      const note = t('activity.realised', { amount: text.change(gain, currency) });
      return { note, noteTone: toneOfFigure(gain) };
    }
    const foreign = currency === 'EUR' ? 'EUR' : 'USD';
    const rate = foreign === 'EUR' ? transaction.eurTry : transaction.usdTry;
    return { note: rate && t('activity.rate', { currency: foreign, rate: format.number(rate) }) };
  }

  const partsBy: Record<TransactionDisplay['form'], () => Parts> = {
    trade: () => ({
      headline: isQuoted(holding) ? headed(units(quantity)) : label,
      detail: isQuoted(holding) && each(),
      value: amount(net),
      ...result(),
    }),
    units: () => ({
      headline: headed(units(quantity)),
      ...(net !== '0' && { detail: each(), value: amount(net), ...result() }),
      ...(transaction.valuedOn && {
        note: t('activity.valuedOn', { day: format.day(transaction.valuedOn) }),
      }),
    }),
    transfer: () => ({
      headline: t(leaves ? 'activity.movedOut' : 'activity.movedIn', { amount: units(quantity) }),
      detail: otherEnd && `${leaves ? '→' : '←'} ${text.whereabouts(otherEnd)}`,
      ...afterwards(),
    }),
    dividend: () => ({ headline: label, value: amount(net), ...result() }),
    bonus: () => ({ headline: text.bonus(bonusPercentOf(transaction)), ...afterwards() }),
    split: () => ({ headline: headed(text.ratio(transaction)), ...afterwards() }),
    term: () => ({ headline: label, detail: term && text.term(term), value: amount(net) }),
    renewal: () => ({
      headline: label,
      detail: term && text.term(term),
      value: amount(heldAfter),
      ...earned(),
    }),
    payout: () => ({ headline: label, value: amount(net), ...earned() }),
  };

  function warning(): Remark | undefined {
    if (uncovered) return { note: t('activity.uncovered'), noteTone: 'loss' };
    if (hasPendingValue(transaction)) return { note: t('valuePending'), noteTone: 'gold' };
    const waits = hasPendingRates(transaction) && net !== '0';
    return waits ? { note: t('ratesPending'), noteTone: 'gold' } : undefined;
  }

  const { headline, detail, ...figures } = partsBy[form]();
  return (
    <Row
      leading={<Tile icon={icon} tone={tone} />}
      title={named ? text.name(holding) : headline}
      fullName={transaction.note}
      subtitle={named ? dotted(format.shortDay(date), headline) : dotted(format.day(date), detail)}
      {...figures}
      {...warning()}
      onPress={() =>
        router.navigate(`/holding/${holdingId}/transaction?transactionId=${transaction.id}`)
      }
    />
  );
}
