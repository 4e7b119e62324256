import { Big } from '@kesedar/core/money';
import { fineGoldIn, isQuoted, type TransactionDraft } from '@kesedar/core/portfolio';
import type { ReactNode } from 'react';
import {
  TermFacts,
  toneOfFigure,
  TRANSACTION_DISPLAYS,
  useHoldingText,
  type TransactionDisplay,
} from '~/entity/holding';
import { useFormat } from '~/shared/format';
import { useTranslation } from '~/shared/i18n';
import { useToday } from '~/shared/lib';
import { Fact, Panel, Text } from '~/shared/ui';
import type { FormPartProps } from '../../model/useTransactionForm';

type Props = FormPartProps & Pick<TransactionDraft, 'outcome'>;

function DayValue({
  state: { values, bidNow },
  outcome,
  children,
}: Props & { children: ReactNode }) {
  const { t } = useTranslation('portfolio');
  const format = useFormat();
  const text = useHoldingText();
  const { kind, currency, quantity, date, valuedOn, dayValue } = values;
  const day = valuedOn || date;
  const isToday = day === useToday();
  const fineGold = fineGoldIn([{ holding: values, quantity: outcome.units }]);
  const usual = kind === 'giveaway' ? 'leaves' : 'enters';
  return (
    <>
      {dayValue !== '' && (
        <Fact
          label={isToday ? t('form.worthToday') : t('form.worthOn', { day: format.day(day) })}
          value={text.money(outcome.net, currency)}
        />
      )}
      {!isToday && bidNow && usual === 'enters' && (
        <Fact
          label={t('form.worthToday')}
          value={format.money(new Big(quantity).times(bidNow.amount), bidNow.currency)}
        />
      )}
      {fineGold !== undefined && <Fact label={t('fineGold')} value={text.grams(fineGold)} />}
      {children}
      <Text size="caption" tone="muted" className="mb-1 mt-1.5">
        {t(`form.valued.${!dayValue ? 'pending' : valuedOn ? 'later' : usual}`, {
          day: format.day(day),
        })}
      </Text>
    </>
  );
}

/** What saving would do. */
export function Outcome({ state, outcome }: Props) {
  const { t } = useTranslation('portfolio');
  const text = useHoldingText();
  const { kind, currency, instrumentId, fee } = state.values;
  const realised = outcome.realised[currency];
  const charged = Number(fee) > 0;
  // On a first purchase, the quantity and the average would only repeat the fields above.
  const first = outcome.heldBefore === '0';

  const amount = (label: 'paid' | 'received') => (
    <Fact label={t(`form.${label}`)} value={text.money(outcome.net, currency)} />
  );
  const held = !first && (
    <Fact label={t('form.heldAfter')} value={text.quantity(outcome.heldAfter, instrumentId)} />
  );
  const average = (
    <Fact
      label={t('form.averageAfter')}
      value={text.ownPrice(outcome.averageAfter[currency], currency)}
    />
  );
  const recounted = (
    <>
      {held}
      {average}
    </>
  );
  const term = outcome.term && <TermFacts term={outcome.term} currency={currency} />;
  const trade = (
    <>
      {charged && <Fact label={t('form.feeIncluded')} value={text.money(fee, currency)} />}
      {amount(kind === 'buy' ? 'paid' : 'received')}
      {kind === 'sell' && (
        <Fact
          label={t('closed.total')}
          value={text.money(realised, currency, { signed: true })}
          tone={toneOfFigure(realised)}
        />
      )}
      {held}
      {kind === 'buy' && (charged || !first) && average}
    </>
  );

  const facts: Record<TransactionDisplay['form'], ReactNode> = {
    trade: isQuoted(state.values) ? trade : held,
    units: (
      <DayValue state={state} outcome={outcome}>
        {held}
      </DayValue>
    ),
    transfer: (
      <>
        <Fact label={t('form.leftHere')} value={text.quantity(outcome.heldAfter, instrumentId)} />
        <Text size="caption" tone="muted" className="mb-1 mt-1.5">
          {t('form.moveKeeps')}
        </Text>
      </>
    ),
    dividend: amount('received'),
    bonus: recounted,
    split: recounted,
    term,
    renewal: (
      <>
        <Fact label={t('deposit.principal')} value={text.money(outcome.heldAfter, currency)} />
        {term}
      </>
    ),
    payout: amount('received'),
  };
  const shown = facts[TRANSACTION_DISPLAYS[kind].form];
  return shown ? <Panel>{shown}</Panel> : null;
}
